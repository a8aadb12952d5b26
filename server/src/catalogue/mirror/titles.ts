import type { Scope } from "../../controllers/library";
import type { Company } from "../../models/catalogue/bulkWriting";
import { textIndexOf } from "../../models/catalogue/engines";
import { insertRows } from "../../models/catalogue/insertRows";
import { rankOf } from "../../models/catalogue/rank";
import type { Db, Engine } from "../../models/store";
import { inChunks } from "./chunks";
import type { Incoming } from "./run";

/** The content key of a title that a full export no longer lists. No description has it. */
export const UNLISTED = -1;

export function titleRows(serial: number, { title }: Incoming) {
  const { item, sourceId, descriptionKey, contentKey, tokens } = title;
  const rank = rankOf(title.titleWordCount, item.year, serial);
  return {
    item: { id: String(serial), ...item },
    listing: { serial, sourceId, descriptionKey, contentKey, rank, tokens },
  };
}
export type TitleRows = ReturnType<typeof titleRows>;

const indexed = (db: Db, serials: number[]) =>
  inChunks(serials, (chunk) =>
    db
      .selectFrom("listings")
      .select(["rank", "tokens"])
      .where("serial", "in", chunk)
      .where("contentKey", "!=", UNLISTED)
      .execute(),
  );

/** The added titles reach the text index through `indexingNewTitles`. */
export async function writeTitles(
  db: Db,
  engine: Engine,
  added: TitleRows[],
  changed: TitleRows[],
) {
  const outdated = await indexed(
    db,
    changed.map(({ listing }) => listing.serial),
  );
  await insertRows(
    db,
    engine,
    "items",
    added.map(({ item }) => item),
  );
  await insertRows(
    db,
    engine,
    "listings",
    added.map(({ listing }) => listing),
  );
  for (const { item, listing } of changed) {
    const [{ id, ...itemColumns }, { serial, ...listingColumns }] = [item, listing];
    await db.updateTable("items").set(itemColumns).where("id", "=", id).execute();
    await db.updateTable("listings").set(listingColumns).where("serial", "=", serial).execute();
  }
  await textIndexOf(engine).replace(
    db,
    outdated,
    changed.map(({ listing }) => listing),
  );
}

/** Does a transaction's work, then indexes the titles that it added: all at once is far quicker. */
export async function indexingNewTitles<Result>(
  { db, engine }: Scope,
  company: Company,
  work: () => Promise<Result>,
): Promise<Result> {
  const before = await lastSerialOf(db);
  await textIndexOf(engine).tune(db, company);
  const result = await work();
  await textIndexOf(engine).addAfter(db, before);
  return result;
}

/** Takes titles out of search. The items stay, for loan history and in case they come back. */
export async function unlistTitles(db: Db, engine: Engine, serials: number[]) {
  await textIndexOf(engine).replace(db, await indexed(db, serials), []);
  await inChunks(serials, (chunk) =>
    db
      .updateTable("listings")
      .set({ contentKey: UNLISTED, tokens: "" })
      .where("serial", "in", chunk)
      .execute(),
  );
}

export async function lastSerialOf(db: Db): Promise<number> {
  const last = await db
    .selectFrom("listings")
    .select("serial")
    .orderBy("serial", "desc")
    .limit(1)
    .executeTakeFirst();
  return last?.serial ?? 0;
}
