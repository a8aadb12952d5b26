import {
  accountCalls,
  loanCalls,
  reservationCalls,
  type RefusalBody,
} from "@library-patron/contract";
import { describe, expect, test } from "vitest";
import type { Engine } from "../models/store";
import type { Reply, Transport } from "../testing/client";
import { brokenInvariants } from "../testing/invariants";
import { IN_LIBRARY, type Person } from "../testing/person";
import { scratchLocation, serverProcess, visit } from "../testing/serverProcess";
import { stock } from "../testing/stock";

/** A race may be missed by luck, so the narrow ones are run several times. */
const ROUNDS = 10;

const scan = (patron: Person, barcode: string) =>
  patron.send(loanCalls.borrow, { body: { barcode, ...IN_LIBRARY } });

async function tally(replies: Promise<Reply>[]) {
  const counts: Record<string, number> = {};
  for (const { status, body } of await Promise.all(replies)) {
    const outcome = status === 200 ? "ok" : (body as RefusalBody).error.code;
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}

describe.each<{ engine: Engine; processes: number }>([
  { engine: "sqlite", processes: 1 },
  { engine: "sqlite", processes: 2 },
  { engine: "postgres", processes: 2 },
])("$processes on $engine", ({ engine, processes }) => {
  /** The servers start together on an empty database, and then take requests in turn. */
  async function racetrack(patrons: number, copiesOfEachTitle: number[]) {
    const location = await scratchLocation(engine);
    const servers = await Promise.all(
      Array.from({ length: processes }, () => serverProcess(location)),
    );
    let turn = 0;
    const transport: Transport = (request) => servers[turn++ % processes]!.transport(request);
    return {
      ...(await stock(location, transport, { patrons, copiesOfEachTitle })),
      broken: () => visit(location, ({ store }) => brokenInvariants(store)),
    };
  }

  test("50 patrons scan one copy and one wins; the rest reserve it and get a place each", async () => {
    const { patrons, titles, broken } = await racetrack(50, [1]);
    const { barcode, itemId } = titles[0]!;
    expect(await tally(patrons.map((patron) => scan(patron, barcode)))).toEqual({
      ok: 1,
      copy_on_loan: 49,
    });

    const reserving = patrons.map((patron) =>
      patron.send(reservationCalls.place, { body: { itemId } }),
    );
    expect(await tally(reserving)).toEqual({ ok: 49, already_borrowed: 1 });
    const queue = (await Promise.all(patrons.map((patron) => patron.reservations()))).flat();
    expect(queue.map((each) => each.queuePosition).sort((a, b) => a - b)).toEqual(
      Array.from({ length: 49 }, (_, index) => index + 1),
    );
    expect(await broken()).toEqual([]);
  });

  test("a patron with 19 loans sends 10 borrows and one succeeds", async () => {
    const { patrons, titles, broken } = await racetrack(1, Array<number>(29).fill(1));
    const patron = patrons[0]!;
    for (const { barcode } of titles.slice(10)) await patron.borrow(barcode);
    const scans = titles.slice(0, 10).map(({ barcode }) => scan(patron, barcode));
    expect(await tally(scans)).toEqual({ ok: 1, loan_limit: 9 });
    expect(await patron.loans()).toHaveLength(20);
    expect(await broken()).toEqual([]);
  });

  test("two copies checked in at once for one reservation give one held and one available", async () => {
    const { patrons, titles, staff, broken } = await racetrack(2, Array<number>(ROUNDS).fill(2));
    for (const { itemId, barcodes } of titles) {
      for (const barcode of barcodes) await patrons[0]!.borrow(barcode);
      await patrons[1]!.reserve(itemId);
      const results = await Promise.all(barcodes.map((barcode) => staff.checkIn(barcode)));
      expect(results.map(({ outcome }) => outcome).sort()).toEqual(["hold_shelf", "reshelve"]);
    }
    expect(await broken()).toEqual([]);
  });

  test("the same key sent 10 times at once renews once", async () => {
    const { patrons, titles } = await racetrack(1, [ROUNDS]);
    const patron = patrons[0]!;
    for (const barcode of titles[0]!.barcodes) {
      const { id } = await patron.borrow(barcode);
      const renew = () => patron.call(loanCalls.renew, { params: { id }, key: barcode });
      const answers = await Promise.all(Array.from({ length: 10 }, renew));
      expect(answers).toEqual(Array(10).fill(answers[0]));
      expect(await patron.call(loanCalls.read, { params: { id } })).toMatchObject({
        renewCount: 1,
      });
    }
  });

  test("reserving during a check-in, or borrowing during a deletion, leaves nothing half done", async () => {
    const { patrons, titles, staff, broken } = await racetrack(
      ROUNDS + 1,
      Array<number>(ROUNDS).fill(1),
    );
    const reader = patrons.pop()!;
    for (const [index, { itemId, barcode }] of titles.entries()) {
      const leaver = patrons[index]!;
      const leaving = await tally([scan(leaver, barcode), leaver.send(accountCalls.remove)]);
      expect([
        { ok: 1, open_loans: 1 },
        { ok: 1, unauthenticated: 1 },
      ]).toContainEqual(leaving);

      const reserving = tally([reader.send(reservationCalls.place, { body: { itemId } })]);
      const { outcome } = await staff.checkIn(barcode);
      expect(await reserving).toEqual(outcome === "hold_shelf" ? { ok: 1 } : { copy_available: 1 });
    }
    expect(await broken()).toEqual([]);
  });
});
