import {
  checkInCalls,
  DAY,
  deskCalls,
  itemCalls,
  reservationCalls,
} from "@library-patron/contract";
import { describe, expect, test } from "vitest";
import { libraryWithLoan } from "../../testing/situations";

/** Ben and then Cleo wait for the copy that Ana has. */
async function libraryWithQueue() {
  const library = await libraryWithLoan();
  const cleo = await library.patron();
  const [bens, cleos] = [
    await library.ben.reserve(library.itemId),
    await cleo.reserve(library.itemId),
  ];
  const tasks = async () =>
    (await library.staff.call(deskCalls.tasks, { query: { list: "hold_shelf" } })).results;
  return { ...library, cleo, bens, cleos, tasks };
}

describe("reserving", () => {
  test("is refused with a copy on the shelf, the title on loan, or a live reservation", async () => {
    const { ana, ben, title, itemId } = await libraryWithQueue();
    const place = (id: string) => ({ body: { itemId: id } });
    expect(await ben.refusal(reservationCalls.place, place((await title()).itemId))).toBe(
      "copy_available",
    );
    expect(
      await ben.refusal(reservationCalls.place, place((await title({ copies: 0 })).itemId)),
    ).toBe("not_for_loan");
    expect(await ana.refusal(reservationCalls.place, place(itemId))).toBe("already_borrowed");
    expect(await ben.refusal(reservationCalls.place, place(itemId))).toBe("already_reserved");
  });

  test("numbers the queue in order of placing, and closes gaps", async () => {
    const { ben, cleo, bens, cleos, itemId } = await libraryWithQueue();
    expect([bens.queuePosition, cleos.queuePosition]).toEqual([1, 2]);
    await ben.call(reservationCalls.cancel, { params: bens });
    expect(await cleo.reservations()).toMatchObject([{ queuePosition: 1 }]);
    expect(await ben.reserve(itemId)).toMatchObject({ queuePosition: 2 });
  });

  test("gives each volume its own queue", async () => {
    const { ana, ben, staff, title } = await libraryWithLoan();
    const { itemId, barcodes } = await title({ copies: [{ volume: "v. 2" }, { volume: "v. 10" }] });
    const [second, tenth] = [await ana.borrow(barcodes[0]!), await ana.borrow(barcodes[1]!)];
    expect(await ben.refusal(reservationCalls.place, { body: { itemId } })).toBe("invalid_input");
    await ben.reserve(itemId, "v. 10");

    expect(await ana.renew(second)).toMatchObject({ renewCount: 1 });
    expect((await ben.call(itemCalls.read, { params: { id: itemId } })).offers).toMatchObject([
      { volume: "v. 2", queueLength: 0, reserveRefusal: null },
      { volume: "v. 10", queueLength: 1, reserveRefusal: "already_reserved" },
    ]);
    expect(await staff.checkIn(second.copyBarcode)).toMatchObject({ outcome: "reshelve" });
    expect(await staff.checkIn(tenth.copyBarcode)).toMatchObject({ outcome: "hold_shelf" });
  });
});

describe("a held copy", () => {
  test("waits three days from its return, not from the placing, and not a moment more", async () => {
    const { ben, cleo, staff, bens, barcode, advance } = await libraryWithQueue();
    advance(10 * DAY);
    await staff.checkIn(barcode);
    advance(3 * DAY);
    expect(await ben.reservations()).toMatchObject([
      { status: "ready", readyUntil: "2030-01-20T10:00:00.000Z" },
    ]);
    advance(1);
    expect(await ben.call(reservationCalls.read, { params: bens })).toMatchObject({
      status: "expired",
    });
    expect(await cleo.reservations()).toMatchObject([
      { status: "ready", readyUntil: "2030-01-23T10:00:00.001Z" },
    ]);
  });

  test("gives the next patron a full window after a long outage", async () => {
    const { cleo, staff, barcode, advance } = await libraryWithQueue();
    await staff.checkIn(barcode);
    advance(20 * DAY);
    expect(await cleo.reservations()).toMatchObject([
      { status: "ready", readyUntil: "2030-01-30T10:00:00.000Z" },
    ]);
  });

  test("can be borrowed by its holder alone", async () => {
    const { ben, cleo, staff, bens, barcode } = await libraryWithQueue();
    await staff.checkIn(barcode);
    expect(await cleo.borrowRefusal(barcode)).toBe("held_for_another");
    expect(await ben.borrow(barcode)).toMatchObject({ renewal: { refusal: "reserved_by_others" } });
    expect(await ben.call(reservationCalls.read, { params: bens })).toMatchObject({
      status: "collected",
    });
  });

  test("is freed when its holder borrows another copy", async () => {
    const { ben, staff, title } = await libraryWithLoan();
    const { itemId, barcodes } = await title({
      copies: [{ status: "on_loan" }, { status: "on_loan" }],
    });
    await ben.reserve(itemId);
    for (const barcode of barcodes) await staff.checkIn(barcode);
    await ben.borrow(barcodes[1]!);
    expect(await ben.reservations()).toEqual([]);
    expect(await ben.call(itemCalls.readCopy, { params: { barcode: barcodes[0]! } })).toMatchObject(
      { status: "available" },
    );
  });

  test("can be kept longer by staff", async () => {
    const { ben, staff, bens, cleos, barcode, advance } = await libraryWithQueue();
    await staff.checkIn(barcode);
    await staff.call(deskCalls.extendPickup, { params: bens, body: { days: 2 } });
    advance(5 * DAY);
    expect(await ben.reservations()).toMatchObject([{ status: "ready" }]);
    expect(await staff.refusal(deskCalls.extendPickup, { params: cleos, body: { days: 2 } })).toBe(
      "not_ready",
    );
  });
});

describe("staff tasks", () => {
  test("ask to re-label after a cancellation, and to reshelve after the last expiry", async () => {
    const { ben, cleo, staff, bens, barcode, tasks, advance } = await libraryWithQueue();
    const { pickupCode: oldPickupCode } = await staff.checkIn(barcode);
    expect(await tasks()).toEqual([]);

    await ben.call(reservationCalls.cancel, { params: bens });
    const { pickupCode } = (await cleo.reservations())[0]!;
    expect(await tasks()).toMatchObject([{ kind: "relabel", oldPickupCode, pickupCode }]);
    advance(4 * DAY);
    expect(await tasks()).toMatchObject([{ kind: "reshelve", oldPickupCode }]);
    await staff.call(deskCalls.finishTasks, { body: { ids: (await tasks()).map(({ id }) => id) } });
    expect(await tasks()).toEqual([]);
  });

  test("still ask to fetch a copy that never left the drop point", async () => {
    const { ben, machine, bens, barcode, tasks } = await libraryWithQueue();
    await (await machine("drop_point")).call(checkInCalls.checkIn, { body: { barcode } });
    await ben.call(reservationCalls.cancel, { params: bens });
    expect(await tasks()).toMatchObject([{ kind: "to_hold_shelf", oldPickupCode: null }]);
  });
});

describe("losses", () => {
  test("a write-off closes the loan and leaves the queue waiting until the copy is found", async () => {
    const { ana, ben, staff, loan, barcode } = await libraryWithQueue();
    expect(await staff.refusal(deskCalls.markMissing, { params: { barcode } })).toBe(
      "copy_on_loan",
    );
    expect(await staff.call(deskCalls.writeOff, { params: loan })).toMatchObject({
      status: "returned",
      lost: true,
    });
    expect(await ana.loans()).toEqual([]);
    expect(await ben.reservations()).toMatchObject([{ status: "waiting" }]);
    expect(await staff.call(deskCalls.markFound, { params: { barcode } })).toMatchObject({
      hold: { patron: { id: ben.id } },
    });
  });

  test("a held copy that goes missing returns its patron to the head of the queue", async () => {
    const { ben, cleo, staff, barcode } = await libraryWithQueue();
    await staff.checkIn(barcode);
    await staff.call(deskCalls.markMissing, { params: { barcode } });
    expect(await ben.reservations()).toMatchObject([
      { status: "waiting", queuePosition: 1, readyUntil: null },
    ]);
    expect(await cleo.reservations()).toMatchObject([{ queuePosition: 2 }]);
  });

  test("or gives them another copy from the shelf", async () => {
    const { ben, staff, title } = await libraryWithLoan();
    const { itemId, barcodes, barcode } = await title({
      copies: [{ status: "on_loan" }, { status: "on_loan" }],
    });
    await ben.reserve(itemId);
    for (const each of barcodes) await staff.checkIn(each);
    await staff.call(deskCalls.markMissing, { params: { barcode } });
    expect(await ben.reservations()).toMatchObject([{ status: "ready", copyBarcode: barcodes[1] }]);
  });
});
