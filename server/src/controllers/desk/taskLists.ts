import {
  DONE,
  toIso,
  toIsoOrNull,
  type DeskTask,
  type Page,
  type PageQuery,
  type TaskList,
} from "@library-patron/contract";
import { readPage } from "../../models/paging";
import { record } from "../activity";
import type { Scope } from "../library";

export function listTasks(
  { db }: Scope,
  query: PageQuery & { list: TaskList },
): Promise<Page<DeskTask>> {
  const tasks = db
    .selectFrom("deskTasks")
    .innerJoin("copies", "copies.barcode", "deskTasks.barcode")
    .innerJoin("items", "items.id", "copies.itemId")
    .selectAll("deskTasks")
    .select(["items.title", "copies.shelfMark", "copies.location"])
    .where("list", "=", query.list);
  const order = { by: "deskTasks.createdAt", id: "deskTasks.id", direction: "asc" } as const;
  return readPage(tasks, order, query, (task) => ({
    ...task,
    reportedAt: toIsoOrNull(task.reportedAt),
    createdAt: toIso(task.createdAt),
  }));
}

/** A task that a colleague has already ticked off is passed over. */
export async function finishTasks(scope: Scope, ids: string[]) {
  const finished = await scope.db
    .deleteFrom("deskTasks")
    .where("id", "in", ids)
    .returning("barcode")
    .execute();
  for (const { barcode } of finished) await record(scope, "task_done", { barcode });
  return DONE;
}
