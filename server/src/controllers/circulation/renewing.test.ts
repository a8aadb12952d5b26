import { DAY, deskCalls, loanCalls, settingsCalls } from "@library-patron/contract";
import { expect, test } from "vitest";
import { libraryWithLoan } from "../../testing/situations";

test("a renewal runs from now, as its preview said", async () => {
  const { ana, loan, advance } = await libraryWithLoan();
  advance(10 * DAY);
  const dueAt = "2030-02-07T10:00:00.000Z";
  expect((await ana.loans())[0]?.renewal).toEqual({ left: 3, dueAt, refusal: null });
  expect(await ana.renew(loan)).toMatchObject({ dueAt, renewCount: 1, renewal: { left: 2 } });
});

test("the fourth renewal is refused and changes nothing", async () => {
  const { ana, loan, advance } = await libraryWithLoan();
  for (let count = 0; count < 3; count++) await ana.renew(loan);
  advance(DAY);
  expect(await ana.error(loanCalls.renew, { params: loan })).toEqual({
    code: "renewal_limit",
    message: "Renewal limit reached",
  });
  expect(await ana.loans()).toMatchObject([{ dueAt: loan.dueAt, renewCount: 3 }]);
});

test.each([
  [14 * DAY, null],
  [14 * DAY + 1, "too_overdue"],
])("%i ms overdue, the refusal is %s", async (overdue, refusal) => {
  const { ana, loan, advance } = await libraryWithLoan();
  advance(21 * DAY + overdue);
  expect((await ana.loans())[0]?.renewal.refusal).toBe(refusal);
  expect((await ana.send(loanCalls.renew, { params: loan })).status).toBe(refusal ? 409 : 200);
});

test("refusals come in order: closed, pending return, limit, too overdue, reserved", async () => {
  const { ana, ben, staff, loan, itemId, barcode, advance } = await libraryWithLoan();
  const refusal = () => ana.refusal(loanCalls.renew, { params: loan });
  await ben.reserve(itemId);
  expect(await refusal()).toBe("reserved_by_others");
  advance(40 * DAY);
  expect(await refusal()).toBe("too_overdue");
  await staff.call(settingsCalls.change, { body: { maxRenewals: 0 } });
  expect(await refusal()).toBe("renewal_limit");
  await ana.call(loanCalls.requestReturn, { params: loan });
  expect(await refusal()).toBe("return_pending");
  await staff.checkIn(barcode);
  expect(await refusal()).toBe("loan_closed");
});

test("a waiting reservation blocks every copy, and a ready one none", async () => {
  const { ana, ben, staff, title } = await libraryWithLoan();
  const { itemId, barcodes } = await title({ copies: 2 });
  const kept = await ana.borrow(barcodes[0]!);
  await ana.borrow(barcodes[1]!);
  await ben.reserve(itemId);
  expect(await ana.refusal(loanCalls.renew, { params: kept })).toBe("reserved_by_others");

  await staff.checkIn(barcodes[1]!);
  expect(await ana.renew(kept)).toMatchObject({ renewCount: 1 });
});

test("a renewal may keep the due date but not bring it forward", async () => {
  const { ana, staff, loan, advance } = await libraryWithLoan();
  await staff.call(settingsCalls.change, { body: { loanDays: 7 } });
  advance(14 * DAY - 1);
  expect(await ana.refusal(loanCalls.renew, { params: loan })).toBe("would_shorten");
  advance(1);
  expect(await ana.renew(loan)).toMatchObject({ dueAt: loan.dueAt, renewCount: 1 });
});

test("staff may override a limit, but not a pending return", async () => {
  const { ana, staff, loan } = await libraryWithLoan({ settings: { maxRenewals: 0 } });
  const overriding = { params: loan, body: { overrideReason: "In hospital" } };
  expect(await staff.error(deskCalls.renew, { params: loan })).toMatchObject({
    code: "renewal_limit",
    details: { overridable: true },
  });
  expect(await staff.call(deskCalls.renew, overriding)).toMatchObject({ renewCount: 1 });

  await ana.call(loanCalls.requestReturn, { params: loan });
  expect(await staff.error(deskCalls.renew, overriding)).toMatchObject({
    code: "return_pending",
    details: { overridable: false },
  });
});
