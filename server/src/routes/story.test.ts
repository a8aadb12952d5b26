import { homeCalls, itemCalls, loanCalls, DAY } from "@library-patron/contract";
import { expect, test } from "vitest";
import { testLibrary } from "../testing/testLibrary";

test("a copy is borrowed, renewed, returned and collected by the next in the queue", async () => {
  const { patron, staff, title, advance } = await testLibrary();
  const [ana, ben, { itemId, barcode }] = [await patron(), await patron(), await title()];

  const loan = await ana.borrow(barcode);
  expect(loan).toMatchObject({ status: "active", dueAt: "2030-01-28T10:00:00.000Z" });
  advance(20 * DAY);
  expect(await ana.renew(loan)).toMatchObject({ renewCount: 1, dueAt: "2030-02-17T10:00:00.000Z" });
  expect(await ben.reserve(itemId)).toMatchObject({ status: "waiting", queuePosition: 1 });
  await ana.call(loanCalls.requestReturn, { params: loan });

  const { outcome, pickupCode } = await staff.checkIn(barcode);
  expect(outcome).toBe("hold_shelf");
  expect(await ben.call(homeCalls.read)).toMatchObject({
    reservations: [{ status: "ready", pickupCode, copyBarcode: barcode }],
    unreadNotices: 1,
  });
  expect(await ben.call(itemCalls.read, { params: { id: itemId } })).toMatchObject({
    availableCount: 0,
    offers: [{ borrowRefusal: null }],
  });

  await ben.borrow(barcode);
  expect(await ben.reservations()).toEqual([]);
  expect((await ana.call(loanCalls.history)).results).toMatchObject([{ status: "returned" }]);
});

test("the OpenAPI document describes every call", async () => {
  const { app } = await testLibrary();
  const { paths } = (await app.inject("/api/openapi.json")).json();
  for (const { method, path, summary } of app.calls) {
    expect(paths[path.replace(/:(\w+)/g, "{$1}")][method.toLowerCase()].summary).toBe(summary);
  }
});
