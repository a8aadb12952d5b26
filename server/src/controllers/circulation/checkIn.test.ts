import {
  checkInCalls,
  DAY,
  deskCalls,
  HOUR,
  itemCalls,
  loanCalls,
  toIso,
} from "@library-patron/contract";
import { expect, test } from "vitest";
import { libraryWithLoan } from "../../testing/situations";

test("a return request leaves the copy on loan, and can be repeated and withdrawn", async () => {
  const { ana, ben, loan, itemId, barcode, advance } = await libraryWithLoan();
  await ben.reserve(itemId);
  const { returnRequestedAt } = await ana.call(loanCalls.requestReturn, { params: loan });
  advance(30 * DAY);
  expect(await ana.call(loanCalls.requestReturn, { params: loan })).toMatchObject({
    status: "return_pending",
    overdue: true,
    returnRequestedAt,
  });
  expect(await ben.call(itemCalls.readCopy, { params: { barcode } })).toMatchObject({
    status: "on_loan",
  });
  expect(await ben.reservations()).toMatchObject([{ status: "waiting" }]);

  await ana.call(loanCalls.withdrawReturn, { params: loan });
  expect(await ana.call(loanCalls.withdrawReturn, { params: loan })).toMatchObject({
    status: "overdue",
  });
});

test("a second scan leaves a held copy with its patron and deadline", async () => {
  const { ben, staff, itemId, barcode, advance } = await libraryWithLoan();
  await ben.reserve(itemId);
  const first = await staff.checkIn(barcode);
  advance(DAY);
  expect(first).toMatchObject({ outcome: "hold_shelf", closedLoan: true });
  expect(await staff.checkIn(barcode)).toEqual({ ...first, closedLoan: false });
});

test("a late report dates the return in the past and the pickup window from now", async () => {
  const { ana, ben, machine, itemId, barcode, advance } = await libraryWithLoan();
  await ben.reserve(itemId);
  advance(5 * DAY);
  const body = { barcode, returnedAt: "2030-01-08T12:00:00+01:00" };
  await (await machine("drop_point")).call(checkInCalls.checkIn, { body });
  expect((await ana.call(loanCalls.history)).results).toMatchObject([
    { returnedAt: "2030-01-08T11:00:00.000Z" },
  ]);
  expect(await ben.reservations()).toMatchObject([{ readyUntil: "2030-01-15T10:00:00.000Z" }]);
});

test("a future date counts as now", async () => {
  const { ana, staff, barcode, clock } = await libraryWithLoan();
  await staff.call(checkInCalls.checkIn, { body: { barcode, returnedAt: "2031-01-01T00:00:00Z" } });
  expect((await ana.call(loanCalls.history)).results).toMatchObject([
    { returnedAt: toIso(clock.now()) },
  ]);
});

test("a return dated before the loan began closes nothing and goes to staff", async () => {
  const { ana, staff, machine, barcode, clock } = await libraryWithLoan();
  const body = { barcode, returnedAt: toIso(clock.now() - 1) };
  expect(await (await machine("drop_point")).call(checkInCalls.checkIn, { body })).toMatchObject({
    outcome: "needs_staff",
  });
  expect(await ana.loans()).toHaveLength(1);
  const tasks = await staff.call(deskCalls.tasks, { query: { list: "drop_point" } });
  expect(tasks.results).toMatchObject([
    { kind: "check_return", barcode, reportedAt: body.returnedAt },
  ]);
});

test("an event is acted on once, even after the copy has gone out again", async () => {
  const { ben, machine, title, barcode, advance } = await libraryWithLoan();
  const drop = await machine("drop_point");
  const report = (scanned: string) =>
    drop.call(checkInCalls.checkIn, { body: { barcode: scanned, eventId: "7" } });
  const first = await report(barcode);
  advance(HOUR);
  await ben.borrow(barcode);
  expect(await report(barcode)).toEqual(first);
  expect(await ben.loans()).toHaveLength(1);
  expect(await report((await title()).barcode)).toMatchObject({ outcome: "needs_staff" });
});

test("a check-in clears missing and out on loan elsewhere", async () => {
  const { staff, title } = await libraryWithLoan();
  const { itemId, barcodes } = await title({
    copies: [{ status: "missing" }, { status: "on_loan" }],
  });
  for (const barcode of barcodes) await staff.checkIn(barcode);
  expect(await staff.call(itemCalls.read, { params: { id: itemId } })).toMatchObject({
    availableCount: 2,
  });
});

test("history pages through returns that share one instant", async () => {
  const { ben, staff, title } = await libraryWithLoan();
  const { barcodes } = await title({ copies: 5 });
  for (const barcode of barcodes) await ben.borrow(barcode).then(() => staff.checkIn(barcode));
  const first = await ben.call(loanCalls.history, { query: { limit: 3 } });
  const second = await ben.call(loanCalls.history, { query: { limit: 3, cursor: first.next } });
  expect([...first.results, ...second.results].map((loan) => loan.copyBarcode)).toEqual(
    barcodes.toReversed(),
  );
  expect(second.next).toBeUndefined();
  expect(await ben.refusal(loanCalls.history, { query: { cursor: "nonsense" } })).toBe(
    "invalid_input",
  );
});
