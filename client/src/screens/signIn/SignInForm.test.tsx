import { fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { Provider } from "react-redux";
import { preferencesChanged } from "../../store/preferences";
import { signedOut } from "../../store/session";
import { launchSignedIn, type Launched } from "../../testing/launch";
import { answer, hangUp, refuse } from "../../testing/scriptedServer";
import { SignInForm } from "./SignInForm";

jest.mock("../../components/icons/Icon", () => ({ Icon: () => null }));

const PATIENTLY = { timeout: 30_000 };

let app: Launched;
const type = (label: string, text: string) =>
  fireEvent.changeText(screen.getByLabelText(label), text);
const press = (name: string, role = "button") => fireEvent.press(screen.getByRole(role, { name }));
const shown = async (text: string | RegExp) =>
  expect(await screen.findByText(text, {}, PATIENTLY)).toBeOnTheScreen();

beforeEach(async () => {
  app = await launchSignedIn();
  app.store.dispatch(signedOut());
  app.store.dispatch(preferencesChanged({ apiUrl: undefined }));
  render(
    <Provider store={app.store}>
      <SignInForm />
    </Provider>,
  );
  type("Library address", app.server.apiUrl.replace("/api", ""));
  type("E-mail", " Ada@Example.org ");
  type("Password", "short");
});
afterEach(() => app.end());

describe("on a phone whose build names no server", () => {
  it("signs in at the typed address", async () => {
    app.server.reply = answer({ token: "new-token", user: { id: "ada" } });
    press("Sign in");
    await waitFor(
      () => expect(app.store.getState().session.credentials?.token).toBe("new-token"),
      PATIENTLY,
    );
    expect(app.server.requests.map(({ url }) => url)).toEqual(["/api/auth/login"]);
  });

  it.each([
    [refuse("wrong_credentials"), /password is wrong/],
    [hangUp, /can't be reached/],
  ])("says why it could not, and keeps what was typed (%#)", async (reply, text) => {
    app.server.reply = reply;
    press("Sign in");
    await shown(text);
    expect(screen.getByLabelText("Password")).toHaveDisplayValue("short");
  });

  it("checks a new password by the contract before it calls", async () => {
    press("Register", "tab");
    press("Create account");
    await shown("Use at least 8 characters");
    expect(app.server.requests).toEqual([]);
  });
});
