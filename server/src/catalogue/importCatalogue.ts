import type { Library } from "../controllers/library";
import { textIndexOf } from "../models/catalogue/engines";
import { type BarcodeTally, betterPreset } from "./marc/layoutCheck";
import { admit } from "./mirror/admit";
import { FirstSeen } from "./mirror/FirstSeen";
import { mirrorBatch } from "./mirror/mirrorBatch";
import { Pace } from "./mirror/Pace";
import { removeUnlisted } from "./mirror/removeUnlisted";
import { isUndecided, type Run } from "./mirror/run";
import { lastSerialOf } from "./mirror/titles";
import { fileStats, type ReadOptions } from "./openCatalogueFile";
import { ImportRefusal, type Problem } from "./problems";
import { rowsOf } from "./reading/prepare";
import { readBatches, type Reading } from "./reading/readBatches";
import { readInThreads } from "./reading/readInThreads";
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

/** Below this, starting a thread takes longer than it saves. */
export const THREADED_FROM_BYTES = 4_000_000;
/** Compacting rewrites the whole text index, which a few changes do not repay. */
const SHARE_WORTH_COMPACTING = 0.05;
const LEAST_WORTH_COMPACTING = 1000;

async function startRun(library: Library, dryRun: boolean): Promise<Run> {
  const { db } = library.store;
  const lastSerial = await lastSerialOf(db);
  return {
    pace: new Pace(library),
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

/** Without `wanted`, the first reading; with it, the second. */
async function readThrough(
  run: Run,
  reading: Reading,
  size: number,
  { onProgress }: ImportOptions,
) {
  const isFirst = !reading.wanted;
  const note = (problem: Problem) => isFirst && run.report.note(problem);
  const read = size < THREADED_FROM_BYTES ? readBatches : readInThreads;
  const tallies: BarcodeTally[] = [];
  async function* admitted() {
    for await (const { records, oneRowPerCopy, bytesRead, barcodes } of read(reading)) {
      onProgress?.({ step: isFirst ? "Reading" : "Matching", bytesRead, size });
      if (barcodes) tallies.push(barcodes);
      yield records.flatMap((record) => admit(run, record, oneRowPerCopy, note) ?? []);
    }
  }
  const mayAdd = !isFirst || run.lastOldSerial === 0;
  const portions = run.pace.portions(admitted(), rowsOf);
  if (run.dryRun) for await (const portion of portions) await mirrorBatch(run, portion, mayAdd);
  else await run.pace.forEach(portions, (portion) => mirrorBatch(run, portion, mayAdd));
  const advice = betterPreset(tallies);
  if (advice) note(advice);
}

async function compactIndex({ pace, report, lastSerial }: Run) {
  const { added, changed, removed } = report.itemChanges;
  if (
    added + changed + removed <
    Math.max(LEAST_WORTH_COMPACTING, lastSerial * SHARE_WORTH_COMPACTING)
  )
    return;
  let isFirstStep = true;
  while (
    await pace.write(({ db, engine }, company) =>
      textIndexOf(engine).compact(db, company, isFirstStep),
    )
  )
    isFirstStep = false;
}

/** Mirrors a catalogue export. Throws an `ImportRefusal` if the file as a whole is unfit. */
export async function importCatalogue(
  library: Library,
  filePath: string,
  options: ImportOptions = {},
): Promise<Report> {
  const { size, mtimeMs } = await fileStats(filePath);
  const reading = { path: filePath, holdings: options.holdings, encoding: options.encoding };
  const run = await startRun(library, options.dryRun ?? false);
  const { report } = run;
  async function checkUnchanged() {
    if ((await fileStats(filePath)).mtimeMs === mtimeMs) return;
    throw new ImportRefusal("The file changed while it was being imported. Import it again.");
  }

  await readThrough(run, reading, size, options);
  await checkUnchanged();
  const damage = report.problems.find(({ code }) => code === "damaged_record");
  if (damage && run.serialAt.length === 0) {
    throw new ImportRefusal(
      `No record of the file can be read. The first says: ${damage.message}.`,
    );
  }
  // The first reading settles the records whose item is certain. The others wait for a second
  // one, by when it is known which items the rest of the file claims.
  const wanted = Uint8Array.from(run.serialAt, (serial) => Number(isUndecided(serial)));
  if (wanted.includes(1)) {
    await readThrough(run, { ...reading, wanted }, size, options);
    await checkUnchanged();
  }
  if (options.removeUnlisted) await removeUnlisted(run);
  if (!run.dryRun) await compactIndex(run);
  return report;
}
