import {
  DAY,
  HISTORY_STEP,
  MEASURES,
  MINUTE,
  shownValue,
  toIso,
  type Reading,
  type ReadingInput,
} from "@library-patron/contract";
import { sql } from "kysely";
import type { ReadingRow } from "../../models/tables/conditions";
import { Refusal } from "../../rules/refusal";
import { inTransaction, readScope, type Library, type Scope } from "../library";

const READING_LIFETIME = 7 * DAY;
/** A gateway's clock may be this far ahead of ours. */
const CLOCK_DRIFT = MINUTE / 2;

export const readingView = (row: ReadingRow): Reading => ({ ...row, at: toIso(row.at) });

export async function recordReadings({ db, now }: Scope, readings: ReadingInput[]) {
  const areas = await db.selectFrom("areas").select("id").execute();
  const known = new Set(areas.map((area) => area.id));
  const rows = new Map<string, ReadingRow>();
  for (const [index, reading] of readings.entries()) {
    const { areaId, aqi } = reading;
    const at = reading.at === undefined ? now : Date.parse(reading.at);
    if (at > now + CLOCK_DRIFT) throw Refusal.ofField(`${index}.at`, "Must not be in the future");
    if (!known.has(areaId))
      throw new Refusal("unknown_area", undefined, `No area has the id ${areaId}`);
    rows.set(`${at} ${areaId}`, { ...reading, at, aqi: Math.round(aqi) });
  }
  await db
    .insertInto("readings")
    .values([...rows.values()])
    .onConflict((conflict) =>
      conflict
        .columns(["areaId", "at"])
        .doUpdateSet(({ ref }) =>
          Object.fromEntries(MEASURES.map((measure) => [measure, ref(`excluded.${measure}`)])),
        ),
    )
    .execute();
  return { accepted: rows.size };
}

/** By time of measurement, not of arrival, so a late reading displaces nothing. */
export async function latestReadings({ db }: Scope, areaIds?: string[]) {
  const areas = db
    .selectFrom("areas")
    .select("id")
    .select((outer) =>
      outer
        .selectFrom("readings as own")
        .select("own.at")
        .whereRef("own.areaId", "=", "areas.id")
        .orderBy("own.at", "desc")
        .limit(1)
        .as("at"),
    );
  // As a row value, this is one index lookup an area; as a join, planners scan the readings.
  const newest = areaIds ? areas.where("id", "in", areaIds) : areas;
  const rows = await db
    .selectFrom("readings")
    .selectAll()
    .where(sql<boolean>`("areaId", "at") in ${newest}`)
    .execute();
  return new Map(rows.map((row) => [row.areaId, row]));
}

export async function historyOf({ db, now }: Scope, areaId: string): Promise<Reading[]> {
  const means = await db
    .selectFrom("readings")
    .select(({ fn }) => [
      fn.max("at").as("at"),
      ...MEASURES.map((measure) =>
        sql<number>`avg(cast(${sql.ref(measure)} as double precision))`.as(measure),
      ),
    ])
    .where("areaId", "=", areaId)
    .where("at", ">=", now - DAY)
    .where("at", "<=", now + CLOCK_DRIFT)
    .groupBy(sql`readings."at" / ${sql.lit(HISTORY_STEP)}`)
    .orderBy(({ fn }) => fn.max("readings.at"))
    .execute();
  for (const mean of means)
    for (const measure of MEASURES) mean[measure] = shownValue(measure, mean[measure]);
  return means.map((mean) => readingView({ ...mean, areaId }));
}

/** An area's latest reading stays, however old, so that its card can say when it fell silent. */
export async function pruneReadings(library: Library): Promise<void> {
  for (const latest of (await latestReadings(await readScope(library))).values()) {
    await inTransaction(library, ({ db, now }) =>
      db
        .deleteFrom("readings")
        .where("areaId", "=", latest.areaId)
        .where("at", "<", Math.min(latest.at, now - READING_LIFETIME))
        .execute(),
    );
  }
}
