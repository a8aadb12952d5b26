import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useEffect, useRef, useState } from "react";
import { ScrollView, View } from "react-native";
import { AppText } from "../text/AppText";
import { GridLane } from "./GridLane";
import { GUTTER_WIDTH, ROW_HEIGHT, type GridColumn } from "./gridModel";

interface Props {
  /** The wall time at the top of each 30-minute row. */
  times: string[];
  columns: GridColumn[];
  minColumnWidth: number;
  /** The row to bring into view. */
  focusRow: number;
}

/** Days or resources side by side against the hours. Only the columns in view are drawn. */
export function TimeGrid({ times, columns, minColumnWidth, focusRow }: Props) {
  const body = useRef<ScrollView>(null);
  const headings = useRef<FlashListRef<GridColumn>>(null);
  const [available, setAvailable] = useState(0);
  const width = Math.max(minColumnWidth, Math.floor(available / columns.length));
  const list = {
    horizontal: true,
    data: columns,
    extraData: width,
    keyExtractor: ({ key }: GridColumn) => key,
  };

  useEffect(() => {
    body.current?.scrollTo({ y: Math.max(0, focusRow - 0.5) * ROW_HEIGHT, animated: false });
  }, [focusRow, available]);

  return (
    <View
      className="flex-1"
      onLayout={({ nativeEvent }) => setAvailable(nativeEvent.layout.width - GUTTER_WIDTH)}
    >
      <View
        aria-hidden
        className="h-14 border-b border-outline"
        style={{ paddingLeft: GUTTER_WIDTH }}
      >
        <FlashList
          {...list}
          ref={headings}
          scrollEnabled={false}
          showsHorizontalScrollIndicator={false}
          renderItem={({ item }) => (
            <View className="h-14 items-center justify-center px-0.5" style={{ width }}>
              <AppText variant="small" bold numberOfLines={1} maxFontSizeMultiplier={1.2}>
                {item.label}
              </AppText>
              <AppText variant="small" tone="muted" numberOfLines={1} maxFontSizeMultiplier={1.2}>
                {item.detail}
              </AppText>
            </View>
          )}
        />
      </View>
      <ScrollView ref={body} tabIndex={0} className="web:outline-none">
        <View style={{ height: times.length * ROW_HEIGHT }}>
          <View aria-hidden className="absolute inset-0">
            {times.map((time, row) => (
              <View key={row} className="border-b border-card" style={{ height: ROW_HEIGHT }}>
                <AppText variant="small" tone="muted" maxFontSizeMultiplier={1.1}>
                  {time.endsWith("00") ? time : ""}
                </AppText>
              </View>
            ))}
          </View>
          <View className="flex-1" style={{ marginLeft: GUTTER_WIDTH }}>
            <FlashList
              {...list}
              tabIndex={0}
              scrollEventThrottle={16}
              onScroll={({ nativeEvent }) =>
                headings.current?.scrollToOffset({
                  offset: nativeEvent.contentOffset.x,
                  animated: false,
                })
              }
              renderItem={({ item }) => (
                <GridLane column={item} rowCount={times.length} width={width} />
              )}
            />
          </View>
        </View>
      </ScrollView>
    </View>
  );
}
