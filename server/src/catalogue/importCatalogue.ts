import { setTimeout } from "node:timers/promises";
import { inTransaction, type Library } from "../controllers/library";
import { textIndexOf } from "../models/catalogue/engines";
import { MAX_RECORDS } from "./limits";
import { admit } from "./mirror/admit";
import { FirstSeen } from "./mirror/FirstSeen";
import { mirrorBatch } from "./mirror/mirrorBatch";
import { removeUnlisted } from "./mirror/removeUnlisted";
import { GAP_MS, type Incoming, isUndecided, type Run } from "./mirror/run";
import { lastSerialOf } from "./mirror/titles";
import { openCatalogueFile, type ReadOptions } from "./openCatalogueFile";
import { ImportRefusal, type Problem } from "./problems";
import type { CatalogueFile } from "./records";
import { Report } from "./Report";

export interface Progress {
  step: "Reading" | "Matching";
  bytesRead: number;
  size: number;
}

export interface ImportOptions extends ReadOptions {
  dryRun?: boolean;
  /** Takes the file as a full export, and removes what it no longer lists. */
  removeUnlisted?: boolean;
  onProgress?: (progress: Progress) => void;
}

/** Titles and copies in one transaction: about a tenth of a second of holding the lock. */
const ROWS_PER_BATCH = 3000;
/** Compacting rewrites the whole text index, which a few changes do not repay. */
const SHARE_WORTH_COMPACTING = 0.05;
const LEAST_WORTH_COMPACTING = 1000;

async function startRun(library: Library, dryRun: boolean): Promise<Run> {
  const { db } = library.store;
  const lastSerial = await lastSerialOf(db);
  return {
    library,
    dryRun,
    report: new Report(),
    lastOldSerial: lastSerial,
    lastSerial,
    hadCopies: Boolean(await db.selectFrom("copies").select("barcode").limit(1).executeTakeFirst()),
    claimed: new Uint8Array(lastSerial + 1),
    serialAt: [],
    laterOwners: new Map(),
    barcodes: new FirstSeen(),
    identities: new FirstSeen(),
    spared: new Set(),
  };
}

/**
 * The first reading settles the records whose item is certain. The others wait for a second one,
 * by when it is known which items the rest of the file claims.
 */
async function readThrough(
  run: Run,
  file: CatalogueFile,
  step: Progress["step"],
  { onProgress }: ImportOptions,
) {
  const isFirst = step === "Reading";
  const isLast = !isFirst || run.lastOldSerial === 0;
  const note = (problem: Problem) => isFirst && run.report.note(problem);
  let batch: Incoming[] = [];
  let rows = 0;
  for await (const entry of file.entries((bytesRead) =>
    onProgress?.({ step, bytesRead, size: file.size }),
  )) {
    if (entry.position > MAX_RECORDS) {
      throw new ImportRefusal(
        `The file has more than the limit of ${MAX_RECORDS.toLocaleString("en")} records.`,
      );
    }
    if (!isFirst && !isUndecided(run.serialAt[entry.position])) continue;
    const record = admit(run, entry, file.oneRowPerCopy, note);
    if (!record) continue;
    batch.push(record);
    rows += 1 + record.copies.length;
    if (rows >= ROWS_PER_BATCH) {
      await mirrorBatch(run, batch, isLast);
      [batch, rows] = [[], 0];
    }
  }
  await mirrorBatch(run, batch, isLast);
}

async function compactIndex({ library, report, lastSerial }: Run) {
  const { added, changed, removed } = report.itemChanges;
  if (
    added + changed + removed <
    Math.max(LEAST_WORTH_COMPACTING, lastSerial * SHARE_WORTH_COMPACTING)
  )
    return;
  const index = textIndexOf(library.store.engine);
  for (
    let isFirst = true;
    await inTransaction(library, ({ db }) => index.compact(db, isFirst));
    isFirst = false
  ) {
    await setTimeout(GAP_MS);
  }
}

/** Mirrors a catalogue export. Throws an `ImportRefusal` if the file as a whole is unfit. */
export async function importCatalogue(
  library: Library,
  filePath: string,
  options: ImportOptions = {},
): Promise<Report> {
  const file = await openCatalogueFile(filePath, options);
  const run = await startRun(library, options.dryRun ?? false);
  const { report } = run;

  await readThrough(run, file, "Reading", options);
  for (const problem of file.closingProblems()) report.note(problem);
  const damage = report.problems.find(({ code }) => code === "damaged_record");
  if (damage && run.serialAt.length === 0) {
    throw new ImportRefusal(
      `No record of the file can be read. The first says: ${damage.message}.`,
    );
  }
  if (run.serialAt.some((serial) => isUndecided(serial)))
    await readThrough(run, file, "Matching", options);
  if (options.removeUnlisted) await removeUnlisted(run);
  if (!run.dryRun) await compactIndex(run);
  return report;
}
