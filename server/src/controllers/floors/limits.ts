import type { SelectQueryBuilder } from "kysely";
import type { Tables } from "../../models/tables";
import { Refusal } from "../../rules/refusal";

/** The building's records are read whole, so each kind has a limit. */
export async function ensureRoomForOneMore<Table extends keyof Tables>(
  rows: SelectQueryBuilder<Tables, Table, object>,
  limit: number,
): Promise<void> {
  const { count } = await rows
    .select(({ fn }) => fn.countAll<number>().as("count"))
    .$castTo<{ count: number }>()
    .executeTakeFirstOrThrow();
  if (count >= limit) throw new Refusal("building_limit", { limit });
}
