import { useReducer, useState } from "react";

// A browser has one thread, so React's own state does the job of Reanimated, 130 KB lighter.
export { View as AnimatedView } from "react-native";

export function useSharedValue<Value>(initial: Value) {
  const [, redraw] = useReducer((count: number) => count + 1, 0);
  const [shared] = useState(() => {
    let value = initial;
    return {
      get: () => value,
      set(next: Value) {
        value = next;
        redraw();
      },
    };
  });
  return shared;
}

export const useAnimatedStyle = <Style>(styleOf: () => Style): Style => styleOf();

export const scheduleOnRN = <Given>(job: (given: Given) => void, given: Given): void => job(given);
