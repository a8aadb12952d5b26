import { newId } from "../../models/ids";
import { shelvingTask } from "../../rules/shelving";
import type { Scope } from "../library";

/** A copy in somebody's hand needs nothing more that was asked for it. */
export async function clearTasks({ db }: Scope, barcode: string): Promise<void> {
  await db.deleteFrom("deskTasks").where("barcode", "=", barcode).execute();
}

/** Asks staff to move or re-label a copy, in place of any earlier request to move it. */
export async function requestShelving(
  { db, now }: Scope,
  barcode: string,
  move: Parameters<typeof shelvingTask>[0],
): Promise<void> {
  const undone = await db
    .deleteFrom("deskTasks")
    .where("barcode", "=", barcode)
    .where("kind", "!=", "check_return")
    .returning("oldPickupCode")
    .executeTakeFirst();
  // If the earlier task was never done, the copy is still where that task would have found it.
  const actual = { ...move, ...undone };
  await db
    .insertInto("deskTasks")
    .values({ ...actual, ...shelvingTask(actual), id: newId(), barcode, createdAt: now })
    .execute();
}

/** Asks staff to look into a drop point's report that could not be acted on. */
export async function requestReturnCheck({ db, now }: Scope, barcode: string, reportedAt: number) {
  await db
    .deleteFrom("deskTasks")
    .where("barcode", "=", barcode)
    .where("kind", "=", "check_return")
    .execute();
  await db
    .insertInto("deskTasks")
    .values({
      id: newId(),
      list: "drop_point",
      kind: "check_return",
      barcode,
      reportedAt,
      createdAt: now,
    })
    .execute();
}
