import { setTimeout as sleep } from "node:timers/promises";
import { inTransaction, type Library, type Scope } from "../../controllers/library";
import { othersWrites, tuneForImport } from "../../models/catalogue/bulkWriting";

/** Titles and copies in one transaction while the library is in use: some 15 ms of the lock. */
const ROWS_WHILE_IN_USE = 250;
const IN_USE_FOR_MS = 30_000;
/** How long an import watches before it takes the library to be idle. */
const WATCH_MS = 500;
/** A waiting server looks every millisecond, so even this lets it in, and gets it noticed. */
const LEAST_GAP_MS = 3;

/** SQLite has one writer. An import goes at full speed until someone else writes, then gives way. */
export class Pace {
  private lastSeen?: number;
  private inUseUntil = performance.now() + WATCH_MS;
  private lockFreeUntil = 0;

  constructor(private readonly library: Library) {}

  private async isInUse(): Promise<boolean> {
    const { store } = this.library;
    const seen = await othersWrites(store);
    if (seen !== (this.lastSeen ?? seen)) this.inUseUntil = performance.now() + IN_USE_FOR_MS;
    this.lastSeen = seen;
    return performance.now() < this.inUseUntil;
  }

  /** The records in portions, each of which suits one transaction. */
  async *portions<Record extends { copies: unknown[] }>(records: Record[]) {
    for (let start = 0; start < records.length;) {
      let room = (await this.isInUse()) ? ROWS_WHILE_IN_USE : Infinity;
      let end = start;
      while (end < records.length && room > 0) room -= 1 + (records[end++]?.copies.length ?? 0);
      yield records.slice(start, end);
      start = end;
    }
  }

  /** One transaction. In a library that is in use, the lock is then left free for as long. */
  async write<Result>(work: (scope: Scope) => Promise<Result>): Promise<Result> {
    const wait = this.lockFreeUntil - performance.now();
    if (wait > 0) await sleep(wait);
    const inUse = await this.isInUse();
    await tuneForImport(this.library.store, inUse);
    let began = 0;
    const result = await inTransaction(this.library, (scope) => {
      began = performance.now();
      return work(scope);
    });
    const ended = performance.now();
    this.lockFreeUntil = ended + Math.max(LEAST_GAP_MS, inUse ? ended - began : 0);
    return result;
  }
}
