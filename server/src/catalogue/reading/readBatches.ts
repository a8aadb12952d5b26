import { MAX_RECORDS } from "../limits";
import { openCatalogueFile, type ReadOptions } from "../openCatalogueFile";
import { ImportRefusal, type Problem } from "../problems";
import { prepare, type PreparedRecord } from "./prepare";

export interface Reading extends ReadOptions {
  path: string;
  /** By position: which records to read, if not all. */
  wanted?: Uint8Array;
}

export interface Batch {
  records: PreparedRecord[];
  oneRowPerCopy: boolean;
  bytesRead: number;
  /** Of the file as a whole; they come with the last batch. */
  problems: Problem[];
}

/** Titles and copies in one transaction of an idle library: under a tenth of a second of holding the lock. */
const ROWS_PER_BATCH = 3000;
const BYTES_PER_BATCH = 4_000_000;

export async function* readBatches({ path, wanted, ...options }: Reading): AsyncGenerator<Batch> {
  const file = await openCatalogueFile(path, options);
  const { oneRowPerCopy } = file;
  let records: PreparedRecord[] = [];
  let [rows, bytesRead, batchStart] = [0, 0, 0];
  for await (const entry of file.entries((bytes) => (bytesRead = bytes))) {
    if (entry.position > MAX_RECORDS) {
      throw new ImportRefusal(
        `The file has more than the limit of ${MAX_RECORDS.toLocaleString("en")} records.`,
      );
    }
    if (wanted && !wanted[entry.position]) continue;
    const record = prepare(entry, oneRowPerCopy);
    records.push(record);
    rows += 1 + record.copies.length;
    if (rows >= ROWS_PER_BATCH || bytesRead - batchStart >= BYTES_PER_BATCH) {
      yield { records, oneRowPerCopy, bytesRead, problems: [] };
      [records, rows, batchStart] = [[], 0, bytesRead];
    }
  }
  yield { records, oneRowPerCopy, bytesRead, problems: file.closingProblems() };
}
