import { eResourceCalls, type EResource } from "@library-patron/contract";
import { useTranslation } from "react-i18next";
import * as z from "zod";
import { FormText } from "../../components/forms/FormText";
import { RecordEditor } from "../../components/forms/RecordEditor";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { linksApi } from "../../services/links";
import { ADDRESS_INPUT } from "./addressInput";

const { body } = eResourceCalls.add;
const schema = body.extend({
  subjects: z
    .string()
    .transform((typed) => typed.split(/[,;]/).filter((subject) => subject.trim()))
    .refine((subjects) => body.shape.subjects.safeParse(subjects).success),
});

export function EResourceForm({ resource }: { resource?: EResource }) {
  const { t } = useTranslation();
  const { name = "", url = "", description = "", subjects = [] } = resource ?? {};
  const form = useSchemaForm(schema, { name, url, description, subjects: subjects.join(", ") });
  const { addEResource, changeEResource, removeEResource } = linksApi.endpoints;
  return (
    <RecordEditor
      form={form}
      saved={resource}
      add={addEResource}
      change={changeEResource}
      remove={removeEResource}
    >
      <FormText form={form} name="name" label={t("links.name")} />
      <FormText form={form} label={t("links.url")} {...ADDRESS_INPUT} />
      <FormText
        form={form}
        name="description"
        label={t("fields.optional", { label: t("links.description") })}
        multiline
      />
      <FormText
        form={form}
        name="subjects"
        label={t("fields.optional", { label: t("links.subjects") })}
        hint={t("links.subjectsHint")}
        invalidText={t("links.subjectsInvalid")}
      />
    </RecordEditor>
  );
}
