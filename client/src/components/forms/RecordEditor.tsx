import type { ReactNode } from "react";
import type { FieldValues, UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useAction } from "../../hooks/useAction";
import { useAppNavigation } from "../../routes/navigation";
import { Button } from "../buttons/Button";
import { ConfirmButton } from "../buttons/ConfirmButton";
import { showToast } from "../overlays/toast";
import { ActionMessage } from "../status/ActionMessage";
import { useLeaveOnSuccess } from "./useLeaveOnSuccess";

type Endpoint<Given, Result = unknown> = Parameters<typeof useAction<Given, Result>>[0];
type ById = { params: { id: string } };

interface Props<Typed extends FieldValues, Body> {
  form: UseFormReturn<Typed, unknown, Body>;
  /** Absent for a new record. */
  saved?: { id: string; name: string };
  add: Endpoint<{ body: NoInfer<Body> }, { id: string }>;
  change: Endpoint<ById & { body: NoInfer<Body> }>;
  remove: Endpoint<ById>;
  /** What else happens on deleting. */
  consequence?: string;
  /** For a record that has more to show or to set up once it exists. */
  stayWhenAdded?: boolean;
  /** The record's fields. */
  children: ReactNode;
  /** What belongs to the record, but is not saved with its fields. */
  related?: ReactNode;
}

/** Saves or deletes a record, and goes back. The screen's `id` parameter names the record. */
export function RecordEditor<Typed extends FieldValues, Body>({
  form,
  saved,
  consequence,
  stayWhenAdded,
  children,
  related,
  ...endpoints
}: Props<Typed, Body>) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const thenLeave = useLeaveOnSuccess(form.formState.isDirty);
  const thenStay = {
    inline: true,
    onSuccess({ id }: { id: string }) {
      showToast(t("common.saved"));
      navigation.setParams({ id });
    },
  };
  const add = useAction(endpoints.add, stayWhenAdded ? thenStay : thenLeave(t("common.saved")));
  const change = useAction(endpoints.change, thenLeave(t("common.saved")));
  const remove = useAction(endpoints.remove, thenLeave(t("forms.deleted")));
  const save = saved ? change : add;
  const submit = form.handleSubmit((body) =>
    saved ? change.run({ params: { id: saved.id }, body }) : add.run({ body }),
  );

  return (
    <>
      {children}
      <ActionMessage action={save} />
      <Button label={t("common.save")} action={save} onPress={submit} />
      {related}
      <ActionMessage action={remove} />
      {saved && (
        <ConfirmButton
          label={t("common.delete")}
          icon="delete"
          variant="quiet"
          action={remove}
          question={{ title: t("forms.deleteTitle", { name: saved.name }), message: consequence }}
          onConfirm={() => remove.run({ params: { id: saved.id } })}
        />
      )}
    </>
  );
}
