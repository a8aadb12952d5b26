import { guideCalls, type Guide } from "@library-patron/contract";
import { useTranslation } from "react-i18next";
import { FormText } from "../../components/forms/FormText";
import { RecordEditor } from "../../components/forms/RecordEditor";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { linksApi } from "../../services/links";
import { ADDRESS_INPUT } from "./addressInput";

export function GuideForm({ guide }: { guide?: Guide }) {
  const { t } = useTranslation();
  const { title = "", url = "" } = guide ?? {};
  const form = useSchemaForm(guideCalls.add.body, { title, url });
  const { addGuide, changeGuide, removeGuide } = linksApi.endpoints;
  return (
    <RecordEditor
      form={form}
      saved={guide && { id: guide.id, name: title }}
      add={addGuide}
      change={changeGuide}
      remove={removeGuide}
    >
      <FormText form={form} name="title" label={t("links.title")} />
      <FormText form={form} label={t("links.url")} {...ADDRESS_INPUT} />
    </RecordEditor>
  );
}
