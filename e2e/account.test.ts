import { accountCalls, DAY } from "@library-patron/contract";
import { expect, test } from "vitest";
import { button, card, field, gone, inspect, openApp, see, startLibrary, tab } from "./support";
import { startDesk } from "./support/desk";

test("a newcomer registers, completes and edits a profile, and signs out and in", async () => {
  const library = await startLibrary();
  const page = await openApp(library);
  await tab(page, "Register").click();
  await field(page, "E-mail").fill(" Noor@Example.org ");
  await field(page, "Password").fill("short");
  await button(page, "Create account").click();
  await see(page, "Use at least 8 characters");
  await inspect(page, "account-register");
  await field(page, "Password").fill(library.password);
  await button(page, "Create account").click();

  await field(page, "Name").fill("Noor Haddad");
  await page.getByRole("radio", { name: "Community member" }).click();
  await inspect(page, "account-welcome");
  await button(page, "Save and continue").click();
  await tab(page, "More").click();
  await see(card(page, "Noor Haddad"), "noor@example.org");
  expect(await tab(page, "Staff").count()).toBe(0);
  await inspect(page, "account-more");

  await button(page, "Noor Haddad").click();
  await inspect(page, "account-profile");
  await button(page, "Edit profile").click();
  await field(page, "Name").fill("Noor Haddad-Berg");
  await inspect(page, "account-edit");
  await button(page, "Back").click();
  await button(page.getByRole("dialog"), "Keep editing").click();
  await button(page, "Save").click();
  await see(page, "Noor Haddad-Berg");

  await button(page, "Sign out").click();
  await field(page, "E-mail").fill("noor@example.org");
  await field(page, "Password").fill("not the password");
  await button(page, "Sign in").click();
  await see(page, "The e-mail address or the password is wrong.");
  await inspect(page, "account-sign-in");
  await field(page, "Password").fill(library.password);
  await page.keyboard.press("Enter");
  await tab(page, "More").click();
  await button(page, "Noor Haddad-Berg").click();
  await page.getByRole("radio", { name: "Deutsch" }).click();
  await see(page, "Profil bearbeiten");
});

test("a reset code from the desk sets a password, and changing it ends other sessions", async () => {
  const { library, staff, ana } = await startDesk();
  const desk = await openApp(library, { as: staff, path: `/desk/patrons/${ana.id}` });
  await button(desk, "Give a password-reset code").click();
  const code = await desk.getByTestId("secret").innerText();
  await inspect(desk, "desk-reset-code");

  const page = await openApp(library);
  await button(page, "Forgot your password?").click();
  await field(page, "E-mail").fill(ana.user.email);
  await field(page, "Reset code").fill(code);
  await field(page, "New password").fill("second password");
  await inspect(page, "account-reset");
  await button(page, "Save and sign in").click();
  await tab(page, "More").click();

  const other = await library.signIn({ email: ana.user.email, password: "second password" });
  await button(page, "Ana Lindqvist").click();
  await button(page, "Change password").click();
  await field(page, "Current password").fill(library.password);
  await field(page, "New password").fill("third password");
  await page.keyboard.press("Enter");
  await see(page, "The current password is wrong.");
  await inspect(page, "account-password");
  await field(page, "Current password").fill("second password");
  await button(page, "Change password").click();
  await see(page, "Password changed");
  expect(await other.refusal(accountCalls.read)).toBe("unauthenticated");
  await page.waitForURL("**/profile");
  await page.reload();
  await see(page, "Ana Lindqvist");
});

test("an account is deleted only once its loans are back", async () => {
  const { library, staff, ana } = await startDesk();
  await ana.borrow("B1");
  const page = await openApp(library, { as: ana, path: "/profile" });
  const remove = async () => {
    await button(page, "Delete account").click();
    await button(page.getByRole("dialog"), "Delete").click();
  };
  await remove();
  await see(page, "Return every item before deleting your account.");
  await button(page, "Dismiss").click();
  await staff.checkIn("B1");
  await remove();
  await see(page, "Your account has been deleted");
  await field(page, "E-mail").waitFor();
  await gone(page, "Your session has ended");
  expect(await ana.refusal(accountCalls.read)).toBe("unauthenticated");
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(ana.user.email);
});

test("notices arrive with a badge, unless their kind is switched off", async () => {
  const { library, staff, ana, ben } = await startDesk();
  await ana.reserve((await ben.borrow("B1")).itemId);
  await ana.borrow("B2");
  await ana.borrow("B3");
  const page = await openApp(library, { as: ana, path: "/profile/notices" });
  const name = "Return confirmed";
  await page.getByRole("switch", { name }).click();
  await page.getByRole("switch", { name, checked: false }).waitFor();
  await inspect(page, "account-notice-settings");

  await library.advance(19 * DAY);
  await staff.checkIn("B1");
  await staff.checkIn("B2");
  await page.goto("/more");
  await button(page, /Notices\s*2/).click();
  await see(card(page, "Ready to collect"), "Dune");
  await see(card(page, "Due soon"), "Middlemarch");
  expect(await card(page, name).count()).toBe(0);
  await inspect(page, "account-notices");
  await button(page, "Mark all as read").click();
  await gone(page, /^New$/);
});

test("the library card shows with the server out of reach", async () => {
  const library = await startLibrary({ settings: { libraryName: "Northfield Library" } });
  const patron = await library.patron({ name: "Ana Lindqvist" });
  const page = await openApp(library, { as: patron, path: "/licences" });
  await see(page, "open-source libraries");
  await inspect(page, "account-licences");
  await page.route("**/api/**", (route) => route.abort());
  await page.goto("/card");
  await see(page, "Offline");
  await page.getByRole("img", { name: `Barcode ${patron.user.cardBarcode}` }).waitFor();
  await inspect(page, "account-card");
});

test("text follows the browser's font size, and margins do not", async () => {
  const library = await startLibrary();
  const page = await openApp(library, { as: await library.patron(), path: "/card", textScale: 2 });
  const name = page.getByText("Student", { exact: true });
  expect(await name.evaluate((text) => getComputedStyle(text).fontSize)).toBe("32px");
  expect((await name.boundingBox())?.x).toBe(32);
});
