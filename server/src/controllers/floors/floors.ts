import {
  DONE,
  floorCalls,
  pathOf,
  PLAN_LIMITS,
  type Floor,
  type FloorFields,
  type Pin,
} from "@library-patron/contract";
import { newId } from "../../models/ids";
import type { FloorRow } from "../../models/tables/floors";
import { notFound, Refusal } from "../../rules/refusal";
import type { Scope } from "../library";
import { ensureRoomForOneMore } from "../counting";

/** Pins can be placed on this blank sheet until a plan is uploaded. */
const BLANK_PLAN = { width: 1500, height: 1000, planHash: null };

const floorView = ({ planHash, ...floor }: FloorRow, pins: Pin[]): Floor => ({
  ...floor,
  planImageUrl: planHash && `${pathOf(floorCalls.readPlan, floor)}?version=${planHash}`,
  pins: pins.filter((pin) => pin.floorId === floor.id),
});

const allPins = ({ db }: Scope) => db.selectFrom("pins").selectAll().orderBy("id");

export const loadFloor = ({ db }: Scope, id: string): Promise<FloorRow> =>
  db.selectFrom("floors").selectAll().where("id", "=", id).executeTakeFirstOrThrow(notFound);

export const readFloor = async (scope: Scope, id: string): Promise<Floor> =>
  floorView(await loadFloor(scope, id), await allPins(scope).where("floorId", "=", id).execute());

export async function listFloors(scope: Scope): Promise<Floor[]> {
  const floors = await scope.db.selectFrom("floors").selectAll().orderBy("level").execute();
  const pins = await allPins(scope).execute();
  return floors.map((floor) => floorView(floor, pins));
}

async function ensureLevelFree({ db }: Scope, level: number, ownId?: string) {
  const holder = await db
    .selectFrom("floors")
    .select("id")
    .where("level", "=", level)
    .executeTakeFirst();
  if (holder && holder.id !== ownId) throw new Refusal("level_taken");
}

export async function createFloor(scope: Scope, fields: FloorFields): Promise<Floor> {
  await ensureRoomForOneMore(scope.db.selectFrom("floors"), PLAN_LIMITS.floors, "building_limit");
  await ensureLevelFree(scope, fields.level);
  const row = { id: newId(), ...fields, ...BLANK_PLAN };
  await scope.db.insertInto("floors").values(row).execute();
  return floorView(row, []);
}

export async function replaceFloor(scope: Scope, id: string, fields: FloorFields): Promise<Floor> {
  await loadFloor(scope, id);
  await ensureLevelFree(scope, fields.level, id);
  await scope.db.updateTable("floors").set(fields).where("id", "=", id).execute();
  return readFloor(scope, id);
}

export async function removeFloor(scope: Scope, id: string) {
  await loadFloor(scope, id);
  await scope.db.deleteFrom("floors").where("id", "=", id).execute();
  return DONE;
}
