import { accountCalls, DAY, homeCalls, noticeCalls } from "@library-patron/contract";
import { expect, test } from "vitest";
import type { Person } from "../testing/person";
import { libraryWithLoan } from "../testing/situations";

const kinds = async (person: Person) =>
  (await person.call(noticeCalls.list)).results.map(({ kind }) => kind);
const unread = async (person: Person) => (await person.call(homeCalls.read)).unreadNotices;

test("a loan's notice follows it from due soon to overdue to returned", async () => {
  const { ana, staff, barcode, advance } = await libraryWithLoan();
  advance(18 * DAY - 1);
  expect(await kinds(ana)).toEqual([]);
  advance(1);
  expect(await kinds(ana)).toEqual(["due_soon"]);
  advance(3 * DAY + 1);
  expect(await kinds(ana)).toEqual(["overdue"]);
  await staff.checkIn(barcode);
  expect(await kinds(ana)).toEqual(["return_confirmed"]);
});

test("a read notice stays read, and a renewal withdraws it", async () => {
  const { ana, loan, advance } = await libraryWithLoan();
  advance(19 * DAY);
  expect(await unread(ana)).toBe(1);
  const { results } = await ana.call(noticeCalls.list);
  await ana.call(noticeCalls.markRead, { body: { ids: results.map(({ id }) => id) } });
  expect(await unread(ana)).toBe(0);
  await ana.renew(loan);
  expect(await kinds(ana)).toEqual([]);
});

test("a hold is announced, and so is its expiry, unless that kind is off", async () => {
  const { ana, ben, staff, itemId, barcode, advance } = await libraryWithLoan();
  await ana.call(accountCalls.change, { body: { mutedNotices: ["return_confirmed"] } });
  await ben.reserve(itemId);
  await staff.checkIn(barcode);
  expect([await kinds(ana), await kinds(ben)]).toEqual([[], ["ready_to_collect"]]);
  advance(4 * DAY);
  expect(await kinds(ben)).toEqual(["pickup_expired"]);
});

test("a kind that is off still withdraws the notice that it would replace", async () => {
  const { ana, staff, barcode, advance } = await libraryWithLoan();
  await ana.call(accountCalls.change, { body: { mutedNotices: ["due_soon", "return_confirmed"] } });
  advance(19 * DAY);
  expect(await kinds(ana)).toEqual([]);
  advance(3 * DAY);
  expect(await kinds(ana)).toEqual(["overdue"]);
  await staff.checkIn(barcode);
  expect(await kinds(ana)).toEqual([]);
});

test("news that replaces a read notice is unread", async () => {
  const { ana, advance } = await libraryWithLoan();
  advance(19 * DAY);
  const { results } = await ana.call(noticeCalls.list);
  await ana.call(noticeCalls.markRead, { body: { ids: results.map(({ id }) => id) } });
  advance(3 * DAY);
  expect(await unread(ana)).toBe(1);
});
