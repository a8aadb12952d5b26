import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { RefreshBar } from "../status/RefreshBar";
import { column, type ColumnWidth } from "./column";
import { shownData, type Query } from "./query";
import { QueryStatus } from "./QueryStatus";
import { useReloading } from "./useReloading";

interface Props<Data> {
  /** Adds loading, error and refresh states. A function as child is called once there is data. */
  query?: Query<Data>;
  children: ReactNode | ((data: Data) => ReactNode);
  width?: ColumnWidth;
  /** Centres short content vertically. */
  centred?: boolean;
  /** Stays in view below the scrolling content. */
  footer?: ReactNode;
}

/** A scrolling screen whose children are stacked with a gap. */
export function Screen<Data>({ query, children, width, centred, footer }: Props<Data>) {
  const refreshControl = useReloading(query);
  const data = query && shownData(query);
  return (
    <View className="flex-1">
      <RefreshBar active={data !== undefined && Boolean(query?.isFetching)} />
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerClassName={centred ? "grow justify-center" : "grow"}
        className="web:outline-none"
      >
        <View className={`gap-4 pb-8 pt-2 ${column(width)}`}>
          {query && <QueryStatus query={query} />}
          {typeof children === "function" ? data !== undefined && children(data) : children}
        </View>
      </ScrollView>
      {footer ? <View className={`gap-2 py-3 ${column(width)}`}>{footer}</View> : null}
    </View>
  );
}
