import { DAY, loanCalls, settingsCalls } from "@library-patron/contract";
import type { Page, Route } from "playwright-core";
import { expect, test } from "vitest";
import { button, card, gone, inspect, openApp, see, startLibrary, tab } from "./support";
import { settle } from "./support/settling";
import { seeAlert, SHELF, withoutApi } from "./support/shelf";

const renewButton = (page: Page, title: string) => button(card(page, title), /^Renew$/);

/** A patron who borrowed these on Monday 7 January, so that they are due on the 28th. */
async function patronWith(...barcodes: string[]) {
  const library = await startLibrary({ catalogue: SHELF });
  const patron = await library.patron();
  const loans = [];
  for (const barcode of barcodes) loans.push(await patron.borrow(barcode));
  return { library, patron, loans };
}

/** Lets the server carry out the next matching call, and loses its reply. */
const dropReply = (page: Page, url: string) =>
  page.route(
    url,
    async (route) => {
      await route.fetch();
      await route.abort("connectionreset");
    },
    { times: 1 },
  );

test("a patron with no records sees an empty message on each tab", async () => {
  const { library, patron } = await patronWith();
  const page = await openApp(library, { as: patron });
  await see(page, "Nothing on loan");
  await inspect(page, "home-empty");
  await tab(page, "My Loans").click();
  await see(page, "No loans yet — search the catalogue");
  await tab(page, "Reservations").click();
  await see(page, "No reservations");
  await inspect(page, "reservations-empty");
  await tab(page, "History").click();
  await see(page, "Nothing returned yet");
  await tab(page, /^Loans$/).click();
  await button(page, "Search the catalogue").click();
  await see(page, "What are you looking for?");
});

test("renewing gives 21 days from now, asks when it gains little, and stops at the limit", async () => {
  const { library, patron } = await patronWith("D1");
  await library.advance(19 * DAY);
  const page = await openApp(library, { as: patron });
  await see(card(page, "Dune"), "Due in 2 days");
  await see(card(page, "Dune"), /Renews to Sat,? 16 Feb/);

  await renewButton(page, "Dune").click();
  await see(page, "Nothing due soon");
  await gone(page, "Due in 2 days");
  const renewedOnce = { renewCount: 1, dueAt: "2030-02-16T10:00:00.000Z" };
  expect(await patron.loans()).toMatchObject([renewedOnce]);

  await tab(page, "My Loans").click();
  await renewButton(page, "Dune").click();
  await see(page.getByRole("dialog"), "would gain less than a day");
  await inspect(page, "renew-question");
  await button(page, "Not now").click();
  expect(await patron.loans()).toMatchObject([renewedOnce]);

  for (const left of ["1 renewal left", "No renewals left"]) {
    await renewButton(page, "Dune").click();
    await button(page, "Renew anyway").click();
    await see(card(page, "Dune"), left);
  }
  await library.advance(5 * DAY);
  await renewButton(page, "Dune").click();
  await seeAlert(page, "Renewal limit reached");
  expect(await patron.loans()).toMatchObject([{ ...renewedOnce, renewCount: 3 }]);
});

test("a renewal whose reply is lost, and which is retried, counts once", async () => {
  const { library, patron } = await patronWith("D1");
  await library.advance(19 * DAY);
  const page = await openApp(library, { as: patron });
  await dropReply(page, "**/renew");
  await renewButton(page, "Dune").click();
  await seeAlert(page, "could not confirm");
  // The reload takes the loan's card off Home, and Retry must outlive it.
  await see(page, "Nothing due soon");
  await button(page, "Retry").click();
  await see(page, /Renewed until Sat,? 16 Feb/);
  expect(await patron.loans()).toMatchObject([{ renewCount: 1 }]);
});

test("Renew all ticks what is due within a week, and reports on each loan", async () => {
  const { library, patron } = await patronWith("D1", "E1", "M1");
  await (await library.patron()).reserve("2");
  await library.advance(19 * DAY);
  await patron.borrow("B1");
  const middlemarch = (await patron.loans()).find(({ title }) => title === "Middlemarch");
  const page = await openApp(library, { as: patron, path: "/loans" });
  await see(card(page, "Emma"), "someone is waiting");
  await inspect(page, "loans");

  await button(page, "Renew all").click();
  expect(await page.getByRole("checkbox", { name: "Beloved" }).isChecked()).toBe(false);
  await inspect(page, "renew-all");
  await dropReply(page, `**/loans/${middlemarch?.id}/renew`);
  await button(page, "Renew 3 loans").click();
  await see(page, "1 of 3 renewed");
  await see(card(page, "Dune"), /Due Sat,? 16 Feb/);
  await see(card(page, "Emma"), "Someone is waiting for this title.");
  await see(card(page, "Middlemarch"), "Not confirmed");
  await inspect(page, "renew-results");

  await button(card(page, "Middlemarch"), "Retry").click();
  await see(page, "2 of 3 renewed");
  const counts = (await patron.loans()).map(({ title, renewCount }) => [title, renewCount]);
  expect(Object.fromEntries(counts)).toEqual({ Dune: 1, Emma: 0, Middlemarch: 1, Beloved: 0 });
});

test("in airplane mode the saved loans show their latest state, and no action can be taken", async () => {
  const { library, patron } = await patronWith("D1", "E1");
  await (await library.patron()).borrow("M1");
  await patron.reserve("3");
  await library.advance(19 * DAY);
  const page = await openApp(library, { as: patron, path: "/loans?tab=reservations" });
  await see(page, "Number 1 in the queue");

  // Home's reloads never arrive, so the saved copy can only know of these from their own replies.
  await page.route("**/api/home", () => undefined);
  await button(page, "Cancel reservation").click();
  await button(page.getByRole("dialog"), "Cancel reservation").click();
  await see(page, "No reservations");
  await tab(page, /^Loans$/).click();
  await renewButton(page, "Dune").click();
  await see(card(page, "Dune"), "2 renewals left");

  await withoutApi(page);
  await page.reload();
  await see(page, "Offline");
  await see(card(page, "Dune"), /Due Sat,? 16 Feb/);
  await see(card(page, "Emma"), "Due in 2 days");
  const disabled = await Promise.all(
    (await button(page, /^(Renew|Renew all|Return)$/).all()).map((each) => each.isDisabled()),
  );
  expect(disabled).toEqual([true, true, true, true, true]);
  await inspect(page, "loans-offline");
  await tab(page, "Reservations").click();
  await see(page, "No reservations");
  await tab(page, /^Loans$/).click();
  await button(card(page, "Emma"), "Emma").click();
  await see(page, "Times renewed");

  await page.unrouteAll({ behavior: "ignoreErrors" });
  await gone(page, "Offline");
  await button(page, /^Renew$/).click();
  await see(page, "Renewed until");
});

test("Home takes at most two round trips, and shows saved loans before any reply", async () => {
  const { library, patron } = await patronWith("D1");
  await library.advance(20 * DAY);
  const page = await openApp(library, { as: patron });
  await see(card(page, "Dune"), "Due tomorrow");
  await settle(page);
  const calls = await page.evaluate(() =>
    performance.getEntriesByType("resource").map(({ name }) => new URL(name).pathname),
  );
  expect(calls).toContain("/api/home");
  expect(calls.filter((path) => path.startsWith("/api/")).length).toBeLessThanOrEqual(2);

  await page.route("**/api/**", () => undefined);
  await page.reload();
  await see(card(page, "Dune"), "Due tomorrow");
});

test("an item page that is open follows a renewal and a cancellation made above it", async () => {
  const { library, patron } = await patronWith("D1");
  await (await library.patron()).borrow("E1");
  await library.advance(10 * DAY);
  const page = await openApp(library, { as: patron, path: "/items/1" });
  await see(page, /Next due back Mon,? 28 Jan/);
  await button(page, "You have this on loan").click();
  await button(page, /^Renew$/).click();
  await see(page, "2 renewals left");
  await button(page, /^Back$/).click();
  await see(page, /Next due back Thu,? 7 Feb/);
  await gone(page, /28 Jan/);

  await page.goto("/items/2");
  await button(page, /^Reserve$/).click();
  await see(page, "1 person is waiting");
  await inspect(page, "item-reserved");
  await button(page, "Your reservation").click();
  await see(page, "Your place in the queue");
  await inspect(page, "reservation-waiting");
  await button(page, "Cancel reservation").click();
  await button(page.getByRole("dialog"), "Cancel reservation").click();
  await see(page, /^Cancelled$/);
  await button(page, /^Back$/).click();
  await see(page, "Nobody is waiting");
  await button(page, /^Reserve$/).waitFor();
});

test("Home leads with what is overdue, ready and due soon, in German too", async () => {
  const { library, patron, loans } = await patronWith("D1");
  await library.staff.call(settingsCalls.change, {
    body: { pickupPlace: "Ground floor, by the lifts" },
  });
  await library.advance(4 * DAY);
  await patron.borrow("E1");
  await (await library.patron()).borrow("M1");
  await patron.reserve("3");
  await library.advance(19 * DAY);
  await library.staff.checkIn("M1");
  const page = await openApp(library, { as: patron });
  await see(card(page, "Dune"), "2 days overdue");
  await see(card(page, "Emma"), "Due in 2 days");
  await see(card(page, "Middlemarch"), "Ground floor, by the lifts");
  await inspect(page, "home-busy");

  await button(card(page, "Dune"), "Dune").click();
  await see(page, "Times renewed");
  await inspect(page, "loan");

  await patron.call(loanCalls.requestReturn, { params: { id: loans[0]?.id ?? "" } });
  const german = await openApp(library, { as: patron, language: "de" });
  await see(card(german, "Dune"), "Rückgabe angekündigt");
  await inspect(german, "home-german");
});

test("history goes on to its next page when its end was reached during a reload", async () => {
  const catalogue = Array.from({ length: 55 }, (_, i) => ({
    title: `Tome ${i}.`,
    barcode: `T${i}`,
  }));
  const library = await startLibrary({ catalogue });
  const patron = await library.patron();
  for (const { barcode } of catalogue) {
    await patron.borrow(barcode);
    await library.staff.checkIn(barcode);
    await library.advance(1000);
  }
  const page = await openApp(library, { as: patron, path: "/loans?tab=history" });
  await button(page, "Tome 54.").click();

  const reload = new Promise<Route>(
    (hold) => void page.route("**/loans/history*", hold, { times: 1 }),
  );
  await see(page, "Times renewed");
  await button(page, /^Back$/).click();
  const held = await reload;
  const scrollTo = (title: string) =>
    expect
      .poll(async () => {
        await page.mouse.move(200, 400);
        await page.mouse.wheel(0, 2000);
        return card(page, title).isVisible();
      })
      .toBe(true);
  await scrollTo("Tome 5.");
  await held.continue();
  await scrollTo("Tome 0.");
});
