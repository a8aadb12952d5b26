import { useRef, useState } from "react";
import { ScrollView, View, type LayoutChangeEvent } from "react-native";
import { Toggle } from "../buttons/Toggle";
import { AppText } from "../text/AppText";
import type { ChoiceProps } from "./option";

const MAX_SCALE = 1.4;
/** How much of the cell before the selected one stays in view. */
const PEEK = 40;

/**
 * Equal cells side by side, one selected. Tabs and floors wrap where they do not fit, since nobody
 * looks for one out of sight. A series with second lines, such as days, stays in line and scrolls.
 */
export function Strip<Value>({ label, options, value, onChange, disabled }: ChoiceProps<Value>) {
  const scroller = useRef<ScrollView>(null);
  const wraps = !options.some(({ detail }) => detail);
  const [opensAt] = useState(value);
  const reveal = ({ nativeEvent }: LayoutChangeEvent) =>
    scroller.current?.scrollTo({ x: Math.max(0, nativeEvent.layout.x - PEEK), animated: false });

  const cells = (
    <View
      role="tablist"
      aria-label={label}
      className={`grow flex-row p-1 ${wraps ? "flex-wrap" : ""}`}
    >
      {options.map((option) => {
        const on = option.value === value;
        const text = {
          variant: "small",
          tone: on ? "page" : "ink",
          maxFontSizeMultiplier: MAX_SCALE,
        } as const;
        return (
          <Toggle
            key={String(option.value)}
            role="tab"
            on={on}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            onLayout={option.value === opensAt ? reveal : undefined}
            style={{ minWidth: `${Math.floor(80 / options.length)}%` }}
            className={`min-h-12 max-w-full grow items-center justify-center rounded-lg px-2 py-1 active:opacity-70 ${on ? "bg-ink" : ""}`}
          >
            <AppText bold {...text}>
              {option.label}
            </AppText>
            {option.detail ? <AppText {...text}>{option.detail}</AppText> : null}
          </Toggle>
        );
      })}
    </View>
  );
  return (
    <View className="overflow-hidden rounded-xl bg-card">
      {wraps ? (
        cells
      ) : (
        <ScrollView
          ref={scroller}
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="grow"
        >
          {cells}
        </ScrollView>
      )}
    </View>
  );
}
