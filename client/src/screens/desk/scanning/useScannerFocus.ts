import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useRef } from "react";
import type { TextInput } from "react-native";
import { hasHardwareKeys, listenToStrayKeys } from "../../../device/hardwareKeys";

/**
 * The ref of the field that takes a screen's scans. A USB scanner types and presses Enter, so if
 * the focus stayed on a button, a scan would be lost and would press that button as well.
 */
export function useScannerFocus() {
  const field = useRef<TextInput>(null);
  useFocusEffect(
    useCallback(() => {
      const focus = () => field.current?.focus();
      // A screen that is being uncovered cannot take the focus until it is drawn.
      const frame = requestAnimationFrame(() => hasHardwareKeys() && focus());
      const stop = listenToStrayKeys(focus);
      return () => {
        cancelAnimationFrame(frame);
        stop();
      };
    }, []),
  );
  return field;
}
