import { resolve } from "node:path";
import { DAY } from "@library-patron/contract";
import type { Page } from "playwright-core";
import { expect, test } from "vitest";
import {
  button,
  card,
  field,
  IN_LIBRARY,
  inspect,
  openApp,
  see,
  startLibrary,
  tab,
} from "./support";
import { cameraShowing } from "./support/camera";
import { seeAlert } from "./support/shelf";

const KOHA_EXPORT = resolve(import.meta.dirname, "../../shared/catalogues/koha-952.mrc");
const TITLE = "17 fantásticos cuentos peruanos";
const BARCODE = "000023234";

async function openTitle(page: Page) {
  await tab(page, "Search").click();
  await field(page, "Search the catalogue").fill("fantasticos cuentos");
  await button(card(page, TITLE), TITLE).click();
}

test("a book from a Koha export is found, borrowed, renewed, returned, and collected by the next patron", async () => {
  const library = await startLibrary({ catalogue: KOHA_EXPORT });
  const camera = await cameraShowing("code39", BARCODE);

  const ada = await openApp(library, {
    ...camera,
    geolocation: { ...IN_LIBRARY, latitude: 52.51 },
  });
  await tab(ada, "Register").click();
  await field(ada, "E-mail").fill("ada@example.org");
  await field(ada, "Password").fill(library.password);
  await button(ada, "Create account").click();
  await field(ada, "Name").fill("Ada Quispe");
  await ada.getByRole("radio", { name: "Student" }).click();
  await button(ada, "Save and continue").click();

  await openTitle(ada);
  await see(ada, "1 copy available");
  await button(ada, /^Borrow$/).click();
  await see(ada, "about 1.1 km away");
  await seeAlert(ada, "You need to be in the library to borrow");
  await inspect(ada, "borrow-outside");
  await ada.context().setGeolocation(IN_LIBRARY);
  await button(ada, "Try again").click();
  await see(ada.getByRole("dialog"), /Mon,? 28 Jan/);
  await inspect(ada, "receipt");
  await button(ada, "Done").click();
  await see(ada, "You have this on loan");

  await library.advance(19 * DAY);
  await ada.goto("/");
  await button(card(ada, TITLE), /^Renew$/).click();
  await see(ada, /Renewed until Sat,? 16 Feb/);

  const next = await library.patron();
  const ben = await openApp(library, { as: next, ...camera });
  await openTitle(ben);
  await button(ben, /^Reserve$/).click();
  await see(ben, "You are number 1 in the queue");

  await tab(ada, "My Loans").click();
  await button(ada, /^Return$/).click();
  await button(ada, "Withdraw return").click();
  await button(ada, /^Return$/).click();
  await see(ada, "It stays on your account until it is scanned");
  expect(await next.reservations()).toMatchObject([{ status: "waiting" }]);

  const desk = await openApp(library, { as: library.staff, path: "/staff" });
  await field(desk, "Check in").fill(BARCODE);
  await desk.keyboard.press("Enter");
  await expect.poll(() => next.reservations()).toMatchObject([{ status: "ready" }]);
  const pickupCode = (await next.reservations())[0]?.pickupCode ?? "no code";
  await see(desk, pickupCode);

  await tab(ada, "History").click();
  await see(card(ada, TITLE), "Returned");
  await inspect(ada, "history");

  await ben.goto("/");
  await button(card(ben, TITLE), TITLE).click();
  await see(ben, pickupCode);
  await button(ben, "Borrow at the desk").waitFor();
  expect(await button(ben, /^Borrow$/).count()).toBe(0);
  await button(ben, "Borrow at the desk").click();
  await see(ben, "allow this app to use your location");
  expect(await field(ben, "Barcode").count()).toBe(0);
  await inspect(ben, "borrow-denied");

  await ben.context().grantPermissions(["geolocation"]);
  await ben.context().setGeolocation(IN_LIBRARY);
  await button(ben, /^Back$/).click();
  await button(ben, /^Borrow$/).waitFor();
  await inspect(ben, "reservation-ready");
  await button(ben, /^Borrow$/).click();
  await button(ben, "Done").click();
  await see(ben, "Collected");
  expect(await next.loans()).toMatchObject([{ copyBarcode: BARCODE }]);
});
