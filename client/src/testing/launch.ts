import AsyncStorage from "@react-native-async-storage/async-storage";
import { tokenStore } from "../device/tokenStore";
import { api } from "../services/api";
import { persist } from "../store/persistence";
import { preferencesChanged } from "../store/preferences";
import { signedIn } from "../store/session";
import { createStore, type AppStore } from "../store/store";
import "../translations/i18n";
import { scriptedServer } from "./scriptedServer";

const launched: AppStore[] = [];

/** The store as it is after the app starts, on whatever the phone's storage holds. */
export async function launch(): Promise<AppStore> {
  const store = createStore();
  launched.push(store);
  await persist(store);
  return store;
}

/** A new phone, signed in as "ada" to a scripted server. Call `end` after the test. */
export async function launchSignedIn() {
  await AsyncStorage.clear();
  await tokenStore.clear();
  const server = await scriptedServer();
  const store = await launch();
  store.dispatch(preferencesChanged({ apiUrl: server.apiUrl }));
  store.dispatch(signedIn({ token: "ada-token", userId: "ada" }));
  const end = () => {
    server.close();
    launched.splice(0).forEach((each) => each.dispatch(api.util.resetApiState()));
  };
  return { server, store, end };
}

export type Launched = Awaited<ReturnType<typeof launchSignedIn>>;
