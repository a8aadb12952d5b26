import { useFocusEffect, useNavigation } from "@react-navigation/native";
import { useCallback } from "react";
import { listenToEscape } from "../device/escapeKey";

/** Makes the Escape key do what the header's Back button does. */
export function useEscapeToLeave(): void {
  const navigation = useNavigation();
  useFocusEffect(useCallback(() => listenToEscape(() => navigation.goBack()), [navigation]));
}
