import { MAX_RECORDS } from "../limits";
import type { BarcodeTally } from "../marc/layoutCheck";
import { openCatalogueFile, type ReadOptions } from "../openCatalogueFile";
import { ImportRefusal } from "../problems";
import { prepare, type PreparedRecord, rowsOf } from "./prepare";

export interface Reading extends ReadOptions {
  path: string;
  /** By position: which records to read, if not all. */
  wanted?: Uint8Array;
}

/** Several readers go through one file and take turns at decoding its records. */
export interface Seat {
  reader: number;
  readers: number;
}

export interface Batch {
  records: PreparedRecord[];
  oneRowPerCopy: boolean;
  bytesRead: number;
  /** Whether the file goes on with the next reader's batch. */
  endsTurn: boolean;
  /** Comes with a reader's last batch. */
  barcodes?: BarcodeTally;
}

/** Few, so that a batch is garbage before the collector has to copy it. */
export const RECORDS_PER_TURN = 200;
const ROWS_PER_BATCH = 1000;

export async function* readBatches(
  { path, wanted, ...options }: Reading,
  { reader, readers }: Seat = { reader: 0, readers: 1 },
): AsyncGenerator<Batch> {
  const { check, entries, oneRowPerCopy, barcodes } = await openCatalogueFile(path, options);
  // Once is enough, since nothing is written before the first reader's first batch.
  if (reader === 0 && !wanted) await check?.();
  let records: PreparedRecord[] = [];
  let [passed, rows, bytesRead] = [0, 0, 0];
  for await (const entry of entries((bytes) => (bytesRead = bytes))) {
    if (entry.position > MAX_RECORDS) {
      throw new ImportRefusal(
        `The file has more than the limit of ${MAX_RECORDS.toLocaleString("en")} records.`,
      );
    }
    if (wanted && !wanted[entry.position]) continue;
    if (Math.floor(passed++ / RECORDS_PER_TURN) % readers !== reader) continue;
    const record = prepare(entry, oneRowPerCopy);
    records.push(record);
    rows += rowsOf(record);
    const endsTurn = passed % RECORDS_PER_TURN === 0;
    if (endsTurn || rows >= ROWS_PER_BATCH) {
      yield { records, oneRowPerCopy, bytesRead, endsTurn };
      [records, rows] = [[], 0];
    }
  }
  yield { records, oneRowPerCopy, bytesRead, endsTurn: true, barcodes };
}
