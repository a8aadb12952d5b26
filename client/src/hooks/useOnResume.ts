import { useEffect } from "react";
import { AppState } from "react-native";
import { useLatest } from "./useLatest";

/** Calls back whenever the app returns to the foreground. */
export function useOnResume(callback: () => void): void {
  const latest = useLatest(callback);
  useEffect(() => {
    const listening = AppState.addEventListener("change", (state) => {
      if (state === "active") latest.current();
    });
    return () => listening.remove();
  }, [latest]);
}
