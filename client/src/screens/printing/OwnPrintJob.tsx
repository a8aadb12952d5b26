import type { PrintJob } from "@library-patron/contract";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/buttons/Button";
import { useAction } from "../../hooks/useAction";
import { printingApi } from "../../services/printing";
import { PrintJobCard } from "./PrintJobCard";

export function OwnPrintJob({ job }: { job: PrintJob }) {
  const { t } = useTranslation();
  const cancel = useAction(printingApi.endpoints.cancelPrintJob);
  const footer = job.status === "queued" && (
    <Button
      label={t("printing.cancel")}
      variant="outlined"
      action={cancel}
      onPress={() => cancel.run({ params: { id: job.id } })}
    />
  );
  return <PrintJobCard job={job} footer={footer} />;
}
