import { DAY, HOUR, MINUTE } from "@library-patron/contract";
import type { TFunction } from "i18next";
import { use } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { HomeContext } from "../../hooks/useHome";
import { useNow } from "../../hooks/useNow";
import { Icon } from "../icons/Icon";
import { AppText } from "../text/AppText";

function ageText(age: number, t: TFunction): string {
  if (age < MINUTE) return t("common.savedJustNow");
  if (age < HOUR) return t("common.savedMinutes", { count: Math.floor(age / MINUTE) });
  if (age < DAY) return t("common.savedHours", { count: Math.floor(age / HOUR) });
  return t("common.savedDays", { count: Math.floor(age / DAY) });
}

export function OfflineBanner() {
  const { t } = useTranslation();
  const home = use(HomeContext)?.home;
  const now = useNow();
  return (
    <View
      role="status"
      aria-live="polite"
      className="flex-row flex-wrap items-center justify-center gap-x-2 bg-caution px-4 py-2"
    >
      <Icon name="cloud-off" size={18} colour="on-chip" />
      <AppText variant="small" bold tone="on-chip">
        {t("common.offline")}
      </AppText>
      {home && (
        <AppText variant="small" tone="on-chip">
          {ageText(now - Date.parse(home.now), t)}
        </AppText>
      )}
    </View>
  );
}
