import { cleanIsbn, MAX_QUERY_LENGTH, type ItemSummary } from "@library-patron/contract";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton } from "../../components/buttons/IconButton";
import { SearchField } from "../../components/fields/SearchField";
import { resultsOf, shownData } from "../../components/frames/query";
import { QueryList } from "../../components/frames/QueryList";
import { EmptyState } from "../../components/status/EmptyState";
import { AppText } from "../../components/text/AppText";
import { ScannerModal } from "../../device/camera/ScannerModal";
import { useDebounced } from "../../hooks/useDebounced";
import { useFormat } from "../../hooks/useFormat";
import { useAppNavigation, useParams } from "../../routes/navigation";
import { loansApi } from "../../services/loans";
import { FilterModal } from "./FilterModal";
import { countFilters, type Filters } from "./filters";
import { FilterSummary } from "./FilterSummary";
import { ResultCard } from "./ResultCard";

const renderRow = (item: ItemSummary) => <ResultCard item={item} />;

export function SearchScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const { navigate } = useAppNavigation();
  const linked = useParams<"Search">()?.q;
  const [text, setText] = useState(linked ?? "");
  // A link may arrive while the tab is mounted already.
  useEffect(() => setText((typed) => linked ?? typed), [linked]);
  const [filters, setFilters] = useState<Filters>({});
  const [modal, setModal] = useState<"filters" | "scanner">();
  const q = useDebounced(text.trim());
  const filterCount = countFilters(filters);
  const idle = q === "" && filterCount === 0;
  const query = loansApi.useSearchCatalogueInfiniteQuery(
    { query: { q, ...filters } },
    { skip: idle },
  );
  const { total = 0, totalCapped } = shownData(query)?.pages[0] ?? {};
  const scan = { label: t("search.scan"), onPress: () => setModal("scanner") };

  return (
    <>
      <QueryList
        query={query}
        listKey={JSON.stringify([q, filters])}
        rowsOf={resultsOf}
        keyOf={({ id }) => id}
        renderRow={renderRow}
        pinned={
          <>
            <View className="flex-row items-center gap-1">
              <View className="flex-1">
                <SearchField
                  label={t("search.field")}
                  placeholder={t("search.placeholder")}
                  value={text}
                  onChangeText={setText}
                  maxLength={MAX_QUERY_LENGTH}
                  trailing={<IconButton icon="qr-code-scanner" {...scan} />}
                />
              </View>
              <IconButton
                icon="tune"
                label={
                  filterCount > 0
                    ? t("search.filtersSet", { number: filterCount })
                    : t("search.filters")
                }
                badge={filterCount}
                onPress={() => setModal("filters")}
              />
            </View>
            {filterCount > 0 && <FilterSummary filters={filters} onClear={() => setFilters({})} />}
          </>
        }
        header={
          idle ? (
            <EmptyState
              icon="manage-search"
              title={t("search.start")}
              text={t("search.startText")}
            />
          ) : (
            total > 0 && (
              <AppText role="status" variant="small" tone="muted">
                {t("search.found", {
                  count: total,
                  number: format.number(total) + (totalCapped ? "+" : ""),
                })}
              </AppText>
            )
          )
        }
        empty={{
          icon: "search-off",
          title: t("search.none"),
          text: t(filterCount > 0 ? "search.noneFiltered" : "search.noneText"),
          action: {
            label: t("search.request"),
            onPress: () => navigate("Requests", cleanIsbn(q) ? { isbn: q } : { title: q }),
          },
        }}
      />
      {modal === "scanner" && (
        <ScannerModal
          title={scan.label}
          hint={t("search.scanHint")}
          reads="isbn"
          onScan={setText}
          onClose={() => setModal(undefined)}
        />
      )}
      {modal === "filters" && (
        <FilterModal
          filters={filters}
          onClose={(chosen) => {
            setFilters(chosen);
            setModal(undefined);
          }}
        />
      )}
    </>
  );
}
