import { useRef } from "react";
import { ScrollView, View, type LayoutChangeEvent } from "react-native";
import { Toggle } from "../buttons/Toggle";
import { AppText } from "../text/AppText";
import type { ChoiceProps } from "./option";

/** So few cells wrap where they do not fit, since nobody would look for one out of sight. */
const FEW = 3;
const MAX_SCALE = 1.4;
/** How much of the cell before the selected one stays in view. */
const PEEK = 40;

/** Equal cells side by side, one selected: tabs, days or floors. Many of them scroll. */
export function Strip<Value>({ label, options, value, onChange, disabled }: ChoiceProps<Value>) {
  const scroller = useRef<ScrollView>(null);
  const few = options.length <= FEW;
  const reveal = ({ nativeEvent }: LayoutChangeEvent) =>
    scroller.current?.scrollTo({ x: Math.max(0, nativeEvent.layout.x - PEEK), animated: false });

  const cells = (
    <View
      role="tablist"
      aria-label={label}
      className={`grow flex-row p-1 ${few ? "flex-wrap" : ""}`}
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
            onLayout={on ? reveal : undefined}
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
      {few ? (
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
