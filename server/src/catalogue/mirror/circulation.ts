import { serveQueue } from "../../controllers/circulation/queue";
import { loadItem } from "../../controllers/circulation/items";
import { loadCopies } from "../../controllers/circulation/copies";
import type { Scope } from "../../controllers/library";
import type { Db } from "../../models/store";
import type { CopyRow } from "../../models/tables/catalogue";
import { sameTitle, type Title } from "../../rules/reserving";
import { type Problem, quoted } from "../problems";
import { inChunks } from "./chunks";

/** The barcodes that are lent here, as against out on loan elsewhere. */
export async function lentAmong(db: Db, copies: CopyRow[]): Promise<Set<string>> {
  const out = copies.filter(({ status }) => status === "on_loan").map(({ barcode }) => barcode);
  const loans = await inChunks(out, (chunk) =>
    db
      .selectFrom("loans")
      .select("copyBarcode")
      .where("copyBarcode", "in", chunk)
      .where("returnedAt", "is", null)
      .execute(),
  );
  return new Set(loans.map(({ copyBarcode }) => copyBarcode));
}

/** The queues of these items that anyone is in. */
const queuesOf = (db: Db, itemIds: string[]): Promise<Title[]> =>
  inChunks([...new Set(itemIds)], (chunk) =>
    db
      .selectFrom("reservations")
      .select(["itemId", "volume"])
      .distinct()
      .where("itemId", "in", chunk)
      .where("closedAt", "is", null)
      .execute(),
  );

export const reservedAmong = async (db: Db, itemIds: string[]) =>
  new Set((await queuesOf(db, itemIds)).map(({ itemId }) => itemId));

/** A copy that was added has no `before`; one that was removed has no `after`. */
export interface CopyMove {
  before?: CopyRow;
  after?: CopyRow;
}

/** A queue follows its volume to a new label, unless it would have to be merged with another. */
async function followLabel({ db }: Scope, queue: Title, moves: CopyMove[], queues: Title[]) {
  const moved = moves.find(
    ({ before, after }) => before && sameTitle(before, queue) && after?.itemId === queue.itemId,
  )?.after;
  if (!moved || queues.some((other) => sameTitle(other, moved))) return;
  const lent = await lentAmong(
    db,
    await db
      .selectFrom("copies")
      .selectAll()
      .where("itemId", "=", moved.itemId)
      .where("volume", "=", moved.volume)
      .execute(),
  );
  // Someone in the queue might be the borrower, and nobody waits for what they have.
  if (lent.size) return;
  await db
    .updateTable("reservations")
    .set({ volume: moved.volume })
    .where("itemId", "=", queue.itemId)
    .where("volume", "=", queue.volume)
    .where("closedAt", "is", null)
    .execute();
  queue.volume = moved.volume;
}

/** Serves the queues that the moves bear on, and reports those that are left without a copy. */
export async function settleQueues(scope: Scope, moves: CopyMove[]): Promise<Problem[]> {
  const touched = moves.flatMap(({ before, after }) =>
    [before, after].flatMap((copy) => copy?.itemId ?? []),
  );
  const queues = await queuesOf(scope.db, touched);
  const problems: Problem[] = [];
  for (const queue of queues) {
    const copies = await loadCopies(scope, queue.itemId);
    const own = () => copies.filter((copy) => sameTitle(copy, queue));
    if (!own().length) await followLabel(scope, queue, moves, queues);
    if (own().some(({ loanable }) => loanable)) await serveQueue(scope, queue);
    else {
      const { title } = await loadItem(scope, queue.itemId);
      const what = queue.volume ? `volume ${quoted(queue.volume)}` : "this title";
      problems.push({
        code: "empty_queue",
        title,
        message: `Patrons are waiting for ${what}, which has no copy for loan any more`,
      });
    }
  }
  return problems;
}
