import type { MachineToken } from "@library-patron/contract";
import { useTranslation } from "react-i18next";
import { ConfirmButton } from "../../../components/buttons/ConfirmButton";
import { ListCard } from "../../../components/cards/ListCard";
import { joined } from "../../../components/text/wording";
import { useAction } from "../../../hooks/useAction";
import { useFormat } from "../../../hooks/useFormat";
import { deskApi } from "../../../services/desk";

export function MachineTokenCard({ machine }: { machine: MachineToken }) {
  const { t } = useTranslation();
  const format = useFormat();
  const revoke = useAction(deskApi.endpoints.revokeMachineToken);
  const { id, name, role, createdAt } = machine;

  return (
    <ListCard
      title={name}
      subtitle={joined(
        t(`desk.activity.by.${role}`),
        t("desk.tokens.issued", { date: format.date(createdAt) }),
      )}
      footer={
        <ConfirmButton
          label={t("desk.tokens.revoke")}
          action={revoke}
          question={{
            title: t("desk.tokens.revokeTitle"),
            message: t("desk.tokens.revokeMessage", { name }),
          }}
          onConfirm={() => revoke.run({ params: { id } })}
          className="self-start"
        />
      }
    />
  );
}
