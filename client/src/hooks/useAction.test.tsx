import { MINUTE } from "@library-patron/contract";
import { act, renderHook } from "@testing-library/react-native";
import { Provider } from "react-redux";
import { toastSlot } from "../components/overlays/toast";
import { accountApi } from "../services/account";
import { connectionLost } from "../store/connection";
import { launchSignedIn, type Launched } from "../testing/launch";
import { answer, hangUp, refuse } from "../testing/scriptedServer";
import { i18n } from "../translations/i18n";
import { useAction } from "./useAction";

const ADA = { body: { name: "Ada" } };

let app: Launched;
beforeEach(async () => {
  app = await launchSignedIn();
  app.server.reply = answer({ name: "Ada" });
  await i18n.changeLanguage("en");
  toastSlot.set(undefined);
});
afterEach(() => {
  jest.restoreAllMocks();
  app.end();
});

function renderAction(inline = true) {
  const onSuccess = jest.fn();
  const { result } = renderHook(
    () => useAction(accountApi.endpoints.changeAccount, { onSuccess, inline }),
    {
      wrapper: ({ children }) => <Provider store={app.store}>{children}</Provider>,
    },
  );
  const run = (input = ADA) => act(() => result.current.run(input));
  return { result, run, onSuccess };
}

const keysSent = () => app.server.requests.map(({ headers }) => headers["idempotency-key"]);
const distinctKeys = () => new Set(keysSent()).size;

it("gives each intent its own key", async () => {
  const { run, onSuccess } = renderAction();
  await run();
  await run();
  expect(distinctKeys()).toBe(2);
  expect(onSuccess).toHaveBeenCalledWith({ name: "Ada" }, ADA);
});

it("sends a double tap once", async () => {
  const { result, onSuccess } = renderAction();
  await act(() => Promise.all([result.current.run(ADA), result.current.run(ADA)]));
  expect(keysSent()).toHaveLength(1);
  expect(onSuccess).toHaveBeenCalledTimes(1);
});

it("is disabled while offline", () => {
  const { result } = renderAction();
  expect(result.current.disabled).toBe(false);
  act(() => void app.store.dispatch(connectionLost()));
  expect(result.current).toMatchObject({ disabled: true, busy: false });
});

describe("after a lost reply", () => {
  async function loseReply() {
    const action = renderAction();
    app.server.reply = hangUp;
    await action.run();
    app.server.reply = answer({ name: "Ada" });
    return action;
  }

  it("says that it could not confirm, and Retry sends the same key", async () => {
    const { result, onSuccess } = await loseReply();
    expect(result.current.message).toContain("could not confirm");
    expect(keysSent()).toHaveLength(1);
    await act(
      () =>
        new Promise((resolve) => {
          onSuccess.mockImplementation(resolve);
          result.current.retry!();
        }),
    );
    expect(keysSent()).toEqual([expect.stringMatching(/^\w{32}$/), keysSent()[0]]);
    expect(result.current.message).toBeUndefined();
  });

  it("takes the same button as Retry, once", async () => {
    const { run } = await loseReply();
    await run();
    expect(distinctKeys()).toBe(1);
    await run();
    expect(distinctKeys()).toBe(2);
  });

  it("takes other input as a new intent", async () => {
    const { run } = await loseReply();
    await run({ body: { name: "Ben" } });
    expect(distinctKeys()).toBe(2);
  });

  it("takes the same input, much later, as a new intent", async () => {
    const { run } = await loseReply();
    jest.spyOn(Date, "now").mockReturnValue(Date.now() + 3 * MINUTE);
    await run();
    expect(distinctKeys()).toBe(2);
  });
});

describe("a refusal", () => {
  it.each([
    [
      "en",
      refuse("too_many_attempts", { retryAfterSeconds: 30 }),
      "Too many failed attempts. Try again in 30 s.",
    ],
    [
      "en",
      refuse("too_many_attempts", { limit: 5 }),
      "Too many failed attempts. Wait a little and try again.",
    ],
    ["de", refuse("wrong_password"), "Das aktuelle Passwort ist falsch."],
    [
      "de",
      answer({ error: { code: "from_a_newer_server", message: "Closed today" } }, 409),
      "Closed today",
    ],
  ])("is worded in %s, with no Retry (%#)", async (language, reply, message) => {
    await i18n.changeLanguage(language);
    const { result, run } = renderAction();
    app.server.reply = reply;
    await run();
    expect(result.current).toMatchObject({ message, retry: undefined });
    expect(toastSlot.get()).toBeUndefined();
  });

  it("is a toast unless the screen shows it", async () => {
    app.server.reply = refuse("wrong_password");
    await renderAction(false).run();
    expect(toastSlot.get()).toMatchObject({ tone: "bad", text: "The current password is wrong." });
  });
});
