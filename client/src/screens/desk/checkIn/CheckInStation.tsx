import { useTranslation } from "react-i18next";
import { Section } from "../../../components/cards/Section";
import { EmptyState } from "../../../components/status/EmptyState";
import { useAction } from "../../../hooks/useAction";
import { useWide } from "../../../hooks/useWide";
import { useAppNavigation } from "../../../routes/navigation";
import { deskApi } from "../../../services/desk";
import { ScanField } from "../scanning/ScanField";
import { ScanLog } from "../scanning/ScanLog";
import { useScanQueue } from "../scanning/useScanQueue";
import { useCheckInVerdict } from "./useCheckInVerdict";

export function CheckInStation() {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const wide = useWide();
  const verdictOf = useCheckInVerdict();
  const checkIn = useAction(deskApi.endpoints.checkInCopy, { inline: true });
  const queue = useScanQueue({
    send: (body) => checkIn.run({ body }),
    onCard: (id) => navigate("Patron", { id }),
  });
  return (
    <Section title={t("desk.checkIn.title")}>
      <ScanField
        label={t("desk.checkIn.title")}
        hint={t("desk.checkIn.hint")}
        onScan={(barcode) => queue.add({ barcode })}
      />
      <ScanLog queue={queue} verdictOf={verdictOf} />
      {wide && queue.scans.length === 0 && (
        <EmptyState
          icon="barcode-reader"
          title={t("desk.checkIn.ready")}
          text={t("desk.checkIn.readyText")}
        />
      )}
    </Section>
  );
}
