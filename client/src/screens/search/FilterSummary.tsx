import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton } from "../../components/buttons/IconButton";
import { Chip } from "../../components/status/Chip";
import type { Filters } from "./filters";

export function FilterSummary({ filters, onClear }: { filters: Filters; onClear: () => void }) {
  const { t } = useTranslation();
  const { format, yearFrom, yearTo, available } = filters;
  const labels = [
    format && t(`item.formats.${format}`),
    (yearFrom ?? yearTo) !== undefined && `${yearFrom ?? "…"} – ${yearTo ?? "…"}`,
    available && t("search.availableOnly"),
  ];
  return (
    <View className="-my-2 flex-row items-center">
      <View className="flex-1 flex-row flex-wrap gap-2 py-2">
        {labels.map((label) => label && <Chip key={label} label={label} />)}
      </View>
      <IconButton icon="filter-alt-off" label={t("search.clearFilters")} onPress={onClear} />
    </View>
  );
}
