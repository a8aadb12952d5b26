import { randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";
import {
  checkInCalls,
  loanCalls,
  MINUTE,
  reservationCalls,
  type Answer,
  type Call,
  type CallInput,
} from "@library-patron/contract";
import fc from "fast-check";
import { expect, test } from "vitest";
import type { Db, Engine } from "../models/store";
import type { Client, Transport } from "../testing/client";
import { brokenInvariants } from "../testing/invariants";
import { IN_LIBRARY, type Person } from "../testing/person";
import { scratchLocation, serverProcess, visit } from "../testing/serverProcess";
import { stock } from "../testing/stock";

const KILLS = 50;

/** Every action as one line, so that what was answered and what was stored can be compared. */
async function storedActions(db: Db): Promise<string[]> {
  const loans = await db.selectFrom("loans").selectAll().execute();
  const reservations = await db.selectFrom("reservations").selectAll().execute();
  return [
    ...loans.flatMap(({ id, renewCount, returnedAt, copyBarcode }) => [
      `borrowed ${id}`,
      ...Array<string>(renewCount).fill(`renewed ${id}`),
      ...(returnedAt === null ? [] : [`returned ${copyBarcode}`]),
    ]),
    ...reservations.flatMap(({ id, status }) => [
      `reserved ${id}`,
      ...(status === "cancelled" ? [`cancelled ${id}`] : []),
    ]),
  ];
}

test.each<Engine>(["sqlite", "postgres"])(
  `${KILLS} kills under load on %s lose no action and repeat none`,
  { timeout: 20 * MINUTE },
  async (engine) => {
    const location = await scratchLocation(engine);
    let server = serverProcess(location);
    let interrupted = 0;
    // As the app's Retry does: a call that got no reply is sent again under the same key.
    const transport: Transport = async (request) => {
      const asked = server;
      try {
        return await (await asked).transport(request);
      } catch (error) {
        if (asked === server) throw error;
        interrupted++;
        return transport(request);
      }
    };
    await server;
    const wanted = { patrons: 8, copiesOfEachTitle: [1, 1, 2, 2, 3] };
    const { staff, patrons, titles } = await stock(location, transport, wanted);

    const acknowledged: string[] = [];
    async function act<C extends Call>(
      caller: Client,
      call: C,
      input: Partial<CallInput<C>>,
      lineOf: (answer: Answer<C>) => string | false,
    ) {
      const { status, body } = await caller.send(call, { ...input, key: randomUUID() });
      expect([200, 409]).toContain(status);
      if (status !== 200) return undefined;
      const line = lineOf(body as Answer<C>);
      if (line) acknowledged.push(line);
      return body as Answer<C>;
    }

    let running = true;
    const copies = titles.flatMap(({ itemId, barcodes }) =>
      barcodes.map((barcode) => ({ itemId, barcode })),
    );
    async function keepBusy(patron: Person, seed: number) {
      const route = fc.sample(fc.noBias(fc.constantFrom(...copies)), { seed, numRuns: 1000 });
      for (let turn = 0; running; turn++) {
        const { itemId, barcode } = route[turn % route.length]!;
        const body = { barcode, ...IN_LIBRARY };
        const loan = await act(patron, loanCalls.borrow, { body }, ({ id }) => `borrowed ${id}`);
        if (loan) {
          await act(patron, loanCalls.renew, { params: loan }, ({ id }) => `renewed ${id}`);
          await act(
            staff,
            checkInCalls.checkIn,
            { body: { barcode } },
            (result) => result.closedLoan && `returned ${barcode}`,
          );
          continue;
        }
        const params = await act(
          patron,
          reservationCalls.place,
          { body: { itemId } },
          ({ id }) => `reserved ${id}`,
        );
        if (params)
          await act(patron, reservationCalls.cancel, { params }, ({ id }) => `cancelled ${id}`);
      }
    }

    async function killAgainAndAgain() {
      for (const actions of fc.sample(fc.integer({ min: 5, max: 60 }), {
        seed: 1,
        numRuns: KILLS,
      })) {
        const { kill } = await server;
        const goal = acknowledged.length + actions;
        expect(await visit(location, ({ store }) => brokenInvariants(store))).toEqual([]);
        while (running && acknowledged.length < goal) await sleep(3);
        if (running) server = kill().then(() => serverProcess(location));
      }
    }
    const tasks = [killAgainAndAgain(), ...patrons.map(keepBusy)];
    await Promise.all(tasks.map((task) => task.finally(() => (running = false))));

    await server;
    await visit(location, async ({ store }) => {
      expect((await storedActions(store.db)).sort()).toEqual(acknowledged.sort());
      expect(await brokenInvariants(store)).toEqual([]);
    });
    expect(interrupted).toBeGreaterThanOrEqual(KILLS);
    expect(new Set(acknowledged.map((line) => line.split(" ")[0])).size).toBe(5);
  },
);
