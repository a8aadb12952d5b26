import { Pressable, View } from "react-native";
import { AppText } from "../text/AppText";
import { MAX_GRID_SCALE, ROW_HEIGHT, type GridColumn } from "./gridModel";

const LOOKS = {
  free: "active:bg-booked/40",
  offered: "rounded-md border border-page bg-good active:opacity-70",
  taken: "rounded-md border border-page bg-card",
  own: "rounded-md border border-page bg-booked active:opacity-70",
};

/** One column of a time grid: its blocks, the veil over the past and the line at the present. */
export function GridLane({
  column,
  rowCount,
  width,
}: {
  column: GridColumn;
  rowCount: number;
  width: number;
}) {
  const { nowRow } = column;
  const past = Math.min(Math.max(nowRow, 0), rowCount) * ROW_HEIGHT;
  return (
    <View className="border-l border-card" style={{ width, height: rowCount * ROW_HEIGHT }}>
      <View className="bg-ink/10" style={{ height: past }} />
      {column.blocks().map(({ row, rows, look, text, spoken, onPress }, index) => (
        <Pressable
          key={index}
          role={onPress ? "button" : "img"}
          aria-label={spoken}
          onPress={onPress}
          disabled={!onPress}
          className={`absolute inset-x-0 items-center justify-center overflow-hidden ${LOOKS[look]}`}
          style={{ top: row * ROW_HEIGHT, height: Math.max(1, rows) * ROW_HEIGHT }}
        >
          {text ? (
            <AppText
              variant="small"
              tone={look === "taken" ? "ink" : "on-chip"}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_GRID_SCALE}
            >
              {text}
            </AppText>
          ) : null}
        </Pressable>
      ))}
      {nowRow >= 0 && nowRow < rowCount && (
        <View
          className="absolute inset-x-0 h-0.5 bg-accent"
          style={{ top: past, pointerEvents: "none" }}
        />
      )}
    </View>
  );
}
