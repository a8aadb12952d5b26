import type { CopyRow } from "../../models/tables/catalogue";
import type { Db } from "../../models/store";
import { type Problem, type ProblemCode, quoted } from "../problems";
import { groupBy, inChunks } from "./chunks";
import { lentAmong, reservedAmong, settleQueues } from "./circulation";
import type { Run } from "./run";
import { UNLISTED, unlistTitles } from "./titles";

const TITLES_PER_STEP = 100;

/** With any of these, the export may list more than could be read from it. */
const DOUBTS: ProblemCode[] = ["damaged_record", "bad_barcode", "holdings_not_found"];

async function planRemoval(run: Run, db: Db, after: number) {
  const listings = await db
    .selectFrom("listings")
    .select(["serial", "contentKey"])
    .where("serial", ">", after)
    .where("serial", "<=", Math.min(after + TITLES_PER_STEP, run.lastOldSerial))
    .execute();
  const stored = await inChunks(
    listings.map(({ serial }) => String(serial)),
    (ids) => db.selectFrom("copies").selectAll().where("itemId", "in", ids).execute(),
  );
  const isListed = ({ barcode }: CopyRow) =>
    run.barcodes.positionOf(barcode) || run.spared.has(barcode);
  // A copy that was written off stays on record, so that no later export brings it back.
  const present = stored.filter((copy) => !copy.writtenOff);
  const unlisted = present.filter((copy) => !isListed(copy));
  const lent = await lentAmong(db, unlisted);
  const isBusy = (copy: CopyRow) => lent.has(copy.barcode) || copy.status === "on_hold";
  const copies = unlisted.filter((copy) => !isBusy(copy));
  const problems = unlisted.filter(isBusy).map(({ barcode }): Problem => {
    const message = `Copy ${quoted(barcode)} is lent or held here, but the export no longer lists it`;
    return { code: "conflict", barcode, message };
  });

  const unclaimed = listings.filter(
    ({ serial, contentKey }) => !run.claimed[serial] && contentKey !== UNLISTED,
  );
  const reserved = await reservedAmong(
    db,
    unclaimed.map(({ serial }) => String(serial)),
  );
  const stays = (copy: CopyRow) => isBusy(copy) || run.spared.has(copy.barcode);
  const staying = groupBy(present.filter(stays), (copy) => copy.itemId);
  const serials = unclaimed
    .map(({ serial }) => serial)
    .filter((serial) => !staying.has(String(serial)) && !reserved.has(String(serial)));
  return { copies, serials, problems };
}

function remove(run: Run, after: number) {
  return run.pace.write(async (scope) => {
    const plan = await planRemoval(run, scope.db, after);
    await inChunks(
      plan.copies.map(({ barcode }) => barcode),
      (barcodes) => scope.db.deleteFrom("copies").where("barcode", "in", barcodes).execute(),
    );
    await unlistTitles(scope.db, scope.engine, plan.serials);
    const queueProblems = await settleQueues(
      scope,
      plan.copies.map((before) => ({ before })),
    );
    return { ...plan, problems: [...plan.problems, ...queueProblems] };
  });
}

/** Removes the titles and copies that the file, taken as a full export, no longer lists. */
export async function removeUnlisted(run: Run) {
  const { report } = run;
  if (
    DOUBTS.some((code) => report.problemCounts[code]) ||
    (run.hadCopies && !report.copies) ||
    !report.items
  ) {
    const message =
      "Some records or copies could not be read, so the file does not count as a full export";
    return report.note({ code: "not_removed", message });
  }
  for (let after = 0; after < run.lastOldSerial; after += TITLES_PER_STEP) {
    let plan = await planRemoval(run, run.pace.db, after);
    if (!run.dryRun && (plan.copies.length || plan.serials.length)) {
      plan = await remove(run, after);
    }
    report.copyChanges.removed += plan.copies.length;
    report.itemChanges.removed += plan.serials.length;
    for (const problem of plan.problems) report.note(problem);
  }
}
