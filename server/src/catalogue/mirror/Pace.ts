import { setTimeout as sleep } from "node:timers/promises";
import { inTransaction, type Library, type Scope } from "../../controllers/library";
import {
  type Company,
  isAlone,
  othersWrites,
  tuneForImport,
} from "../../models/catalogue/bulkWriting";
import type { Db } from "../../models/store";
import { indexingNewTitles } from "./titles";

/** Rows in one portion. Beside a server each is a transaction, of about 15 ms or 0.1 s. */
const ROWS: Record<Company, number> = { busy: 250, idle: 3000, none: 600 };
/** With no server to keep waiting, portions share a transaction for this long. */
const STRETCH_MS = 2000;
const BUSY_FOR_MS = 30_000;
/** How long an import watches a server before it takes it to be idle. */
const WATCH_MS = 500;
/** A waiting server looks every millisecond, so even this lets it in, and gets it noticed. */
const LEAST_GAP_MS = 3;
/** A server that writes more often than this is crowded, and needs the processor too. */
const CROWDED_FOR_MS = 1000;
/** Beside it, an import rests this many times as long as all its threads have worked. */
const REST_WHEN_CROWDED = 2;

/** An import goes as fast as its company allows, and gives way to a server. */
export class Pace {
  private lastSeen?: string;
  private busyUntil = performance.now() + WATCH_MS;
  private crowdedUntil = 0;
  private lockFreeUntil = 0;
  private usedSoFar = process.cpuUsage();
  /** The transaction that several portions share, while it is open. */
  private stretch?: Scope;

  constructor(private readonly library: Library) {}

  /** What the import reads through. */
  get db(): Db {
    return this.stretch?.db ?? this.library.store.db;
  }

  private async company(): Promise<Company> {
    if (this.stretch) return "none";
    const { store } = this.library;
    if (await isAlone(store)) return "none";
    const seen = await othersWrites(store);
    if (seen !== (this.lastSeen ?? seen)) {
      this.busyUntil = performance.now() + BUSY_FOR_MS;
      this.crowdedUntil = performance.now() + CROWDED_FOR_MS;
    }
    this.lastSeen = seen;
    return performance.now() < this.busyUntil ? "busy" : "idle";
  }

  private async restIfCrowded() {
    const { user, system } = process.cpuUsage(this.usedSoFar);
    this.usedSoFar = process.cpuUsage();
    if (performance.now() < this.crowdedUntil)
      await sleep(Math.min(CROWDED_FOR_MS, (REST_WHEN_CROWDED * (user + system)) / 1000));
  }

  /** The records in portions, each of which suits one transaction. */
  async *portions<Record>(batches: AsyncIterable<Record[]>, rowsOf: (record: Record) => number) {
    let portion: Record[] = [];
    let room = 0;
    for await (const records of batches) {
      for (const record of records) {
        if (room <= 0) room = ROWS[await this.company()];
        portion.push(record);
        room -= rowsOf(record);
        if (room > 0) continue;
        yield portion;
        portion = [];
        await this.restIfCrowded();
      }
    }
    if (portion.length) yield portion;
  }

  /** Hands each portion to `mirror`, which writes through this pace. */
  async forEach<Portion>(
    portions: AsyncGenerator<Portion>,
    mirror: (portion: Portion) => Promise<void>,
  ) {
    for await (const first of portions) {
      if ((await this.company()) !== "none") {
        await mirror(first);
        continue;
      }
      await this.write(async (scope) => {
        const end = performance.now() + STRETCH_MS;
        this.stretch = scope;
        await mirror(first);
        for (let next; performance.now() < end && !(next = await portions.next()).done;)
          await mirror(next.value);
      }).finally(() => (this.stretch = undefined));
    }
  }

  /** One transaction. Beside a busy server, the lock is then left free for as long. */
  async write<Result>(work: (scope: Scope, company: Company) => Promise<Result>): Promise<Result> {
    if (this.stretch) return work(this.stretch, "none");
    const wait = this.lockFreeUntil - performance.now();
    if (wait > 0) await sleep(wait);
    const company = await this.company();
    await tuneForImport(this.library.store, company);
    let began = 0;
    const result = await inTransaction(this.library, (scope) => {
      began = performance.now();
      return indexingNewTitles(scope, company, () => work(scope, company));
    });
    const ended = performance.now();
    this.lockFreeUntil = ended + Math.max(LEAST_GAP_MS, company === "busy" ? ended - began : 0);
    return result;
  }
}
