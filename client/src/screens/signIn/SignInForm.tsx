import { accountCalls, MIN_PASSWORD_LENGTH } from "@library-patron/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import * as z from "zod";
import { Button } from "../../components/buttons/Button";
import { Strip } from "../../components/fields/Strip";
import { FormText } from "../../components/forms/FormText";
import { ActionMessage } from "../../components/status/ActionMessage";
import { Message } from "../../components/status/Message";
import { FIXED_API_URL } from "../../device/serverAddress";
import { useAction } from "../../hooks/useAction";
import { useFailureText } from "../../hooks/useFailureText";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { accountApi } from "../../services/account";
import { typedAddress } from "../../services/typedAddress";
import { useAppDispatch, useAppSelector } from "../../store/hooks";
import { preferencesChanged } from "../../store/preferences";
import { useEnter } from "./useEnter";

type Mode = "signIn" | "register" | "resetPassword";

const schemaOf = (mode: Mode) =>
  z.object({
    server: FIXED_API_URL ? z.string() : typedAddress,
    code: z.string(),
    ...accountCalls[mode].body.shape,
  });

/** One form for all three ways in, so that what was typed survives a change of mind. */
export function SignInForm() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const textOf = useFailureText();
  const [mode, setMode] = useState<Mode>("signIn");
  const server = useAppSelector((state) => state.preferences.apiUrl?.replace(/\/api$/, "") ?? "");
  const form = useSchemaForm(schemaOf(mode), { server, email: "", password: "", code: "" });

  const enter = useEnter();
  const actions = {
    signIn: useAction(accountApi.endpoints.signIn, enter),
    register: useAction(accountApi.endpoints.register, enter),
    resetPassword: useAction(accountApi.endpoints.resetPassword, enter),
  };
  const action = actions[mode];
  const resetting = mode === "resetPassword";

  const submit = form.handleSubmit(({ server, code, ...body }) => {
    if (!FIXED_API_URL) dispatch(preferencesChanged({ apiUrl: server }));
    return resetting ? actions[mode].run({ body: { ...body, code } }) : actions[mode].run({ body });
  });
  const switchTo = (next: Mode) => {
    action.reset();
    form.clearErrors();
    setMode(next);
  };
  const plain = { form, autoCapitalize: "none", autoCorrect: false } as const;
  const before = (name: "email" | "code" | "password") =>
    ({
      enterKeyHint: "next",
      submitBehavior: "submit",
      onSubmitEditing: () => form.setFocus(name),
    }) as const;

  return (
    <>
      {resetting ? (
        <Message title={t("account.forgot")} text={t("account.resetHelp")} />
      ) : (
        <Strip
          label={t("account.waysIn")}
          options={(["signIn", "register"] as const).map((value) => ({
            value,
            label: t(`account.${value}`),
          }))}
          value={mode}
          onChange={switchTo}
        />
      )}
      {!FIXED_API_URL && (
        <FormText
          {...plain}
          {...before("email")}
          name="server"
          label={t("account.server")}
          hint={t("account.serverHint")}
          inputMode="url"
        />
      )}
      <FormText
        {...plain}
        {...before(resetting ? "code" : "password")}
        name="email"
        label={t("account.email")}
        inputMode="email"
        autoComplete="email"
      />
      {resetting && (
        <FormText
          {...plain}
          {...before("password")}
          name="code"
          label={t("account.resetCode")}
          autoComplete="one-time-code"
        />
      )}
      <FormText
        form={form}
        name="password"
        label={t(resetting ? "account.newPassword" : "account.password")}
        hint={
          mode === "signIn" ? undefined : t("account.passwordHint", { limit: MIN_PASSWORD_LENGTH })
        }
        secureTextEntry
        autoComplete={mode === "signIn" ? "current-password" : "new-password"}
        enterKeyHint="go"
        onSubmitEditing={() => submit()}
      />
      {/* With no reply here, a mistyped address is likelier than a lost confirmation. */}
      <ActionMessage action={{ message: action.failure && textOf(action.failure) }} />
      <Button label={t(`account.submit.${mode}`)} busy={action.busy} onPress={submit} />
      {mode !== "register" && (
        <Button
          variant="quiet"
          label={t(resetting ? "account.backToSignIn" : "account.forgot")}
          onPress={() => switchTo(resetting ? "signIn" : "resetPassword")}
        />
      )}
    </>
  );
}
