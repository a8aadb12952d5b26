import AsyncStorage from "@react-native-async-storage/async-storage";
import { waitFor } from "@testing-library/react-native";
import { tokenStore } from "../device/tokenStore";
import { accountApi } from "../services/account";
import { homeApi, updateHome } from "../services/home";
import { launch, launchSignedIn, type Launched } from "../testing/launch";
import { answer, hangUp, page, refuse } from "../testing/scriptedServer";
import { preferencesChanged } from "./preferences";
import { keepFresh } from "./reconnection";
import { signedIn, signedOut } from "./session";
import type { AppStore } from "./store";

const HOME = { user: { id: "ada" }, loans: [{ title: "Middlemarch" }] };
const PATIENTLY = { timeout: 30_000 };

let app: Launched;
const loadHome = (store = app.store) =>
  store.dispatch(homeApi.endpoints.home.initiate(undefined, { forceRefetch: true }));
const homeIn = (store: AppStore) => homeApi.endpoints.home.select()(store.getState());
const storage = async () =>
  JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

beforeEach(async () => {
  app = await launchSignedIn();
  app.server.reply = answer(HOME);
  await loadHome();
  await waitFor(async () => expect(await storage()).toContain("Middlemarch"), PATIENTLY);
});
afterEach(() => app.end());

describe("the saved copy", () => {
  it("is there after a restart, with its age, before any call", async () => {
    const restarted = await launch();
    expect(homeIn(restarted).data).toEqual(HOME);
    expect(homeIn(restarted).fulfilledTimeStamp).toBe(homeIn(app.store).fulfilledTimeStamp);
    expect(app.server.requests).toHaveLength(1);
  });

  it("survives a failed reload", async () => {
    app.server.reply = hangUp;
    const restarted = await launch();
    await loadHome(restarted);
    expect(homeIn(restarted).data).toEqual(HOME);
    expect(homeIn(await launch()).data).toEqual(HOME);
  });

  it("takes an action's answer even if the reload after it fails", async () => {
    app.server.reply = hangUp;
    await loadHome();
    app.store.dispatch(updateHome((home) => void (home.loans = [])));
    await waitFor(async () => expect(homeIn(await launch()).data?.loans).toEqual([]), PATIENTLY);
  });

  it("holds neither the token nor answers that did not ask to be kept", async () => {
    app.server.reply = answer({ results: [{ title: "A notice" }] });
    await app.store.dispatch(accountApi.endpoints.notices.initiate());
    app.store.dispatch(preferencesChanged({ theme: "dark" }));
    await waitFor(async () => expect(await storage()).toContain("dark"), PATIENTLY);
    expect(await storage()).not.toMatch(/A notice|ada-token/);
  });

  it("is not shown to another user", async () => {
    await tokenStore.write(JSON.stringify({ token: "ben-token", userId: "ben" }));
    expect(homeIn(await launch()).data).toBeUndefined();
  });

  it("is wiped at sign-out with the token, while the theme stays", async () => {
    app.store.dispatch(preferencesChanged({ theme: "dark" }));
    app.store.dispatch(signedOut());
    expect(homeIn(app.store).data).toBeUndefined();
    await waitFor(async () => expect(await storage()).not.toContain("Middlemarch"), PATIENTLY);
    expect(await tokenStore.read()).toBeNull();
    expect((await launch()).getState().preferences.theme).toBe("dark");
  });
});

describe("the session", () => {
  it("sends its token", () => {
    expect(app.server.requests[0]!.headers.authorization).toBe("Bearer ada-token");
  });

  it("ends when the server says that the token is no good", async () => {
    app.server.reply = refuse("unauthenticated");
    await loadHome();
    expect(app.store.getState().session).toEqual({ expired: true });
  });

  it.each([
    ["a dropped connection", hangUp, true],
    ["a proxy's 401", page(401), true],
    ["a proxy's 502", page(502), true],
    ["a Wi-Fi sign-in page", page(200), true],
    ["a database that is down", refuse("storage_unavailable"), false],
    ["a 401 about a password", refuse("wrong_credentials"), false],
  ])("outlives %s", async (_, reply, offline) => {
    app.server.reply = reply;
    await loadHome();
    expect(app.store.getState().session.credentials?.userId).toBe("ada");
    expect(app.store.getState().connection).toEqual({ offline });
    expect(homeIn(app.store).data).toEqual(HOME);
  });

  it("is not ended by a late 401 for the session before it", async () => {
    app.server.reply = (response) => {
      app.store.dispatch(signedIn({ token: "ben-token", userId: "ben" }));
      refuse("unauthenticated")(response);
    };
    await loadHome();
    expect(app.store.getState().session.credentials?.userId).toBe("ben");
  });

  it("comes back online and reloads by itself", async () => {
    const stop = keepFresh(app.store);
    app.server.reply = hangUp;
    await loadHome();
    app.server.reply = answer({ ...HOME, loans: [] });
    await waitFor(() => expect(homeIn(app.store).data?.loans).toEqual([]), PATIENTLY);
    expect(app.store.getState().connection.offline).toBe(false);
    stop();
  });
});
