import type { PrintJob, PrintJobStatus, QueuedPrintJob } from "@library-patron/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ListCard } from "../../components/cards/ListCard";
import type { Tone } from "../../components/status/tones";
import { AppText } from "../../components/text/AppText";
import { joined, nameAndEmail } from "../../components/text/wording";
import { useFormat } from "../../hooks/useFormat";

const STATUS_TONES: Record<PrintJobStatus, Tone> = {
  queued: "caution",
  printing: "booked",
  done: "good",
  failed: "bad",
  cancelled: "neutral",
};

interface Props {
  job: PrintJob | QueuedPrintJob;
  footer?: ReactNode;
}

export function PrintJobCard({ job, footer }: Props) {
  const { t } = useTranslation();
  const { dateTime, money } = useFormat();
  const { status } = job;
  const amount = money(job.costCents);
  const refunded = status === "failed" || status === "cancelled";
  const details = [
    t("printing.pages", { count: job.pages }),
    t("printing.copiesCount", { count: job.copies }),
    t(job.colour ? "printing.colour" : "printing.mono"),
    t(job.duplex ? "printing.duplex" : "printing.simplex"),
  ];
  return (
    <ListCard
      title={job.fileName}
      subtitle={dateTime(job.createdAt)}
      chips={[
        { label: t(`printing.status.${status}`), tone: STATUS_TONES[status] },
        { label: refunded ? t("printing.refunded", { amount }) : amount },
      ]}
      footer={footer}
    >
      {"patron" in job && <AppText>{nameAndEmail(job.patron)}</AppText>}
      <AppText variant="small">{joined(...details)}</AppText>
    </ListCard>
  );
}
