import { FlashList } from "@shopify/flash-list";
import { useCallback, useMemo, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import { EmptyState, type EmptyStateProps } from "../status/EmptyState";
import { RefreshBar } from "../status/RefreshBar";
import { Spinner } from "../status/Spinner";
import { column, type ColumnWidth } from "./column";
import { shownData, type Query, type ResultIn } from "./query";
import { QueryStatus } from "./QueryStatus";
import { useReloading } from "./useReloading";

interface Props<Data, Row> {
  query: Query<Data>;
  /** `resultsOf` for a plain list or pages. */
  rowsOf: (data: Data) => readonly Row[];
  keyOf: (row: Row) => string;
  /**
   * Rows are recycled: give one that holds state, such as an action, a `key`. For a long list,
   * declare this outside the screen, or every row is drawn again as each page loads.
   */
  renderRow: (row: Row) => ReactElement;
  empty: EmptyStateProps;
  /** Stays in view above the list: a search field or a strip. */
  pinned?: ReactNode;
  /** Scrolls with the list. */
  header?: ReactNode;
  footer?: ReactNode;
  width?: ColumnWidth;
  /** When this changes, the list starts again at its top. */
  listKey?: string;
}

/** A screen that is one long list, with its loading, empty, error, refresh and next-page states. */
export function QueryList<Data, Row = ResultIn<Data>>({
  query,
  rowsOf,
  keyOf,
  renderRow,
  empty,
  pinned,
  header,
  footer,
  width,
  listKey,
}: Props<Data, Row>) {
  const refreshControl = useReloading(query);
  const data = shownData(query);
  const rows = useMemo(() => (data === undefined ? [] : rowsOf(data)), [data, rowsOf]);
  const inColumn = column(width);
  const renderItem = useCallback(
    ({ item }: { item: Row }) => <View className={`pt-3 ${inColumn}`}>{renderRow(item)}</View>,
    [inColumn, renderRow],
  );

  return (
    <View className="flex-1">
      <RefreshBar active={data !== undefined && query.isFetching} />
      {pinned ? <View className={`gap-3 pb-1 pt-2 ${inColumn}`}>{pinned}</View> : null}
      <FlashList
        key={listKey}
        data={rows}
        keyExtractor={keyOf}
        renderItem={renderItem}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={refreshControl}
        onEndReachedThreshold={2}
        onEndReached={() => query.hasNextPage && query.fetchNextPage?.()}
        ListHeaderComponent={
          <View className={`gap-4 ${header ? "pt-2" : ""} ${inColumn}`}>
            {header}
            <QueryStatus query={query} />
            {data !== undefined && rows.length === 0 && <EmptyState {...empty} />}
          </View>
        }
        ListFooterComponent={
          <View className={`gap-4 pb-6 pt-4 ${inColumn}`}>
            {query.isFetchingNextPage && <Spinner />}
            {footer}
          </View>
        }
      />
    </View>
  );
}
