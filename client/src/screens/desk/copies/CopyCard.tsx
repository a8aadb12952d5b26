import type { TitledCopy } from "@library-patron/contract";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/buttons/Button";
import { ListCard } from "../../../components/cards/ListCard";
import { confirm } from "../../../components/overlays/confirm";
import { joined } from "../../../components/text/wording";
import { useAction } from "../../../hooks/useAction";
import { useAppNavigation } from "../../../routes/navigation";
import { deskApi } from "../../../services/desk";

const TONES = { available: "good", on_loan: "caution", on_hold: "booked", missing: "bad" } as const;

export function CopyCard({ copy, lentHere }: { copy: TitledCopy; lentHere: boolean }) {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const markMissing = useAction(deskApi.endpoints.markMissing);
  const markFound = useAction(deskApi.endpoints.markFound);
  const { barcode, status } = copy;
  const input = { params: { barcode } };
  const missing = status === "missing";

  async function askMissing() {
    const question = {
      title: t("desk.copy.missingTitle"),
      message: t("desk.copy.missingHeld"),
      confirmLabel: t("desk.copy.markMissing"),
    };
    if (status !== "on_hold" || (await confirm(question))) await markMissing.run(input);
  }

  return (
    <ListCard
      title={copy.title}
      subtitle={joined(barcode, copy.volume, copy.location, copy.shelfMark)}
      chips={[
        { label: t(`desk.copy.statuses.${status}`), tone: TONES[status] },
        !copy.loanable && { label: t("desk.copy.notForLoan") },
      ]}
      onPress={() => navigate("Item", { id: copy.itemId })}
      footer={
        !lentHere && (
          <Button
            variant="outlined"
            label={t(missing ? "desk.copy.markFound" : "desk.copy.markMissing")}
            action={missing ? markFound : markMissing}
            onPress={missing ? () => markFound.run(input) : askMissing}
            className="self-start"
          />
        )
      }
    />
  );
}
