import type { ItemSummary } from "@library-patron/contract";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import type { ChipProps } from "../../components/status/Chip";
import { AppText } from "../../components/text/AppText";
import { useAppNavigation } from "../../routes/navigation";
import { formatChip } from "../item/formatChip";
import { TitleCard } from "../item/TitleCard";

export function ResultCard({ item }: { item: ItemSummary }) {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const { id, availableCount, copyCount, onlineUrl, originalTitle } = item;
  const onShelf: ChipProps = {
    label: t("search.availability", { number: availableCount, total: copyCount }),
    tone: availableCount > 0 ? "good" : "caution",
  };
  return (
    <TitleCard
      of={{ ...item, itemId: id }}
      chips={[
        copyCount > 0 && onShelf,
        onlineUrl
          ? { label: t("search.online"), tone: "good" }
          : copyCount === 0 && { label: t("search.noCopies") },
      ]}
      onPress={() => {
        Keyboard.dismiss();
        navigate("Item", { id });
      }}
    >
      {originalTitle ? (
        <AppText variant="small" numberOfLines={2}>
          {originalTitle}
        </AppText>
      ) : null}
      <AppText variant="small">{formatChip(item, t).label}</AppText>
    </TitleCard>
  );
}
