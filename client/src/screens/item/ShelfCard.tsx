import type { Copy } from "@library-patron/contract";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../components/buttons/Button";
import { Card } from "../../components/cards/Card";
import { Chip, type ChipProps } from "../../components/status/Chip";
import { AppText } from "../../components/text/AppText";
import { useFormat } from "../../hooks/useFormat";
import { useAppNavigation } from "../../routes/navigation";

const TONES = {
  available: "good",
  on_loan: "caution",
  on_hold: "caution",
  missing: "bad",
} as const;

/** The copies that share a location and a shelf mark. */
export function ShelfCard({ copies }: { copies: [Copy, ...Copy[]] }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { navigate } = useAppNavigation();
  const [{ shelfMark, location, pinId }] = copies;

  function chipOf({ status, loanable, dueAt }: Copy): ChipProps {
    if (status === "available" && !loanable) return { label: t("item.notForLoan") };
    const label = dueAt
      ? t("loans.due", { when: format.dateTime(dueAt) })
      : t(`item.statuses.${status}`);
    return { label, tone: TONES[status] };
  }

  return (
    <Card>
      <View>
        <AppText variant="label" selectable>
          {shelfMark || t("item.noShelfMark")}
        </AppText>
        {location ? (
          <AppText variant="small" tone="muted">
            {location}
          </AppText>
        ) : null}
      </View>
      {copies.map((copy) => (
        <View
          key={copy.barcode}
          className="flex-row flex-wrap items-center justify-between gap-2 border-t border-page pt-3"
        >
          <AppText variant="small" selectable className="shrink">
            {copy.barcode}
          </AppText>
          <Chip {...chipOf(copy)} />
        </View>
      ))}
      {pinId ? (
        <Button
          variant="outlined"
          icon="map"
          label={t("item.showOnPlan")}
          onPress={() => navigate("FloorPlan", { pinId })}
        />
      ) : null}
    </Card>
  );
}
