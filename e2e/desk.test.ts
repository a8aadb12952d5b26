import { checkInCalls, DAY, HOUR, loanCalls } from "@library-patron/contract";
import { expect, test } from "vitest";
import { button, card, DESK, field, gone, inspect, openApp, see, START, tab } from "./support";
import { cameraShowing } from "./support/camera";
import { hasFocus, scan, scanResults, startDesk } from "./support/desk";

const OPEN_FOR_BUSINESS = { timeZone: "Europe/Berlin", libraryPhone: "030 1234" };

test("a burst of scans is checked in without loss, and each says where it goes", async () => {
  const { library, staff, ana, ben } = await startDesk(OPEN_FOR_BUSINESS);
  const dune = await ana.borrow("B1");
  for (const barcode of ["B2", "B3", "B4"]) await ana.borrow(barcode);
  await ben.reserve(dune.itemId);
  const page = await openApp(library, { as: staff, viewport: DESK });
  await tab(page, "Staff").click();
  await hasFocus(page, "Check in");
  await inspect(page, "desk-ready");

  // No reply comes until everything has been scanned.
  let release = () => {};
  const scanned = new Promise<void>((resolve) => (release = resolve));
  await page.route("**/api/check-ins", (route) => scanned.then(() => route.continue()));
  await scan(page, "B2", "nonsense", "B3", "B5", "B1");
  release();

  await see(scanResults(page).first(), "Hold shelf");
  const [hold] = await ben.reservations();
  expect(await scanResults(page).allInnerTexts()).toEqual([
    expect.stringMatching(new RegExp(`Hold shelf.*Dune.*${hold!.pickupCode}`, "s")),
    expect.stringMatching(/Reshelve.*Ulysses.*Was not on loan/s),
    expect.stringMatching(/Reshelve.*Middlemarch.*823 MID/s),
    expect.stringMatching(/Refused.*nonsense.*No copy or patron/s),
    expect.stringMatching(/Reshelve.*Emma/s),
  ]);
  expect((await ana.loans()).map(({ title }) => title)).toEqual(["Solaris"]);
  await inspect(page, "desk");

  await page.route("**/api/check-ins", (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await scan(page, "B4");
  await see(scanResults(page).first(), "No reply");
  await button(scanResults(page), "Retry").click();
  await see(scanResults(page).first(), "Solaris");
  expect(await scanResults(page).first().innerText()).not.toContain("Was not on loan");
});

test("a phone's camera checks a copy in, and reads a patron's card", async () => {
  const { library, staff, ana } = await startDesk(OPEN_FOR_BUSINESS);
  await ana.borrow("B1");
  for (const [barcode, shown] of [
    ["B1", "823 DUN"],
    [ana.user.cardBarcode, "Loans (0 of 20)"],
  ] as const) {
    const camera = await cameraShowing("code128", barcode);
    const page = await openApp(library, { as: staff, path: "/staff", ...camera });
    await button(page, "Scan with the camera").click();
    await see(page, shown);
    await inspect(page, `desk-camera-${shown.slice(0, 3)}`);
    await page.close();
  }
});

test("staff lend, override and renew with a keyboard and scanner alone", async () => {
  const { library, staff, ana, ben } = await startDesk({ maxLoans: 2, maxRenewals: 0 });
  const page = await openApp(library, { as: staff, viewport: DESK, path: "/staff" });
  await hasFocus(page, "Check in");
  await scan(page, ana.user.cardBarcode);
  await hasFocus(page, "Lend");
  await scan(page, "B1", "B2", "B3");
  await see(scanResults(page).first(), "This patron has reached the loan limit.");
  await see(page, "Loans (2 of 2)");
  await inspect(page, "desk-patron");

  await button(page, "Override").press("Enter");
  await hasFocus(page, "Reason");
  await page.keyboard.press("Enter");
  await see(page, "This is required");
  await inspect(page, "desk-override");
  await page.keyboard.type("Thesis week\n");
  await see(page, "Loans (3 of 2)");

  await button(card(page, "Dune"), "Renew").press("Enter");
  await see(card(page, "Dune"), "Renewal limit reached");
  await button(page, "Override").press("Enter");
  await hasFocus(page, "Reason");
  await page.keyboard.type("Field trip\n");
  await see(page, "Dune is now due");
  expect((await ana.loans()).find(({ title }) => title === "Dune")?.renewCount).toBe(1);

  // A scan with the focus on a button goes to the field, and does not press the button.
  await page.getByRole("switch", { name: "Borrowing suspended" }).focus();
  await scan(page, ben.user.cardBarcode);
  await see(page, "ben@example.org");
  await hasFocus(page, "Lend");
  await scan(page, "B4");
  await see(page, "Loans (1 of 2)");
  expect((await ben.loans()).map(({ title }) => title)).toEqual(["Solaris"]);

  await page.keyboard.press("Escape");
  await hasFocus(page, "Check in");
  await button(page, "Staff activity").press("Enter");
  await see(card(page, "Lent"), "Thesis week");
  await see(card(page, "Renewed"), "Field trip");
  await see(card(page, "Renewed"), "Sam Okafor");
  expect(await card(page, "Borrowing suspended").count()).toBe(0);
  await inspect(page, "desk-activity");
});

test("a copy scanned right behind the next card is not lent to the previous patron", async () => {
  const { library, staff, ana, ben } = await startDesk();
  const page = await openApp(library, { as: staff, path: `/desk/patrons/${ana.id}` });
  await hasFocus(page, "Lend");
  let release = () => {};
  const scanned = new Promise<void>((resolve) => (release = resolve));
  await page.route("**/api/patrons/*/loans", (route) => scanned.then(() => route.continue()));
  await scan(page, ben.user.cardBarcode, "B1");
  release();
  await see(page, "Scan again: B1");
  await see(page, "ben@example.org");
  expect([await ana.loans(), await ben.loans()]).toEqual([[], []]);
});

test("pending returns, overdue loans and lost copies are worked from their lists", async () => {
  const { library, staff, ana, ben } = await startDesk();
  await ana.call(loanCalls.requestReturn, { params: await ana.borrow("B1") });
  await ben.borrow("B2");
  await library.advance(22 * DAY);
  const page = await openApp(library, { as: staff, viewport: DESK, path: "/staff" });

  await button(page, /Overdue loans\s*2/).click();
  await see(card(page, "Emma"), "Ben Adeyemi");
  await inspect(page, "desk-overdue");
  await button(card(page, "Emma"), "Lost").click();
  await button(page.getByRole("dialog"), "Write off").click();
  await see(page, "Written off: Emma");
  await button(page, "Back").click();

  await button(page, /Pending returns\s*1/).click();
  await button(card(page, "Dune"), "Check in").click();
  await see(page, "Reshelve · Dune");
  await see(page, "No pending returns");
  await inspect(page, "desk-returns-empty");
  await button(page, "Back").click();

  await button(page, "Look up a copy").click();
  await hasFocus(page, "Look up");
  await scan(page, "B2");
  await see(card(page, "Emma"), "Missing");
  await button(page, "Mark found").click();
  await see(card(page, "Emma"), "Available");
  await see(card(page, "Written off as lost"), "Ben Adeyemi");
  await inspect(page, "desk-copy");
  await button(page, "Mark missing").click();
  await see(card(page, "Emma"), "Missing");
});

test("a drop point's returns become tasks, and a pickup can be extended", async () => {
  const { library, staff, ana, ben } = await startDesk();
  await ben.reserve((await ana.borrow("B1")).itemId);
  await ana.borrow("B2");
  await ana.borrow("B3");
  const drop = await library.machine("drop_point");
  const beforeTheLoan = new Date(Date.parse(START) - HOUR).toISOString();
  for (const body of [
    { barcode: "B1" },
    { barcode: "B2" },
    { barcode: "B3", returnedAt: beforeTheLoan },
  ])
    await drop.call(checkInCalls.checkIn, { body });
  const [hold] = await ben.reservations();
  const page = await openApp(library, { as: staff, viewport: DESK, path: "/staff" });

  for (const [list, title, instruction] of [
    ["Hold-shelf tasks", "Dune", `To the hold shelf as ${hold!.pickupCode}`],
    ["To reshelve", "Emma", "Reshelve"],
    ["Drop-point problems", "Middlemarch", "Reported as returned Mon 7 Jan, 09:00"],
  ] as const) {
    await button(page, list).click();
    await see(card(page, title), instruction);
    await inspect(page, `desk-tasks-${title}`);
    await button(card(page, title), "Done").click();
    await see(page, "Nothing to do");
    await button(page, "Back").click();
  }

  await button(page, "Hold shelf").click();
  await see(card(page, "Dune"), `Pickup code ${hold!.pickupCode}`);
  await inspect(page, "desk-holds");
  await button(page, "Extend").click();
  await field(page, "Extra days").fill("2");
  await page.keyboard.press("Enter");
  await see(card(page, "Dune"), "Held until Sat 12 Jan, 10:00");
  await gone(page, "Extra days");
});
