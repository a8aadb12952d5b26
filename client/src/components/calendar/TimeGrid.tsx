import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useEffect, useRef, useState } from "react";
import { ScrollView, View } from "react-native";
import { useTextScale } from "../../device/textScale";
import { AppText } from "../text/AppText";
import { GridLane } from "./GridLane";
import { MAX_GRID_SCALE, ROW_HEIGHT, type GridColumn } from "./gridModel";

const GUTTER_WIDTH = 48;
const HEADING_HEIGHT = 48;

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
  const scale = Math.min(Math.max(useTextScale(), 1), MAX_GRID_SCALE);
  const [gutter, height] = [GUTTER_WIDTH * scale, HEADING_HEIGHT * scale];
  const width = Math.max(Math.ceil(minColumnWidth * scale), Math.floor(available / columns.length));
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
      onLayout={({ nativeEvent }) => setAvailable(nativeEvent.layout.width - gutter)}
    >
      <View aria-hidden className="border-b border-outline" style={{ paddingLeft: gutter, height }}>
        <FlashList
          {...list}
          ref={headings}
          scrollEnabled={false}
          showsHorizontalScrollIndicator={false}
          renderItem={({ item }) => (
            <View className="items-center justify-center px-0.5" style={{ width, height }}>
              <AppText
                variant="small"
                bold
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_GRID_SCALE}
              >
                {item.label}
              </AppText>
              <AppText
                variant="small"
                tone="muted"
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_GRID_SCALE}
              >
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
                <AppText variant="small" tone="muted" maxFontSizeMultiplier={MAX_GRID_SCALE}>
                  {time.endsWith("00") ? time : ""}
                </AppText>
              </View>
            ))}
          </View>
          <View className="flex-1" style={{ marginLeft: gutter }}>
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
