import { useEffect } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Message } from "../status/Message";
import { hideToast, toastSlot } from "./toast";

const ABOVE_TAB_BAR = 72;

export function ToastHost() {
  const toast = toastSlot.useValue();
  const { bottom } = useSafeAreaInsets();

  // One that offers Retry waits for its answer.
  useEffect(() => {
    if (!toast || toast.retry) return;
    const timer = setTimeout(() => hideToast(toast.id), toast.tone === "good" ? 5000 : 12_000);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  return (
    <View
      className="absolute w-[92%] max-w-lg self-center rounded-xl bg-page shadow-lg"
      style={{ bottom: bottom + ABOVE_TAB_BAR }}
    >
      <Message
        key={toast.id}
        text={toast.text}
        tone={toast.tone}
        onRetry={toast.retry}
        onDismiss={() => hideToast(toast.id)}
      />
    </View>
  );
}
