import type { Loan } from "@library-patron/contract";
import { useTranslation } from "react-i18next";
import { ConfirmButton } from "../../../components/buttons/ConfirmButton";
import { showToast } from "../../../components/overlays/toast";
import { useAction } from "../../../hooks/useAction";
import { deskApi } from "../../../services/desk";

export function WriteOffButton({ loan: { id, title } }: { loan: Loan }) {
  const { t } = useTranslation();
  const writeOff = useAction(deskApi.endpoints.writeOff, {
    onSuccess: () => showToast(t("desk.writeOff.done", { title })),
  });

  return (
    <ConfirmButton
      variant="quiet"
      label={t("desk.writeOff.button")}
      action={writeOff}
      question={{
        title: t("desk.writeOff.title"),
        message: t("desk.writeOff.message", { title }),
        confirmLabel: t("desk.writeOff.confirm"),
      }}
      onConfirm={() => writeOff.run({ params: { id } })}
    />
  );
}
