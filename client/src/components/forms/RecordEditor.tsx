import type { ReactNode } from "react";
import type { FieldValues, UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button } from "../buttons/Button";
import { confirm } from "../overlays/confirm";
import { showToast } from "../overlays/toast";
import { ActionMessage } from "../status/ActionMessage";
import { useAction } from "../../hooks/useAction";
import { useLeaveGuard } from "../../hooks/useLeaveGuard";
import { useAppNavigation } from "../../routes/navigation";

type Endpoint<Given> = Parameters<typeof useAction<Given, unknown>>[0];
type ById = { params: { id: string } };
type Saved = { id: string; name: string; consequence?: string };

interface Props<Typed extends FieldValues, Body> {
  form: UseFormReturn<Typed, unknown, Body>;
  /** Absent for a new record. `consequence` is added to the question before deleting. */
  saved?: Saved;
  add: Endpoint<{ body: NoInfer<Body> }>;
  change: Endpoint<ById & { body: NoInfer<Body> }>;
  remove: Endpoint<ById>;
  children: ReactNode;
}

/** Saves or removes the record whose fields are its children, and goes back. */
export function RecordEditor<Typed extends FieldValues, Body>({
  form,
  saved,
  children,
  ...endpoints
}: Props<Typed, Body>) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const allowLeaving = useLeaveGuard(form.formState.isDirty);
  const thenLeave = (news: string) => ({
    inline: true,
    onSuccess() {
      showToast(news);
      allowLeaving();
      navigation.goBack();
    },
  });
  const add = useAction(endpoints.add, thenLeave(t("common.saved")));
  const change = useAction(endpoints.change, thenLeave(t("common.saved")));
  const remove = useAction(endpoints.remove, thenLeave(t("links.removed")));
  const save = saved ? change : add;

  const submit = form.handleSubmit((body) =>
    saved ? change.run({ params: { id: saved.id }, body }) : add.run({ body }),
  );
  async function askToRemove({ id, name, consequence }: Saved) {
    const title = t("links.removeTitle", { name });
    if (await confirm({ title, message: consequence, confirmLabel: t("common.delete") }))
      await remove.run({ params: { id } });
  }

  return (
    <>
      {children}
      <ActionMessage action={save} />
      <ActionMessage action={remove} />
      <Button label={t("common.save")} action={save} onPress={submit} />
      {saved && (
        <Button
          label={t("common.delete")}
          variant="outlined"
          action={remove}
          onPress={() => askToRemove(saved)}
        />
      )}
    </>
  );
}
