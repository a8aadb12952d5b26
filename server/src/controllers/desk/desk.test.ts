import {
  accountCalls,
  activityCalls,
  checkInCalls,
  DAY,
  deskCalls,
  HOUR,
  loanCalls,
  machineTokenCalls,
  patronCalls,
  settingsCalls,
} from "@library-patron/contract";
import { expect, test } from "vitest";
import type { Person } from "../../testing/person";
import { libraryWithLoan } from "../../testing/situations";
import { testLibrary } from "../../testing/testLibrary";

const found = async (staff: Person, q: string) =>
  (await staff.call(patronCalls.find, { query: { q } })).results.map(({ name }) => name);

test("a patron is found by parts of their name, their address or their card", async () => {
  const { staff, patron } = await testLibrary();
  const { user } = await patron({ name: "Zoë Müller-Lang", email: "zml@uni.example" });
  await patron({ name: "Zoe Adams" });
  for (const q of [
    "muller zo",
    "LANG",
    "zml@",
    "ZML@uni.example",
    user.cardBarcode.toLowerCase(),
  ]) {
    expect(await found(staff, q)).toEqual([user.name]);
  }
  expect(await found(staff, "zoe")).toEqual(["Zoe Adams", user.name]);
  expect(await found(staff, "%")).toEqual([]);
});

test("a typed card number identifies a patron only while staff have verified it", async () => {
  const { staff, patron } = await testLibrary();
  const [ana, ben] = [await patron({ name: "Ana" }), await patron({ name: "Ben" })];
  for (const person of [ana, ben])
    await person.call(accountCalls.change, { body: { cardNumber: "4711" } });
  expect(await found(staff, "4711")).toEqual([]);

  await staff.call(patronCalls.changeStanding, { params: ana, body: { verified: true } });
  expect(await found(staff, "4711")).toEqual(["Ana"]);
  expect(
    await staff.refusal(patronCalls.changeStanding, { params: ben, body: { verified: true } }),
  ).toBe("card_number_taken");

  await ana.call(accountCalls.change, { body: { cardNumber: "4712" } });
  expect([await found(staff, "4711"), await found(staff, "4712")]).toEqual([[], []]);
});

test("the staff role is granted and removed on record, but never from the last", async () => {
  const { staff, patron } = await testLibrary();
  const ana = await patron();
  const demotion = { params: staff, body: { role: "patron" } } as const;
  expect(await staff.refusal(patronCalls.changeStanding, demotion)).toBe("last_staff");
  expect(await staff.refusal(accountCalls.remove)).toBe("last_staff");

  await staff.call(patronCalls.changeStanding, { params: ana, body: { role: "staff" } });
  await ana.call(patronCalls.changeStanding, demotion);
  expect(await staff.refusal(deskCalls.counts)).toBe("forbidden");
  expect((await ana.call(activityCalls.list, { query: { limit: 2 } })).results).toMatchObject([
    { action: "staff_removed", actor: { id: ana.id }, patron: { id: staff.id } },
    { action: "staff_granted", actor: { id: staff.id }, patron: { id: ana.id } },
  ]);
});

test("pending returns and overdue loans are listed oldest first, and counted", async () => {
  const { ana, ben, staff, title, loan, advance } = await libraryWithLoan();
  advance(HOUR);
  await ben.call(loanCalls.requestReturn, { params: await ben.borrow((await title()).barcode) });
  advance(HOUR);
  await ana.call(loanCalls.requestReturn, { params: loan });
  advance(21 * DAY - HOUR);

  const patrons = async (list: "return_pending" | "overdue") =>
    (await staff.call(deskCalls.loans, { query: { list } })).results.map(({ patron }) => patron.id);
  expect(await patrons("return_pending")).toEqual([ben.id, ana.id]);
  expect(await patrons("overdue")).toEqual([ana.id]);
  expect(await staff.call(deskCalls.counts)).toMatchObject({
    pendingReturns: 2,
    overdue: 1,
    holds: 0,
    hasCatalogue: true,
  });
});

test("a revoked machine token stops working", async () => {
  const { staff, machine, barcode } = await libraryWithLoan();
  const drop = await machine("drop_point");
  const { results } = await staff.call(machineTokenCalls.list);
  await staff.call(machineTokenCalls.revoke, { params: results[0]! });
  expect(await drop.refusal(checkInCalls.checkIn, { body: { barcode } })).toBe("unauthenticated");
});

test.each([
  { loanDays: 0 },
  { timeZone: "Mars/Olympus" },
  { latitude: 91 },
  { latitude: null },
  { hours: "a\0b" },
])("the settings refuse %j", async (body) => {
  const { staff } = await testLibrary();
  expect(await staff.refusal(settingsCalls.change, { body })).toBe("invalid_input");
});
