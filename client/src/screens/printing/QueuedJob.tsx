import type { QueuedPrintJob, StaffPrintStatus } from "@library-patron/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/buttons/Button";
import { ButtonRow } from "../../components/buttons/ButtonRow";
import { ConfirmButton } from "../../components/buttons/ConfirmButton";
import { showToast } from "../../components/overlays/toast";
import { Message } from "../../components/status/Message";
import { openDownload } from "../../device/openDownload";
import { useAction } from "../../hooks/useAction";
import { useFormat } from "../../hooks/useFormat";
import { printFileOf, printingApi } from "../../services/printing";
import { PrintJobCard } from "./PrintJobCard";

export function QueuedJob({ job }: { job: QueuedPrintJob }) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const [opening, setOpening] = useState(false);
  const change = useAction(printingApi.endpoints.setPrintJobStatus);
  const mark = (status: StaffPrintStatus) =>
    change.run({ params: { id: job.id }, body: { status } });
  const disabled = change.disabled || opening;

  async function open() {
    setOpening(true);
    // Taken first, or its owner could cancel it for a refund while it is being printed.
    if (job.status !== "queued" || (await mark("printing")).ok) {
      await openDownload(printFileOf(job)).catch(() =>
        showToast(t("printing.openFailed"), { tone: "bad" }),
      );
    }
    setOpening(false);
  }

  return (
    <PrintJobCard
      job={job}
      footer={
        <>
          {job.untracked && <Message tone="caution" text={t("printing.untracked")} />}
          <Button label={t("printing.open")} busy={opening} disabled={disabled} onPress={open} />
          <ButtonRow>
            <Button
              label={t("printing.markDone")}
              variant="outlined"
              disabled={disabled}
              onPress={() => mark("done")}
            />
            <ConfirmButton
              label={t("printing.markFailed")}
              disabled={disabled}
              question={{
                title: t("printing.failTitle"),
                message: t("printing.failMessage", { amount: money(job.costCents) }),
              }}
              onConfirm={() => mark("failed")}
            />
          </ButtonRow>
        </>
      }
    />
  );
}
