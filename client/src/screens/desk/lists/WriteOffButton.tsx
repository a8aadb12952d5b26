import type { Loan } from "@library-patron/contract";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/buttons/Button";
import { confirm } from "../../../components/overlays/confirm";
import { showToast } from "../../../components/overlays/toast";
import { useAction } from "../../../hooks/useAction";
import { deskApi } from "../../../services/desk";

export function WriteOffButton({ loan: { id, title } }: { loan: Loan }) {
  const { t } = useTranslation();
  const writeOff = useAction(deskApi.endpoints.writeOff, {
    onSuccess: () => showToast(t("desk.writeOff.done", { title })),
  });

  async function ask() {
    const question = {
      title: t("desk.writeOff.title"),
      message: t("desk.writeOff.message", { title }),
      confirmLabel: t("desk.writeOff.confirm"),
    };
    if (await confirm(question)) await writeOff.run({ params: { id } });
  }

  return (
    <Button variant="quiet" label={t("desk.writeOff.button")} action={writeOff} onPress={ask} />
  );
}
