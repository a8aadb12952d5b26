import {
  DAY,
  deskCalls,
  EARTH_RADIUS_METRES,
  itemCalls,
  loanCalls,
  patronCalls,
  settingsCalls,
} from "@library-patron/contract";
import { describe, expect, test } from "vitest";
import { IN_LIBRARY } from "../../testing/person";
import { testLibrary } from "../../testing/testLibrary";

const northOfLibrary = (metres: number) => ({
  ...IN_LIBRARY,
  latitude: IN_LIBRARY.latitude + (metres / EARTH_RADIUS_METRES) * (180 / Math.PI),
});

describe("limits", () => {
  test("the 20th loan is made and the 21st refused, pending returns included", async () => {
    const { patron, title } = await testLibrary();
    const [ana, { barcodes }] = [await patron(), await title({ copies: 21 })];
    for (const barcode of barcodes.slice(0, 20)) await ana.borrow(barcode);
    await ana.call(loanCalls.requestReturn, { params: (await ana.loans())[0]! });

    expect(await ana.borrowRefusal(barcodes[20]!)).toBe("loan_limit");
    expect(await ana.loans()).toHaveLength(20);
  });

  test("a loan blocks borrowing just after its due time, not at it, and is named", async () => {
    const { patron, title, advance } = await testLibrary();
    const [ana, late, other] = [
      await patron(),
      await title({ title: "Emma" }),
      await title({ copies: 2 }),
    ];
    const loan = await ana.borrow(late.barcode);

    advance(21 * DAY);
    await ana.borrow(other.barcode);
    expect((await ana.loans())[0]).toMatchObject({ status: "active", overdue: false });

    advance(1);
    expect((await ana.loans())[0]).toMatchObject({ status: "overdue", overdue: true });
    await ana.call(loanCalls.requestReturn, { params: loan });
    expect(
      await ana.error(loanCalls.borrow, { body: { barcode: other.barcodes[1]!, ...IN_LIBRARY } }),
    ).toMatchObject({
      code: "has_overdue",
      message: expect.stringContaining("Emma"),
      details: { titles: ["Emma"] },
    });
  });

  test("renewing the overdue loan lifts the block", async () => {
    const { patron, title, advance } = await testLibrary();
    const [ana, late, next] = [await patron(), await title(), await title()];
    const loan = await ana.borrow(late.barcode);
    advance(25 * DAY);
    expect(await ana.borrowRefusal(next.barcode)).toBe("has_overdue");

    await ana.renew(loan);
    expect(await ana.borrow(next.barcode)).toMatchObject({ status: "active" });
  });

  test("suspension and the verified-only setting bar self-checkout", async () => {
    const { patron, staff, title } = await testLibrary({ settings: { verifiedOnly: true } });
    const [ana, { barcode }] = [await patron(), await title()];
    expect(await ana.borrowRefusal(barcode)).toBe("not_verified");

    await staff.call(patronCalls.changeStanding, {
      params: ana,
      body: { verified: true, suspended: true },
    });
    expect(await ana.borrowRefusal(barcode)).toBe("borrowing_suspended");

    await staff.call(patronCalls.changeStanding, { params: ana, body: { suspended: false } });
    expect(await ana.borrow(barcode)).toMatchObject({ copyBarcode: barcode });
  });
});

describe("the location check", () => {
  test.each([
    [149, 200],
    [150, 200],
    [151, 409],
  ])("%i m from the library answers %i", async (metres, status) => {
    const { patron, title } = await testLibrary();
    const body = { barcode: (await title()).barcode, ...northOfLibrary(metres) };
    const reply = await (await patron()).send(loanCalls.borrow, { body });
    expect(reply).toMatchObject(
      status === 200 ? { status } : { status, body: { error: { code: "outside_library" } } },
    );
  });

  test("zero is a position, and no position turns self-checkout off", async () => {
    const { patron, staff, title } = await testLibrary({ settings: { latitude: 0, longitude: 0 } });
    const [ana, { barcodes }] = [await patron(), await title({ copies: 2 })];
    await ana.call(loanCalls.borrow, {
      body: { barcode: barcodes[0]!, latitude: 0, longitude: 0 },
    });

    await staff.call(settingsCalls.change, { body: { latitude: null, longitude: null } });
    expect(await ana.borrowRefusal(barcodes[1]!)).toBe("self_checkout_off");
  });
});

describe("due dates", () => {
  test.each([
    ["spring", "2030-03-10T22:30:00.000Z", "2030-03-31T21:30:00.000Z"],
    ["autumn", "2030-10-10T21:30:00.000Z", "2030-10-31T22:30:00.000Z"],
  ])("keep the wall time across the %s clock change", async (_season, now, dueAt) => {
    const { patron, title } = await testLibrary({ now, settings: { timeZone: "Europe/Berlin" } });
    expect(await (await patron()).borrow((await title()).barcode)).toMatchObject({ dueAt });
  });

  test("follow a changed loan period at once, and old ones stay", async () => {
    const { patron, staff, title } = await testLibrary();
    const [ana, { barcodes }] = [await patron(), await title({ copies: 2 })];
    await ana.borrow(barcodes[0]!);
    await staff.call(settingsCalls.change, { body: { loanDays: 7 } });
    await ana.borrow(barcodes[1]!);
    expect((await ana.loans()).map(({ dueAt }) => dueAt.slice(0, 10))).toEqual([
      "2030-01-14",
      "2030-01-28",
    ]);
  });
});

describe("the copy", () => {
  test("says when it is already yours, and never names another borrower", async () => {
    const { patron, title } = await testLibrary();
    const [ana, ben, { barcode }] = [
      await patron({ name: "Ana Silva" }),
      await patron(),
      await title(),
    ];
    const { dueAt } = await ana.borrow(barcode);
    const body = { barcode, ...IN_LIBRARY };

    expect(await ana.error(loanCalls.borrow, { body })).toMatchObject({
      code: "already_yours",
      details: { dueAt },
    });
    const refusal = await ben.error(loanCalls.borrow, { body });
    expect(refusal.code).toBe("copy_on_loan");
    expect(JSON.stringify(refusal)).not.toMatch(new RegExp(`Silva|${ana.id}`));
  });

  test("that is not for loan offers neither Borrow nor Reserve", async () => {
    const { patron, title } = await testLibrary();
    const [ana, { barcode, itemId }] = [
      await patron(),
      await title({ copies: [{ loanable: false }] }),
    ];
    expect(await ana.borrowRefusal(barcode)).toBe("not_for_loan");
    expect(await ana.call(itemCalls.read, { params: { id: itemId } })).toMatchObject({
      availableCount: 0,
      offers: [{ borrowRefusal: "not_for_loan", reserveRefusal: "not_for_loan" }],
    });
  });

  test("of another title is shown before it is lent", async () => {
    const { patron, title } = await testLibrary();
    const [ana, wanted, { barcode }] = [
      await patron(),
      await title(),
      await title({ title: "Ulysses" }),
    ];
    const body = { barcode, ...IN_LIBRARY, expectedItemId: wanted.itemId };
    expect(await ana.error(loanCalls.borrow, { body })).toMatchObject({
      code: "different_title",
      details: { titles: ["Ulysses"] },
    });
    expect(await ana.loans()).toEqual([]);
  });

  test("that was missing is lent, or held for whoever is first in the queue", async () => {
    const { patron, staff, title } = await testLibrary();
    const [ana, ben] = [await patron(), await patron()];
    const missing = () => title({ copies: [{ status: "missing" }] });
    expect(await ana.borrow((await missing()).barcode)).toMatchObject({ status: "active" });

    const { barcode, itemId } = await missing();
    await ben.reserve(itemId);
    expect(await ana.borrowRefusal(barcode)).toBe("held_for_another");
    expect(await ben.reservations()).toMatchObject([{ status: "ready", copyBarcode: barcode }]);
    const tasks = await staff.call(deskCalls.tasks, { query: { list: "hold_shelf" } });
    expect(tasks.results).toMatchObject([{ kind: "to_hold_shelf", barcode }]);
  });
});

describe("the desk", () => {
  test("lends under the same limits, and records the reason for an override", async () => {
    const { patron, staff, title } = await testLibrary({ settings: { maxLoans: 0 } });
    const [ana, { barcode }] = [await patron(), await title()];
    expect(await staff.error(patronCalls.lend, { params: ana, body: { barcode } })).toMatchObject({
      code: "loan_limit",
      details: { overridable: true },
    });

    await staff.call(patronCalls.lend, {
      params: ana,
      body: { barcode, overrideReason: "Thesis" },
    });
    const { history } = await staff.call(deskCalls.copy, { params: { barcode } });
    expect(history).toMatchObject([
      { action: "lent", note: "Thesis", actor: { id: staff.id }, patron: { id: ana.id } },
    ]);
  });

  test("cannot override another patron's hold, and its loan collects the reservation", async () => {
    const { patron, staff, title } = await testLibrary();
    const [ana, ben, { barcode, itemId }] = [
      await patron(),
      await patron(),
      await title({ copies: [{ status: "on_loan" }] }),
    ];
    await ben.reserve(itemId);
    await staff.checkIn(barcode);

    const body = { barcode, overrideReason: "Asked nicely" };
    expect(await staff.refusal(patronCalls.lend, { params: ana, body })).toBe("held_for_another");
    await staff.call(patronCalls.lend, { params: ben, body: { barcode } });
    expect(await ben.reservations()).toEqual([]);
  });
});
