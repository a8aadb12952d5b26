import type { DeskTask } from "@library-patron/contract";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/buttons/Button";
import { joined } from "../../../components/text/wording";
import { useAction } from "../../../hooks/useAction";
import { useFormat } from "../../../hooks/useFormat";
import { deskApi } from "../../../services/desk";
import { DeskCard } from "../DeskCard";

const TONES = {
  to_hold_shelf: "booked",
  relabel: "booked",
  reshelve: "good",
  check_return: "caution",
} as const;

export function TaskCard({ task }: { task: DeskTask }) {
  const { t } = useTranslation();
  const format = useFormat();
  const finish = useAction(deskApi.endpoints.finishTasks);
  const { id, kind, pickupCode, oldPickupCode, reportedAt } = task;
  return (
    <DeskCard
      title={task.title}
      barcode={task.barcode}
      detail={joined(task.location, task.shelfMark)}
      chips={[{ label: t(`desk.tasks.${kind}`, { code: pickupCode }), tone: TONES[kind] }]}
      note={joined(
        oldPickupCode && t("desk.tasks.under", { code: oldPickupCode }),
        reportedAt && t("desk.tasks.reported", { time: format.dateTime(reportedAt) }),
      )}
      actions={
        <Button
          variant="outlined"
          icon="check"
          label={t("common.done")}
          action={finish}
          onPress={() => finish.run({ body: { ids: [id] } })}
        />
      }
    />
  );
}
