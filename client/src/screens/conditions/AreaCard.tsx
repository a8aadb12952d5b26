import type { Area } from "@library-patron/contract";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ListCard } from "../../components/cards/ListCard";
import { useAccount } from "../../hooks/useHome";
import { MeasureGrid } from "./MeasureGrid";
import { useAreaStatus } from "./useAreaStatus";

export function AreaCard({ area, onPress }: { area: Area; onPress?: () => void }) {
  const { t } = useTranslation();
  const { stale, subtitle, warning } = useAreaStatus(area);
  const favourite = useAccount().favouriteAreaIds.includes(area.id);
  return (
    <ListCard
      title={area.name}
      subtitle={subtitle}
      chips={[warning, favourite && { label: t("conditions.favourite"), icon: "star" }]}
      onPress={onPress}
      footer={
        area.latest && (
          <View className="border-t border-page pt-3">
            <MeasureGrid reading={area.latest} stale={stale} />
          </View>
        )
      }
    />
  );
}
