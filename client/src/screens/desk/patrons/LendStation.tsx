import type { BorrowRefusal } from "@library-patron/contract";
import { useTranslation } from "react-i18next";
import { Section } from "../../../components/cards/Section";
import { Message } from "../../../components/status/Message";
import { joined } from "../../../components/text/wording";
import { useAction } from "../../../hooks/useAction";
import { useFormat } from "../../../hooks/useFormat";
import { useAppNavigation } from "../../../routes/navigation";
import { deskApi } from "../../../services/desk";
import { ScanField } from "../scanning/ScanField";
import { ScanLog } from "../scanning/ScanLog";
import { useScanQueue } from "../scanning/useScanQueue";
import { useDeskFailureText } from "../useDeskFailureText";

interface Props {
  patronId: string;
  refusal?: BorrowRefusal | null;
}

export function LendStation({ patronId, refusal }: Props) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const format = useFormat();
  const textOf = useDeskFailureText();
  const lend = useAction(deskApi.endpoints.lendAtDesk, { inline: true });
  const queue = useScanQueue({
    send: (body) => lend.run({ params: { id: patronId }, body }),
    onCard: (id) => navigation.setParams({ id }),
  });
  return (
    <Section title={t("desk.lend.title")}>
      {refusal && <Message tone="caution" text={textOf({ code: refusal })} />}
      <ScanField
        label={t("desk.lend.title")}
        hint={t("desk.lend.hint")}
        onScan={(barcode) => queue.add({ barcode })}
      />
      <ScanLog
        queue={queue}
        verdictOf={({ title, dueAt, copyBarcode }) => ({
          tone: "good",
          icon: "check-circle",
          headline: t("desk.lend.lent"),
          subject: title,
          detail: joined(t("desk.loan.due", { time: format.dateTime(dueAt) }), copyBarcode),
        })}
      />
    </Section>
  );
}
