import {
  CONDITION_LIMITS,
  DONE,
  isStale,
  type Area,
  type AreaFields,
  type AreaHistory,
} from "@library-patron/contract";
import { newId } from "../../models/ids";
import { alphabetically } from "../../rules/alphabet";
import { notFound } from "../../rules/refusal";
import { ensureRoomForOneMore } from "../counting";
import { placeOf } from "../floors/places";
import type { Scope } from "../library";
import { historyOf, latestReadings, readingView } from "./readings";

/** Every area, or those of `ids` that still exist. */
export async function listAreas(scope: Scope, ids?: string[]): Promise<Area[]> {
  if (ids?.length === 0) return [];
  const all = scope.db
    .selectFrom("areas")
    .leftJoin("floors", "floors.id", "areas.floorId")
    .selectAll("areas")
    .select("floors.name as floorName");
  const areas = await (ids ? all.where("areas.id", "in", ids) : all).execute();
  const latest = await latestReadings(scope, ids);
  return areas
    .sort((a, b) => alphabetically(a.name, b.name))
    .map((area) => {
      const reading = latest.get(area.id);
      const stale = isStale(reading?.at, scope.now);
      return { ...area, latest: reading ? readingView(reading) : null, stale };
    });
}

export async function readArea(scope: Scope, id: string): Promise<Area> {
  const [area] = await listAreas(scope, [id]);
  if (!area) throw notFound();
  return area;
}

export async function readAreaHistory(scope: Scope, id: string): Promise<AreaHistory> {
  return { ...(await readArea(scope, id)), history: await historyOf(scope, id) };
}

export async function createArea(scope: Scope, fields: AreaFields): Promise<Area> {
  await ensureRoomForOneMore(
    scope.db.selectFrom("areas"),
    CONDITION_LIMITS.areas,
    "building_limit",
  );
  const row = { id: newId(), name: fields.name, ...(await placeOf(scope, fields)) };
  await scope.db.insertInto("areas").values(row).execute();
  return readArea(scope, row.id);
}

export async function replaceArea(scope: Scope, id: string, fields: AreaFields): Promise<Area> {
  const change = { name: fields.name, ...(await placeOf(scope, fields)) };
  await scope.db.updateTable("areas").set(change).where("id", "=", id).execute();
  return readArea(scope, id);
}

export async function removeArea(scope: Scope, id: string) {
  await readArea(scope, id);
  await scope.db.deleteFrom("areas").where("id", "=", id).execute();
  return DONE;
}
