import type { PatronBrief, Reservation } from "@library-patron/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/buttons/Button";
import { useFormat } from "../../../hooks/useFormat";
import { useOffline } from "../../../hooks/useOffline";
import { DeskCard } from "../DeskCard";
import { ExtendPickupModal } from "./ExtendPickupModal";

/** A reservation that waits on the hold shelf. */
export function HoldCard({ hold }: { hold: Reservation & { patron?: PatronBrief } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const offline = useOffline();
  const [extending, setExtending] = useState(false);
  const { pickupCode: code, readyUntil } = hold;
  return (
    <DeskCard
      title={hold.title}
      barcode={hold.copyBarcode ?? ""}
      detail={hold.volume}
      patron={hold.patron}
      chips={[{ label: t("desk.holds.code", { code }), tone: "booked", icon: "label" }]}
      note={readyUntil && t("desk.holds.until", { time: format.dateTime(readyUntil) })}
      actions={
        <Button
          variant="outlined"
          label={t("desk.holds.extend")}
          disabled={offline}
          onPress={() => setExtending(true)}
        />
      }
    >
      {extending && <ExtendPickupModal hold={hold} onClose={() => setExtending(false)} />}
    </DeskCard>
  );
}
