import { DAY, settingsCalls } from "@library-patron/contract";
import { expect, test } from "vitest";
import {
  button,
  card,
  field,
  gone,
  IN_LIBRARY,
  inspect,
  openApp,
  see,
  startLibrary,
} from "./support";
import { cameraShowing } from "./support/camera";
import { seeAlert, SHELF, typeBarcode } from "./support/shelf";

test("one tap and a scan borrow a book, once, however long it stays in view", async () => {
  const library = await startLibrary({ catalogue: [{ title: "Dune", barcode: "31234000567890" }] });
  const patron = await library.patron();
  const camera = await cameraShowing("rationalizedCodabar", "A31234000567890B");
  const page = await openApp(library, { as: patron, geolocation: IN_LIBRARY, ...camera });
  await button(page, "Scan to borrow").click();
  await see(page.getByRole("dialog"), /Mon,? 28 Jan/);
  expect(await patron.loans()).toMatchObject([{ copyBarcode: "31234000567890" }]);
  await button(page, "Done").click();
  await see(page, "Nothing due soon");
  expect(await page.locator("video").count()).toBe(0);
});

test("a typed barcode works without a camera, and each refusal says what to do", async () => {
  const library = await startLibrary({ catalogue: SHELF, settings: { maxLoans: 2 } });
  const patron = await library.patron();
  await (await library.patron()).borrow("M1");
  const page = await openApp(library, { as: patron, path: "/items/1", geolocation: IN_LIBRARY });
  await see(page, "1 copy available");
  await inspect(page, "item");
  await button(page, /^Borrow$/).click();
  await see(page, "You are in the library");
  await see(page, "No camera");

  await typeBarcode(page, "9780441172719");
  await seeAlert(page, "That is the ISBN");
  await inspect(page, "borrow-refused");
  await typeBarcode(page, "nothing");
  await seeAlert(page, "No copy has that barcode");

  await typeBarcode(page, " e1 ");
  await see(page.getByRole("dialog"), "This label belongs to “Emma”");
  expect(await patron.loans()).toEqual([]);
  await button(page, "Borrow it").click();
  await button(page, "Scan another").click();

  await typeBarcode(page, "E1");
  await seeAlert(page, /You already have this copy. It is due Mon,? 28 Jan/);
  await typeBarcode(page, "M1");
  await seeAlert(page, "This copy is on loan");
  await typeBarcode(page, "D1");
  await button(page, "Scan another").click();
  await see(page, "Loan limit reached: 2 at a time");

  await library.advance(22 * DAY);
  await typeBarcode(page, "B1");
  await seeAlert(page, /overdue first: (Emma, Dune|Dune, Emma)/);
});

test("a rough position changes the advice but not the verdict, and each try takes a fresh one", async () => {
  const library = await startLibrary({ catalogue: SHELF });
  const patron = await library.patron();
  const rough = { ...IN_LIBRARY, latitude: IN_LIBRARY.latitude + 0.002, accuracy: 400 };
  const page = await openApp(library, { as: patron, path: "/borrow", geolocation: rough });
  await see(page, "only known to within 400 m");
  await typeBarcode(page, "D1");
  await seeAlert(page, "You need to be in the library");

  await page.context().setGeolocation(null);
  await button(page, /^Borrow$/).click();
  await see(page, "Your position could not be found");
  expect(await field(page, "Barcode").inputValue()).toBe("D1");

  await page.context().setGeolocation(IN_LIBRARY);
  await button(page, /^Borrow$/).click();
  await see(page.getByRole("dialog"), "Dune");

  await library.staff.call(settingsCalls.change, { body: { verifiedOnly: true } });
  await page.goto("/");
  await see(page, "Once staff have verified your account");
  await gone(page, "Scan to borrow");
});

test("a title in volumes is borrowed or reserved one volume at a time", async () => {
  const set = {
    record_id: "set",
    title: "In Search of Lost Time",
    authors: "Proust, Marcel",
    shelf_mark: "843 PRO",
  };
  const library = await startLibrary({
    catalogue: [
      { ...set, barcode: "P1", volume: "v. 1" },
      { ...set, barcode: "P2", volume: "v. 2" },
      { ...set, barcode: "P3", volume: "v. 3", loanable: false },
    ],
  });
  const patron = await library.patron();
  await (await library.patron()).borrow("P2");
  const page = await openApp(library, { as: patron, path: "/items/1", geolocation: IN_LIBRARY });
  const offered = () =>
    button(page, /^(Borrow|Reserve)$/)
      .allInnerTexts()
      .then((texts) => texts.map((text) => text.replace(/\W/g, "")));
  await expect.poll(offered).toEqual(["Borrow"]);
  await page.getByRole("tab", { name: "v. 3" }).click();
  await expect.poll(offered).toEqual([]);
  await page.getByRole("tab", { name: "v. 2" }).click();
  await expect.poll(offered).toEqual(["Reserve"]);
  await inspect(page, "item-volumes");
  await button(page, /^Reserve$/).click();
  await see(page, "Your reservation");
  expect(await patron.reservations()).toMatchObject([{ volume: "v. 2" }]);
  await page.goto("/loans?tab=reservations");
  await see(card(page, set.title), "v. 2");
});

test("a loan whose reply never comes times out, and Retry gives its receipt", async () => {
  const library = await startLibrary({ catalogue: SHELF });
  const patron = await library.patron();
  const page = await openApp(library, { as: patron, path: "/borrow", geolocation: IN_LIBRARY });
  await page.route("**/api/loans", (route) => route.fetch(), { times: 1 });
  await typeBarcode(page, "D1");
  await button(page.getByRole("alert"), "Retry").click({ timeout: 90_000 });
  await see(page.getByRole("dialog"), "Dune");
  expect(await patron.loans()).toHaveLength(1);
});
