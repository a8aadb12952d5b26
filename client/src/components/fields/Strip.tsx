import { ScrollView, View } from "react-native";
import { Toggle } from "../buttons/Toggle";
import { AppText } from "../text/AppText";
import type { ChoiceProps } from "./option";

/** Equal cells side by side, one selected: tabs, days or floors. It scrolls if they do not fit. */
export function Strip<Value>({ label, options, value, onChange, disabled }: ChoiceProps<Value>) {
  return (
    <View className="overflow-hidden rounded-xl bg-card">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="grow"
      >
        <View role="tablist" aria-label={label} className="grow flex-row p-1">
          {options.map((option) => {
            const on = option.value === value;
            return (
              <Toggle
                key={String(option.value)}
                role="tab"
                on={on}
                disabled={disabled}
                onPress={() => onChange(option.value)}
                style={{ minWidth: `${Math.floor(90 / options.length)}%` }}
                className={`min-h-12 grow items-center justify-center rounded-lg px-2 py-1 active:opacity-70 ${on ? "bg-ink" : ""}`}
              >
                <AppText variant="small" bold tone={on ? "page" : "ink"}>
                  {option.label}
                </AppText>
                {option.detail ? (
                  <AppText variant="small" tone={on ? "page" : "ink"}>
                    {option.detail}
                  </AppText>
                ) : null}
              </Toggle>
            );
          })}
        </View>
      </ScrollView>
    </View>
  );
}
