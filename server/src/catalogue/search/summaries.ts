import type { ItemSummary } from "@library-patron/contract";
import { sql } from "kysely";
import { itemSummary } from "../../controllers/circulation/items";
import { prebuilt } from "../../models/prebuilt";
import type { Db } from "../../models/store";

const copiesOfItem = sql`select count(*) from copies where ${sql.ref("copies.itemId")} = items.id`;

const countedItems = prebuilt((db, ...ids: string[]) =>
  db
    .selectFrom("items")
    .selectAll()
    .select([
      sql<number>`(${copiesOfItem})`.as("copyCount"),
      sql<number>`(${copiesOfItem} and status = 'available' and loanable = 1)`.as("availableCount"),
    ])
    .where("id", "in", ids),
);

/** In the order of `ids`. */
export async function summariesOf(db: Db, ids: string[]): Promise<ItemSummary[]> {
  if (!ids.length) return [];
  const rows = await countedItems(db, ...ids);
  return rows
    .sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id))
    .map((row) => itemSummary(row, row));
}
