import { dirname } from "node:path";
import { Readable } from "node:stream";
import { expect, it, onTestFinished, vi } from "vitest";
import { systemClock } from "../../config/clock";
import { record } from "../../controllers/activity";
import { inTransaction } from "../../controllers/library";
import { openStore } from "../../models/openStore";
import { addTitle } from "../../testing/builders";
import { scratchDatabase } from "../../testing/databases";
import { fileWith } from "../testing/files";
import { Pace } from "./Pace";

function oneLibrary(databaseUrl?: string) {
  const data = dirname(fileWith(""));
  vi.useFakeTimers({ toFake: ["performance"] });
  onTestFinished(() => void vi.useRealTimers());
  return async function connect() {
    const store = await openStore({ data, databaseUrl });
    onTestFinished(() => store.close());
    return { store, clock: systemClock };
  };
}

const portionsOf = (pace: Pace, records: number) =>
  pace.portions(Readable.from([Array.from({ length: records })]), () => 2);

/** How many transactions it takes to write that many records, if each portion takes `ms`. */
async function transactionsFor(pace: Pace, records: number, ms: number) {
  const transactions = new Set<unknown>();
  await pace.forEach(portionsOf(pace, records), async () => {
    await pace.write(async ({ db }) => transactions.add(db));
    vi.advanceTimersByTime(ms);
  });
  return transactions.size;
}

it("takes small portions while a server writes, and large ones when it is idle", async () => {
  const { databaseUrl, drop } = await scratchDatabase();
  onTestFinished(drop);
  const connect = oneLibrary(databaseUrl);
  const [pace, server] = [new Pace(await connect()), await connect()];
  async function sizesAfter(ms: number) {
    vi.advanceTimersByTime(ms);
    const sizes: number[] = [];
    for await (const portion of portionsOf(pace, 300)) sizes.push(portion.length);
    return sizes;
  }

  expect(await sizesAfter(1000)).toEqual([300]);
  await inTransaction(server, (scope) => record(scope, "lent"));
  expect(await sizesAfter(0)).toEqual([125, 125, 50]);
  expect(await sizesAfter(31_000)).toEqual([300]);
});

it("puts many portions into a transaction, but only until a server connects", async () => {
  const connect = oneLibrary();
  const pace = new Pace(await connect());
  expect(await transactionsFor(pace, 3000, 10)).toBe(1);
  expect(await transactionsFor(pace, 3000, 1000)).toBe(5);

  const server = await connect();
  expect(await transactionsFor(pace, 3000, 10)).toBe(2);
  await expect(addTitle(server)).resolves.toBeDefined();
});
