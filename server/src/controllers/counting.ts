import type { RefusalCode } from "@library-patron/contract";
import type { SelectQueryBuilder } from "kysely";
import { Refusal } from "../rules/refusal";

/** A query that selects nothing yet. */
type Rows<DB, TB extends keyof DB> = SelectQueryBuilder<DB, TB, object>;

export async function countRows<DB, TB extends keyof DB>(rows: Rows<DB, TB>): Promise<number> {
  const { count } = await rows
    .select(({ fn }) => fn.countAll().as("count"))
    .$castTo<{ count: number }>()
    .executeTakeFirstOrThrow();
  return count;
}

/** Refuses to add to a list that has reached its limit. */
export async function ensureRoomForOneMore<DB, TB extends keyof DB>(
  rows: Rows<DB, TB>,
  limit: number,
  code: RefusalCode,
): Promise<void> {
  if ((await countRows(rows)) >= limit) throw new Refusal(code, { limit });
}
