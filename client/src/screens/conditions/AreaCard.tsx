import type { Area } from "@library-patron/contract";
import { useTranslation } from "react-i18next";
import { Pressable } from "react-native";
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
          // For thumbs only: keyboards and screen readers have the card's own button.
          <Pressable
            accessible={false}
            tabIndex={-1}
            onPress={onPress}
            className={`border-t border-page pt-3 ${onPress ? "active:opacity-70" : "web:cursor-auto"}`}
          >
            <MeasureGrid reading={area.latest} stale={stale} />
          </Pressable>
        )
      }
    />
  );
}
