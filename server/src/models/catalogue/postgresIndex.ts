import { type RawBuilder, sql } from "kysely";
import type { Db } from "../store";
import { type MatchSyntax, writeMatch } from "./match";
import { narrowedBy, type Selection, type TextIndex } from "./textIndex";

const TSQUERY: MatchSyntax = {
  token: (token, prefix) => `'${token}'${prefix ? ":*" : ""}`,
  and: " & ",
  or: " | ",
  except: " & !",
};

/** Fewer matches than these are simply sorted. */
const FEW_MATCHES = 300;
/** How far the index of ranks is walked, in the hope of filling a page with frequent words. */
const WALKED_ROWS = 5000;

async function ranksOf(db: Db, query: RawBuilder<{ rank: number }>) {
  return (await query.execute(db)).rows.map(({ rank }) => rank);
}

const matching = ({ match, narrowing }: Selection) =>
  sql`words @@ ${writeMatch(match, TSQUERY)}::tsquery and ${narrowedBy(sql`rank`, narrowing)}`;

export const postgresIndex: TextIndex = {
  async create(db) {
    // The tokens are taken as they are: PostgreSQL's own parser would split some of them again.
    await sql`alter table listings add column words tsvector
      generated always as (array_to_tsvector(string_to_array(tokens, ' '))) stored`.execute(db);
    await sql`create index listings_words on listings using gin (words)`.execute(db);
    await sql`create index listings_rank on listings (rank)`.execute(db);
  },

  tune: async () => undefined,

  // The generated column follows `listings` by itself.
  addAfter: async () => undefined,
  replace: async () => undefined,

  async compact(db) {
    await sql`select gin_clean_pending_list('listings_words')`.execute(db);
    await sql`analyze listings, items, copies`.execute(db);
    return false;
  },

  async ranks(db, selection, after, limit) {
    // "+ 0" keeps the planner off the index of ranks, which it would walk to its end for words
    // that are common alone and rare together.
    const everyMatch = sql`select rank from listings where ${matching(selection)} and rank + 0 > ${after}`;
    const some = await ranksOf(db, sql`${everyMatch} limit ${FEW_MATCHES}`);
    if (some.length < FEW_MATCHES) return some.sort((a, b) => a - b).slice(0, limit);

    const nearby = await ranksOf(
      db,
      sql`select rank from (
        select rank, words from listings where rank > ${after} order by rank limit ${WALKED_ROWS}
      ) as walked where ${matching(selection)} order by rank limit ${limit}`,
    );
    if (nearby.length === limit) return nearby;
    return ranksOf(db, sql`${everyMatch} order by rank + 0 limit ${limit}`);
  },

  async count(db, selection, upTo) {
    const found = sql<{
      rank: number;
    }>`select rank from listings where ${matching(selection)} limit ${upTo}`;
    return (await ranksOf(db, found)).length;
  },
};
