import type { SettingsChange } from "@library-patron/contract";
import type { ReactNode } from "react";
import type { FieldValues, UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/buttons/Button";
import { Screen } from "../../components/frames/Screen";
import { showToast } from "../../components/overlays/toast";
import { ActionMessage } from "../../components/status/ActionMessage";
import { useAction } from "../../hooks/useAction";
import { useLeaveGuard } from "../../hooks/useLeaveGuard";
import { useAppNavigation } from "../../routes/navigation";
import { deskApi } from "../../services/desk";

interface Props<Typed extends FieldValues, Checked> {
  form: UseFormReturn<Typed, unknown, Checked>;
  children: ReactNode;
}

/** A screen that saves a few of the library's settings and goes back. */
export function SettingsFormScreen<Typed extends FieldValues, Checked extends SettingsChange>({
  form,
  children,
}: Props<Typed, Checked>) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const allowLeaving = useLeaveGuard(form.formState.isDirty);
  const save = useAction(deskApi.endpoints.changeDeskSettings, {
    inline: true,
    onSuccess() {
      showToast(t("common.saved"));
      allowLeaving();
      navigation.goBack();
    },
  });
  return (
    <Screen>
      {children}
      <ActionMessage action={save} />
      <Button
        label={t("common.save")}
        action={save}
        onPress={form.handleSubmit((body) => save.run({ body }))}
      />
    </Screen>
  );
}
