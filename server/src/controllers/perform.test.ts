import { DAY, loanCalls, machineTokenCalls, reservationCalls } from "@library-patron/contract";
import { expect, test } from "vitest";
import { IN_LIBRARY } from "../testing/person";
import { libraryWithLoan } from "../testing/situations";

test("a retried renewal counts once for a day", async () => {
  const { ana, loan, advance } = await libraryWithLoan();
  const renew = () => ana.call(loanCalls.renew, { params: loan, key: "k" });
  const first = await renew();
  advance(DAY);
  expect(await renew()).toEqual(first);
  expect(await ana.loans()).toMatchObject([{ renewCount: 1 }]);
  advance(1);
  expect(await renew()).toMatchObject({ renewCount: 2 });
});

test("a key belongs to one user and one request", async () => {
  const { ana, ben, loan, itemId } = await libraryWithLoan();
  await ana.call(loanCalls.renew, { params: loan, key: "k" });
  expect(await ana.refusal(loanCalls.requestReturn, { params: loan, key: "k" })).toBe("key_reused");
  expect(await ben.call(reservationCalls.place, { body: { itemId }, key: "k" })).toMatchObject({
    userId: ben.id,
  });
});

test("a refusal is not stored, so the same key can succeed later", async () => {
  const { ben, staff, barcode } = await libraryWithLoan();
  const borrowing = { body: { barcode, ...IN_LIBRARY }, key: "k" };
  expect(await ben.refusal(loanCalls.borrow, borrowing)).toBe("copy_on_loan");
  await staff.checkIn(barcode);
  expect(await ben.call(loanCalls.borrow, borrowing)).toMatchObject({ userId: ben.id });
});

test("a retried borrow may bring a new fix, since coordinates leave no trace", async () => {
  const { ben, title } = await libraryWithLoan();
  const body = { barcode: (await title()).barcode, ...IN_LIBRARY };
  const loan = await ben.call(loanCalls.borrow, { body, key: "k" });
  expect(
    await ben.call(loanCalls.borrow, { body: { ...body, latitude: 52.5001 }, key: "k" }),
  ).toEqual(loan);
});

test("an answer that holds a secret is not stored", async () => {
  const { staff, db } = await libraryWithLoan();
  await staff.call(machineTokenCalls.issue, {
    body: { name: "Gate", role: "drop_point" },
    key: "k",
  });
  expect(await db.selectFrom("storedAnswers").selectAll().execute()).toEqual([]);
});
