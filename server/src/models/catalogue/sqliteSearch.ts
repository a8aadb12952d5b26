import { setImmediate as giveWay } from "node:timers/promises";
import { sql } from "kysely";
import { prebuilt } from "../prebuilt";
import type { Db } from "../store";
import { fts5Query, isGathered } from "./fts5Query";
import { nextRankIn, SERIALS } from "./rank";
import { hasYears, isNarrowed, narrowedBy, type Selection } from "./textIndex";

/** Matches that one statement tries against the filters: a few milliseconds of the server's time. */
const SLICE = 1200;
const FIRST_SLICE = 300;
const EVERY_MATCH = SERIALS;

const matchesFrom = (query: string, from: number) => sql`
  select rowid as found from words where words match ${query} and rowid >= cast(${from} as integer)
  order by rowid`;

const matches = prebuilt((db, query: string, from: number, limit: number) => ({
  compile: () => sql<{ found: number }>`${matchesFrom(query, from)} limit ${limit}`.compile(db),
}));

/** Long titles are likelier to have all of several words, so a count that starts there ends sooner. */
const matchCount = prebuilt((db, query: string, upTo: number) => ({
  compile: () =>
    sql<{ count: number }>`select count(*) as count from (
      select 1 from words where words match ${query} order by rowid desc limit ${upTo})`.compile(
      db,
    ),
}));

/** Filters may refuse a million matches in a row, so other calls get a turn between slices. */
async function narrowedRanks(
  db: Db,
  query: string,
  { narrowing }: Selection,
  start: number,
  limit: number,
) {
  const ranks: number[] = [];
  let from = start;
  for (
    let size = isGathered(query) ? EVERY_MATCH : FIRST_SLICE;
    ;
    size = Math.min(2 * size, SLICE)
  ) {
    if (hasYears(narrowing)) from = nextRankIn(from, narrowing.yearFrom, narrowing.yearTo);
    const { rows } = await sql<{ passed: string; tried: number; last: number }>`
      with slice as materialized (${matchesFrom(query, from)} limit ${size})
      select count(*) as tried, max(found) as last, (
        select json_group_array(found) from (
          select found from slice where ${narrowedBy(sql`found`, narrowing)}
          limit ${limit - ranks.length})
      ) as passed from slice`.execute(db);
    const { passed = "[]", tried = 0, last = 0 } = rows[0] ?? {};
    ranks.push(...(JSON.parse(passed) as number[]));
    if (ranks.length === limit || tried < size) return ranks;
    from = last + 1;
    await giveWay();
  }
}

export async function ranksOf(db: Db, selection: Selection, after: number, limit: number) {
  const query = await fts5Query(db, selection.match);
  if (isNarrowed(selection.narrowing)) return narrowedRanks(db, query, selection, after + 1, limit);
  return (await matches(db, query, after + 1, limit)).map(({ found }) => found);
}

export async function countOf(db: Db, selection: Selection, upTo: number) {
  if (isNarrowed(selection.narrowing)) return (await ranksOf(db, selection, 0, upTo)).length;
  const [row] = await matchCount(db, await fts5Query(db, selection.match), upTo);
  return row?.count ?? 0;
}
