import { ImportRefusal, type Problem } from "../problems";
import { settleQueues } from "./circulation";
import {
  type CopyPlan,
  type PlacedCopy,
  planCopies,
  refreshPlan,
  storedCopies,
  writeCopies,
} from "./copies";
import {
  certainRecogniser,
  likelyRecogniser,
  type Recogniser,
  rememberLaterOwners,
} from "./recognise";
import { type Incoming, isUndecided, type Run } from "./run";
import { lastSerialOf, titleRows, type TitleRows, writeTitles } from "./titles";

interface TitlePlan {
  added: TitleRows[];
  changed: TitleRows[];
  copies: PlacedCopy[];
}

function planTitles(
  run: Run,
  records: Incoming[],
  recognise: Recogniser,
  mayAdd: boolean,
): TitlePlan {
  const plan: TitlePlan = { added: [], changed: [], copies: [] };

  function serialFor(record: Incoming): number {
    if (record.firstPosition !== record.position)
      return run.serialAt[record.firstPosition] ?? -record.firstPosition;
    const old = recognise(record);
    if (old) {
      run.claimed[old.serial] = 1;
      if (old.contentKey !== record.title.contentKey)
        plan.changed.push(titleRows(old.serial, record));
    } else if (mayAdd) plan.added.push(titleRows(++run.lastSerial, record));
    else return -record.position;
    run.report.items++;
    return old?.serial ?? run.lastSerial;
  }

  for (const record of records) {
    const serial = (run.serialAt[record.position] = serialFor(record));
    if (isUndecided(serial)) continue;
    const itemId = String(serial);
    for (const exported of record.copies) plan.copies.push({ exported, itemId, record });
  }
  return plan;
}

function write(run: Run, titles: TitlePlan, planned: CopyPlan) {
  return run.pace.write(async (scope) => {
    const { db, engine } = scope;
    if ((await lastSerialOf(db)) !== run.lastSerial - titles.added.length) {
      throw new ImportRefusal(
        "Another import is changing this catalogue. Run this one again after it.",
      );
    }
    const copies = await refreshPlan(db, planned);
    await writeTitles(db, engine, titles.added, titles.changed);
    await writeCopies(db, engine, copies);
    const ofOldTitles = copies.added.filter(({ itemId }) => Number(itemId) <= run.lastOldSerial);
    const moves = [...ofOldTitles.map((after) => ({ after })), ...copies.changed];
    return { copies, queueProblems: await settleQueues(scope, moves) };
  });
}

/**
 * Mirrors some records in one transaction. All the thinking is done before it, so the lock is
 * held for the writes alone, and not at all for records that have not changed.
 */
export async function mirrorBatch(run: Run, records: Incoming[], isLastReading: boolean) {
  const { db } = run.pace;
  const barcodes = records.flatMap(({ copies }) => copies.map(({ barcode }) => barcode));
  const stored = await storedCopies(db, run.hadCopies ? barcodes : []);
  const recogniser = isLastReading ? likelyRecogniser : certainRecogniser;
  const recognise = run.lastOldSerial ? await recogniser(run, records, stored) : () => undefined;
  const titles = planTitles(run, records, recognise, isLastReading);
  if (!isLastReading) rememberLaterOwners(run, records, stored);
  let copies = await planCopies(db, titles.copies, stored);
  let queueProblems: Problem[] = [];

  const hasChanges = [titles.added, titles.changed, copies.added, copies.changed].some(
    ({ length }) => length,
  );
  if (hasChanges && !run.dryRun) ({ copies, queueProblems } = await write(run, titles, copies));

  const { report } = run;
  report.copies += titles.copies.length;
  report.itemChanges.added += titles.added.length;
  report.itemChanges.changed += titles.changed.length;
  report.copyChanges.added += copies.added.length;
  report.copyChanges.changed += copies.changed.length;
  for (const problem of [...copies.conflicts.values(), ...queueProblems]) report.note(problem);
}
