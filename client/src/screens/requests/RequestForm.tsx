import {
  addCalendarDays,
  dateIn,
  isAfterToday,
  ITEM_FORMATS,
  REQUEST_KINDS,
  requestCalls,
} from "@library-patron/contract";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/buttons/Button";
import { Strip } from "../../components/fields/Strip";
import { FormChoice } from "../../components/forms/FormChoice";
import { FormDate } from "../../components/forms/FormDate";
import { FormText } from "../../components/forms/FormText";
import { showToast } from "../../components/overlays/toast";
import { ActionMessage } from "../../components/status/ActionMessage";
import { AppText } from "../../components/text/AppText";
import { useAction } from "../../hooks/useAction";
import { useSettings } from "../../hooks/useHome";
import { useLeaveGuard } from "../../hooks/useLeaveGuard";
import { useNow } from "../../hooks/useNow";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { requestsApi } from "../../services/requests";

const BLANK = { title: "", author: "", isbn: "", neededBy: "", notes: "", reason: "", format: "" };

/** Both forms. They share title, author and ISBN, so switching between them loses nothing. */
export function RequestForm({ sought }: { sought: { title: string; isbn: string } }) {
  const { t } = useTranslation();
  const { timeZone } = useSettings();
  const now = useNow();
  const schema = requestCalls.submit.body
    .transform(({ neededBy, notes, reason, format, ...item }) =>
      item.kind === "purchase" ? { ...item, reason, format } : { ...item, neededBy, notes },
    )
    .refine(
      (body) =>
        !("neededBy" in body && body.neededBy) || isAfterToday(body.neededBy, now, timeZone),
      { path: ["neededBy"] },
    );
  const form = useSchemaForm(schema, {
    ...BLANK,
    kind: "interlibrary",
    ...sought,
  });
  const kind = form.watch("kind");
  useLeaveGuard(Object.keys(form.formState.dirtyFields).some((name) => name !== "kind"));
  const send = useAction(requestsApi.endpoints.submitRequest, {
    inline: true,
    onSuccess() {
      form.reset({ ...BLANK, kind });
      showToast(t("requests.sent"));
    },
  });
  const optional = (name: keyof typeof BLANK) => ({
    form,
    name,
    label: t("fields.optional", { label: t(`requests.${name}`) }),
  });

  return (
    <>
      <Strip
        label={t("requests.whichForm")}
        options={REQUEST_KINDS.map((value) => ({ value, label: t(`requests.form.${value}`) }))}
        value={kind}
        onChange={(value) => form.setValue("kind", value)}
      />
      <AppText tone="muted">{t(`requests.about.${kind}`)}</AppText>
      <FormText form={form} name="title" label={t("requests.title")} />
      <FormText {...optional("author")} autoCapitalize="words" />
      <FormText
        {...optional("isbn")}
        invalidText={t("requests.isbnInvalid")}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      {kind === "interlibrary" ? (
        <>
          <FormDate
            {...optional("neededBy")}
            min={dateIn(addCalendarDays(now, 1, timeZone), timeZone)}
            invalidText={t("requests.neededByInvalid")}
          />
          <FormText key="notes" {...optional("notes")} multiline />
        </>
      ) : (
        <>
          <FormChoice
            {...optional("format")}
            chips
            options={[
              { value: "", label: t("requests.anyFormat") },
              ...ITEM_FORMATS.map((value) => ({ value, label: t(`item.formats.${value}`) })),
            ]}
          />
          <FormText key="reason" {...optional("reason")} multiline />
        </>
      )}
      <ActionMessage action={send} />
      <Button
        label={t(`requests.send.${kind}`)}
        action={send}
        onPress={form.handleSubmit((body) => send.run({ body }))}
      />
    </>
  );
}
