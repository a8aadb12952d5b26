import { accountCalls, checkInCalls, settingsCalls } from "@library-patron/contract";
import { expect, test } from "vitest";
import { Client } from "../server/src/testing/client";
import { button, card, DESK, field, inspect, openApp, see, startLibrary } from "./support";
import { startDesk } from "./support/desk";

test("a new library's first staff member is led through its set-up", async () => {
  const library = await startLibrary({ settings: { latitude: null, longitude: null } });
  const { staff } = library;
  const geolocation = { latitude: -33.88, longitude: 151.19, accuracy: 12 };
  const page = await openApp(library, { as: staff, path: "/staff", geolocation });
  await see(page, "Set up your library (0 of 4)");
  await inspect(page, "desk-setup");

  await button(page, "Set the position").click();
  await field(page, "Latitude").fill("10");
  await field(page, "Time zone").fill("Sydney");
  await button(page, "Save").click();
  await see(page, "Enter a zone like Europe/Berlin");
  await field(page, "Time zone").fill("Australia/Sydney");
  await button(page, "Save").click();
  await see(page, "Give both coordinates, or neither");
  await button(page, "Use my position").click();
  await see(page, "accurate to about 12 m");
  await field(page, "Loan period in days").fill("28");
  await page.setViewportSize(DESK);
  await inspect(page, "desk-settings");

  await staff.call(settingsCalls.change, { body: { maxLoans: 7 } });
  await button(page, "Save").click();
  await see(page, "Set up your library (2 of 4)");
  expect(await staff.call(settingsCalls.read)).toMatchObject({
    latitude: -33.88,
    longitude: 151.19,
    timeZone: "Australia/Sydney",
    loanDays: 28,
    maxLoans: 7,
  });

  await button(page, "Add contact details").click();
  await field(page, /^Phone/).fill("02 5550 1234");
  await button(page, "Save").click();
  await see(page, "Set up your library (3 of 4)");

  await button(page, "Import the catalogue").click();
  await see(page, "The catalogue is still empty.");
  await inspect(page, "desk-import");
});

test("a library that is on UTC can tick off the time zone", async () => {
  const library = await startLibrary();
  const page = await openApp(library, { as: library.staff, path: "/staff" });
  await button(page, "Choose the time zone").click();
  await button(page, "Stay on UTC").click();
  await button(page, "Save").click();
  await see(page, "Set up your library (2 of 4)");
});

test("staff find a patron, and verify, suspend and promote them", async () => {
  const { library, staff, ana } = await startDesk();
  await ana.call(accountCalls.change, { body: { cardNumber: "4711" } });
  const page = await openApp(library, { as: staff, path: "/desk/patrons" });
  const search = page.getByRole("searchbox");
  await see(page, "Sam Okafor");
  await search.fill("4711");
  await see(page, "No patron matches");
  await search.fill("lindq");
  await see(page, "Ana Lindqvist");
  await inspect(page, "desk-patrons");
  await button(page, "Ana Lindqvist").click();

  for (const name of ["Verified", "Borrowing suspended"]) {
    await page.getByRole("switch", { name }).click();
    await page.getByRole("switch", { name, checked: true }).waitFor();
  }
  await page.getByRole("switch", { name: "Library staff" }).click();
  await button(page.getByRole("dialog"), "Grant").click();
  await see(card(page, "Ana Lindqvist"), "Library staff");
  expect(await ana.call(accountCalls.read)).toMatchObject({
    role: "staff",
    suspended: true,
    cardVerified: true,
  });

  await button(page, "Back").click();
  await search.fill("4711");
  await search.press("Enter");
  await see(page, "This patron's borrowing is suspended.");
});

test("a machine token is shown once, works, and stops when revoked", async () => {
  const { library, staff } = await startDesk();
  const page = await openApp(library, { as: staff, path: "/desk/tokens" });
  await button(page, "New token").click();
  await field(page, "Name").fill("North door");
  await inspect(page, "desk-token-form");
  await button(page, "Issue token").click();
  const drop = new Client(library.transport, await page.getByTestId("secret").innerText());
  await inspect(page, "desk-token");
  await button(page, "Done").click();
  await inspect(page, "desk-tokens");

  const input = { body: { barcode: "B1" } };
  expect((await drop.call(checkInCalls.checkIn, input)).outcome).toBe("reshelve");
  await button(card(page, "North door"), "Revoke").click();
  await button(page.getByRole("dialog"), "Revoke").click();
  await see(page, "No machine has a token");
  expect(await drop.refusal(checkInCalls.checkIn, input)).toBe("unauthenticated");
});

test("the desk fits a phone in German", async () => {
  const { library, staff, ana, ben } = await startDesk({ timeZone: "Europe/Berlin" });
  await ben.reserve((await ana.borrow("B1")).itemId);
  await ben.borrow("B2");
  const page = await openApp(library, { as: staff, path: "/staff", language: "de" });
  await field(page, "Zurücknehmen").fill("B1");
  await button(page, "Zurücknehmen").click();
  await see(page, "Liegt bereit bis");
  await inspect(page, "desk-german");
  await field(page, "Zurücknehmen").fill(ben.user.email);
  await button(page, "Zurücknehmen").click();
  await see(card(page, "Dune"), "Abholcode");
  await inspect(page, "desk-patron-german");
});
