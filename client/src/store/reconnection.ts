import { AppState } from "react-native";
import { watchConnection } from "../device/connection";
import { api } from "../services/api";
import { homeApi } from "../services/home";
import { connectionLost } from "./connection";
import type { AppStore } from "./store";
import { watch } from "./watch";

const PROBE_EVERY_MS = 3000;

/** Reloads what is on screen when the app resumes or the server is back. Returns the way to stop. */
export function keepFresh(store: AppStore): () => void {
  const { onFocus, onFocusLost, onOnline } = api.internalActions;
  let timer: ReturnType<typeof setTimeout> | undefined;

  const probeLater = () => void (timer ??= setTimeout(probe, PROBE_EVERY_MS));

  async function probe() {
    clearTimeout(timer);
    timer = undefined;
    if (AppState.currentState === "background") return probeLater();
    await store.dispatch(
      homeApi.endpoints.health.initiate(undefined, { subscribe: false, forceRefetch: true }),
    );
    if (store.getState().connection.offline) probeLater();
    else store.dispatch(onOnline());
  }

  const stopProbing = watch(
    store,
    (state) => state.connection.offline,
    (offline) => offline && probeLater(),
  );
  const stopListening = watchConnection((connected) => {
    if (!connected) store.dispatch(connectionLost());
    else if (store.getState().connection.offline) void probe();
  });
  const resumes = AppState.addEventListener("change", (state) =>
    store.dispatch(state === "active" ? onFocus() : onFocusLost()),
  );

  return () => {
    clearTimeout(timer);
    stopProbing();
    stopListening();
    resumes.remove();
  };
}
