import { accountCalls, MIN_PASSWORD_LENGTH } from "@library-patron/contract";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/buttons/Button";
import { FormText } from "../../components/forms/FormText";
import { Screen } from "../../components/frames/Screen";
import { showToast } from "../../components/overlays/toast";
import { ActionMessage } from "../../components/status/ActionMessage";
import { AppText } from "../../components/text/AppText";
import { useAction } from "../../hooks/useAction";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { useAppNavigation } from "../../routes/navigation";
import { accountApi } from "../../services/account";

export function ChangePasswordScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const form = useSchemaForm(accountCalls.changePassword.body, {
    currentPassword: "",
    password: "",
  });
  const change = useAction(accountApi.endpoints.changePassword, {
    inline: true,
    onSuccess() {
      showToast(t("account.passwordChanged"));
      navigation.goBack();
    },
  });
  const submit = form.handleSubmit((body) => change.run({ body }));
  return (
    <Screen>
      <AppText tone="muted">{t("account.changePasswordHelp")}</AppText>
      <FormText
        form={form}
        name="currentPassword"
        label={t("account.currentPassword")}
        secureTextEntry
        autoComplete="current-password"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus("password")}
      />
      <FormText
        form={form}
        name="password"
        label={t("account.newPassword")}
        hint={t("account.passwordHint", { limit: MIN_PASSWORD_LENGTH })}
        secureTextEntry
        autoComplete="new-password"
        enterKeyHint="done"
        onSubmitEditing={() => submit()}
      />
      <ActionMessage action={change} />
      <Button label={t("account.changePassword")} action={change} onPress={submit} />
    </Screen>
  );
}
