import * as SplashScreen from "expo-splash-screen";
import { useEffect, useState } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { Provider } from "react-redux";
import { ConfirmHost } from "./components/overlays/ConfirmHost";
import { ToastHost } from "./components/overlays/ToastHost";
import { AppRoutes } from "./routes/AppRoutes";
import { persist } from "./store/persistence";
import { keepFresh } from "./store/reconnection";
import { createStore } from "./store/store";
import { ThemeRoot } from "./theme/ThemeRoot";
import { useBundledFonts } from "./theme/useBundledFonts";

void SplashScreen.preventAutoHideAsync();

const store = createStore();
const restoring = persist(store);

/** Draws nothing until the theme, the session and the saved answers are known. */
export function App() {
  const [restored, setRestored] = useState(false);
  const ready = useBundledFonts() && restored;

  useEffect(() => void restoring.then(() => setRestored(true)), []);
  useEffect(() => {
    if (!ready) return;
    SplashScreen.hide();
    return keepFresh(store);
  }, [ready]);

  if (!ready) return null;
  return (
    <Provider store={store}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <ThemeRoot>
            <AppRoutes />
            <ToastHost />
            <ConfirmHost />
          </ThemeRoot>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </Provider>
  );
}
