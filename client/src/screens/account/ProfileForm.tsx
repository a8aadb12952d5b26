import { LANGUAGES, PATRON_TYPES, profileInput, type Language } from "@library-patron/contract";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/buttons/Button";
import { FormChoice } from "../../components/forms/FormChoice";
import { FormText } from "../../components/forms/FormText";
import { ActionMessage } from "../../components/status/ActionMessage";
import { useAccount } from "../../hooks/useHome";
import { useLeaveGuard } from "../../hooks/useLeaveGuard";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { LANGUAGE_NAMES } from "../../translations/languageNames";
import { useChangeAccount } from "./useChangeAccount";

export function ProfileForm({
  submitLabel,
  onSaved,
}: {
  submitLabel: string;
  onSaved?: () => void;
}) {
  const { t, i18n } = useTranslation();
  const { name, patronType, cardNumber, cardVerified } = useAccount();
  const form = useSchemaForm(profileInput, {
    name,
    patronType: patronType ?? undefined,
    cardNumber: cardNumber ?? "",
    language: i18n.language as Language,
  });
  const release = useLeaveGuard(form.formState.isDirty);
  const save = useChangeAccount({
    inline: true,
    onSaved() {
      release();
      onSaved?.();
    },
  });
  const submit = form.handleSubmit((profile) =>
    save.run({ body: { ...profile, cardNumber: profile.cardNumber || null } }),
  );

  return (
    <>
      <FormText
        form={form}
        name="name"
        label={t("account.name")}
        autoComplete="name"
        autoCapitalize="words"
      />
      <FormChoice
        form={form}
        name="patronType"
        label={t("account.patronType")}
        options={PATRON_TYPES.map((value) => ({ value, label: t(`account.patronTypes.${value}`) }))}
      />
      <FormText
        form={form}
        name="cardNumber"
        label={t("fields.optional", { label: t("account.cardNumber") })}
        hint={t(cardVerified ? "account.cardVerifiedHint" : "account.cardNumberHint")}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormChoice
        chips
        form={form}
        name="language"
        label={t("account.language")}
        options={LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
      />
      <ActionMessage action={save} />
      <Button label={submitLabel} action={save} onPress={submit} className="mt-2" />
    </>
  );
}
