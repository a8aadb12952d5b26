import type { SettingsChange } from "@library-patron/contract";
import type { ReactNode } from "react";
import type { FieldValues, UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/buttons/Button";
import { useLeaveOnSuccess } from "../../../components/forms/useLeaveOnSuccess";
import { Screen } from "../../../components/frames/Screen";
import { ActionMessage } from "../../../components/status/ActionMessage";
import { useAction } from "../../../hooks/useAction";
import { deskApi } from "../../../services/desk";

interface Props<Typed extends FieldValues, Checked> {
  form: UseFormReturn<Typed, unknown, Checked>;
  /** It takes a monitor's width, and Save stays in view. */
  long?: boolean;
  children: ReactNode;
}

/** Saves only the settings that were edited, so that a colleague's change to another one stands. */
export function SettingsFormScreen<Typed extends FieldValues, Checked extends SettingsChange>({
  form,
  long,
  children,
}: Props<Typed, Checked>) {
  const { t } = useTranslation();
  const { isDirty, dirtyFields } = form.formState;
  const thenLeave = useLeaveOnSuccess(isDirty);
  const save = useAction(deskApi.endpoints.changeDeskSettings, thenLeave(t("common.saved")));
  const submit = form.handleSubmit((settings) => {
    const edited = Object.entries(settings).filter(([name]) => name in dirtyFields);
    return save.run({ body: Object.fromEntries(edited) });
  });
  const saving = (
    <>
      <ActionMessage action={save} />
      <Button
        label={t("common.save")}
        action={save}
        onPress={submit}
        className={long ? "w-full max-w-md self-end" : ""}
      />
    </>
  );
  return (
    <Screen width={long ? "wide" : "normal"} footer={long && saving}>
      {children}
      {!long && saving}
    </Screen>
  );
}
