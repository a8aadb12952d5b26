import type { MachineToken } from "@library-patron/contract";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/buttons/Button";
import { ListCard } from "../../../components/cards/ListCard";
import { confirm } from "../../../components/overlays/confirm";
import { useAction } from "../../../hooks/useAction";
import { useFormat } from "../../../hooks/useFormat";
import { deskApi } from "../../../services/desk";
import { joined } from "../wording";

export function MachineTokenCard({ machine }: { machine: MachineToken }) {
  const { t } = useTranslation();
  const format = useFormat();
  const revoke = useAction(deskApi.endpoints.revokeMachineToken);
  const { id, name, role, createdAt } = machine;

  async function ask() {
    const question = {
      title: t("desk.tokens.revokeTitle"),
      message: t("desk.tokens.revokeMessage", { name }),
      confirmLabel: t("desk.tokens.revoke"),
    };
    if (await confirm(question)) await revoke.run({ params: { id } });
  }

  return (
    <ListCard
      title={name}
      subtitle={joined(
        t(`desk.activity.by.${role}`),
        t("desk.tokens.issued", { date: format.date(createdAt) }),
      )}
      footer={
        <Button
          variant="outlined"
          label={t("desk.tokens.revoke")}
          action={revoke}
          onPress={ask}
          className="self-start"
        />
      }
    />
  );
}
