import { sql } from "kysely";
import type { Db } from "../store";
import type { Company } from "./bulkWriting";
import { PREFIX_LENGTHS } from "./fts5Query";
import { countOf, ranksOf } from "./sqliteSearch";
import type { IndexedTitle, TextIndex } from "./textIndex";

/** Pages merged in one step, during which no one else can write. */
const PAGES_PER_STEP: Record<Company, number> = { busy: 40, idle: 150, none: 5000 };

/** FTS5 writes out a segment whenever a row id is lower than the one before it. */
const inRankOrder = (titles: IndexedTitle[]) =>
  JSON.stringify(
    titles.toSorted((a, b) => a.rank - b.rank).map(({ rank, tokens }) => [rank, tokens]),
  );

async function totalChanges(db: Db) {
  const { rows } = await sql<{ count: number }>`select total_changes() as count`.execute(db);
  return rows[0]?.count ?? 0;
}

/** A negative number starts a merge of all segments; a positive one carries on with what is due. */
const merge = (db: Db, pages: number) =>
  sql`insert into words(words, rank) values ('merge', ${sql.lit(pages)})`.execute(db);

export const sqliteIndex: TextIndex = {
  async create(db) {
    // Only which title has which token is kept.
    await sql`create virtual table words using fts5(
      tokens, content='', columnsize=0, detail=none, tokenize='ascii', prefix=${sql.lit(PREFIX_LENGTHS.join(" "))})`.execute(
      db,
    );
    await sql`create virtual table vocabulary using fts5vocab(words, instance)`.execute(db);
    await sql`insert into words(words, rank) values ('automerge', 8)`.execute(db);
    await sql`insert into words(words, rank) values ('hashsize', 8000000)`.execute(db);
  },

  async tune(db, company) {
    const settings = {
      // With nobody searching, one merge at the end will do. For a busy server, FTS5's own steps
      // are too long, so each transaction takes a short one instead.
      automerge: company === "idle" ? 8 : 0,
      usermerge: 8,
      // At this many segments FTS5 merges them all at once, however long that holds the lock.
      crisismerge: 1000,
      hashsize: 16_000_000,
    };
    for (const [name, value] of Object.entries(settings))
      await sql`insert into words(words, rank) values (${name}, ${sql.lit(value)})`.execute(db);
    if (company === "busy") await merge(db, PAGES_PER_STEP.busy);
  },

  async addAfter(db, serial) {
    await sql`insert into words(rowid, tokens)
      select rank, tokens from listings where serial > ${serial} order by rank`.execute(db);
  },

  async replace(db, removed, added) {
    if (!removed.length && !added.length) return;
    await sql`insert into words(words, rowid, tokens)
      select 'delete', value ->> 0, value ->> 1 from json_each(${inRankOrder(removed)})`.execute(
      db,
    );
    await sql`insert into words(rowid, tokens)
      select value ->> 0, value ->> 1 from json_each(${inRankOrder(added)})`.execute(db);
  },

  async compact(db, company, isFirstStep) {
    const before = await totalChanges(db);
    await merge(db, PAGES_PER_STEP[company] * (isFirstStep ? -1 : 1));
    return (await totalChanges(db)) - before > 1;
  },

  ranks: ranksOf,
  count: countOf,
};
