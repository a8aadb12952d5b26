import type { Activity } from "@library-patron/contract";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card } from "../../../components/cards/Card";
import { AppText } from "../../../components/text/AppText";
import { joined, nameOf } from "../../../components/text/wording";
import { useFormat } from "../../../hooks/useFormat";

/** Who did what, to whom and when. */
export function ActivityCard({ activity }: { activity: Activity }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { action, at, by, actor, patron, barcode, note } = activity;
  const what = t(`desk.activity.actions.${action}`);
  const settingNames = (keys: string) =>
    keys
      .split(", ")
      .map((key) => t(`desk.settings.labels.${key}`, { defaultValue: key }))
      .join(", ");

  return (
    <Card role="group" aria-label={what}>
      <View className="flex-row flex-wrap gap-x-6 gap-y-1">
        <View className="shrink grow basis-64">
          <AppText bold>{joined(what, patron && nameOf(patron), barcode)}</AppText>
          {note ? (
            <AppText variant="small">
              {action === "settings_changed" ? settingNames(note) : note}
            </AppText>
          ) : null}
        </View>
        <AppText variant="small" tone="muted" className="shrink">
          {joined(actor?.name || t(`desk.activity.by.${by}`), format.dateTime(at))}
        </AppText>
      </View>
    </Card>
  );
}
