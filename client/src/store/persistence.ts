import AsyncStorage from "@react-native-async-storage/async-storage";
import { FIXED_API_URL } from "../device/serverAddress";
import { tokenStore } from "../device/tokenStore";
import { answersRestored, api } from "../services/api";
import { aimAt } from "../services/http";
import { preferencesChanged } from "./preferences";
import { readSavedAnswers, saveChangedAnswers, wipeSavedAnswers } from "./savedAnswers";
import { signedIn, type Credentials } from "./session";
import type { AppStore } from "./store";
import { watch } from "./watch";

const PREFERENCES_KEY = "preferences";

// The app works without its storage, only not offline or across restarts.
const warn = (error: unknown) => console.warn("The phone's storage failed", error);

async function restore(store: AppStore): Promise<void> {
  const preferences = await AsyncStorage.getItem(PREFERENCES_KEY);
  if (preferences) store.dispatch(preferencesChanged(JSON.parse(preferences)));

  // iOS keeps the keychain when an app is removed, but not the address that the token is for.
  const knowsServer = FIXED_API_URL ?? store.getState().preferences.apiUrl;
  const session = knowsServer && (await tokenStore.read());
  if (!session) return wipeSavedAnswers();

  const credentials: Credentials = JSON.parse(session);
  store.dispatch(signedIn(credentials));
  store.dispatch(answersRestored(await readSavedAnswers(credentials.userId)));
}

/** Fills the store from the phone's storage, and from then on writes its changes back. */
export async function persist(store: AppStore): Promise<void> {
  await restore(store).catch(warn);

  // One write at a time, so that no late save can follow the wipe at sign-out.
  let writes: Promise<unknown> = Promise.resolve();
  const write = (task: () => Promise<unknown>) => void (writes = writes.then(task).catch(warn));

  const aim = () => {
    const { preferences, session } = store.getState();
    aimAt(FIXED_API_URL ?? preferences.apiUrl, session.credentials?.token);
  };
  aim();

  watch(
    store,
    (state) => state.preferences,
    (preferences) => {
      aim();
      write(() => AsyncStorage.setItem(PREFERENCES_KEY, JSON.stringify(preferences)));
    },
  );

  watch(
    store,
    (state) => state.session.credentials,
    (credentials, previous) => {
      aim();
      write(() =>
        credentials ? tokenStore.write(JSON.stringify(credentials)) : tokenStore.clear(),
      );
      if (!previous) return;
      write(wipeSavedAnswers);
      store.dispatch(api.util.resetApiState());
    },
  );

  watch(
    store,
    (state) => state.api.queries,
    (answers, before) => {
      const userId = store.getState().session.credentials?.userId;
      if (userId) write(() => saveChangedAnswers(userId, answers, before));
    },
  );
}
