import type { Page, PageQuery } from "@library-patron/contract";
import { sql, type SelectQueryBuilder } from "kysely";
import { Refusal } from "../rules/refusal";

interface Order {
  /** A whole-number column, such as an instant. Index it together with `id`. */
  by: string;
  /** The id column, which breaks ties. */
  id: string;
  direction: "asc" | "desc";
}

/** One page of a query, by keyset: as quick at the end as at the start, and stable under change. */
export async function readPage<DB, TB extends keyof DB, Row, View>(
  query: SelectQueryBuilder<DB, TB, Row>,
  { by, id, direction }: Order,
  { cursor, limit }: PageQuery,
  view: (row: Row) => View,
): Promise<Page<View>> {
  if (cursor) {
    const [, key, lastId] = /^(-?\d{1,15})_(.+)$/.exec(cursor) ?? [];
    if (!lastId) throw Refusal.ofField("cursor", "Not a cursor of this list");
    const past = sql.raw(direction === "asc" ? ">" : "<");
    query = query.where(
      sql<boolean>`(${sql.ref(by)}, ${sql.ref(id)}) ${past} (${Number(key)}, ${lastId})`,
    );
  }
  const rows = await query
    .select(sql`${sql.ref(by)} || '_' || ${sql.ref(id)}`.as("cursor"))
    .orderBy(sql.ref(by), direction)
    .orderBy(sql.ref(id), direction)
    .limit(limit + 1)
    .$castTo<Row & { cursor: string }>()
    .execute();
  const page = rows.slice(0, limit);
  return { results: page.map(view), next: rows.length > limit ? page.at(-1)?.cursor : undefined };
}
