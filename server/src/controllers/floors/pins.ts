import { DONE, PLAN_LIMITS, type Pin, type PinFields } from "@library-patron/contract";
import { newId } from "../../models/ids";
import { notFound, Refusal } from "../../rules/refusal";
import type { Scope } from "../library";
import { loadFloor } from "./floors";
import { ensureRoomForOneMore } from "../counting";

export const loadPin = ({ db }: Scope, id: string): Promise<Pin> =>
  db.selectFrom("pins").selectAll().where("id", "=", id).executeTakeFirstOrThrow(notFound);

async function checked(scope: Scope, pin: Pin): Promise<Pin> {
  const { width, height } = await loadFloor(scope, pin.floorId);
  if (pin.x > width) throw Refusal.ofField("x", `The plan is ${width} pixels wide`);
  if (pin.y > height) throw Refusal.ofField("y", `The plan is ${height} pixels high`);
  return { ...pin, landmark: pin.kind === "service" ? pin.landmark : null };
}

export async function createPin(scope: Scope, fields: Omit<Pin, "id">): Promise<Pin> {
  const pin = await checked(scope, { ...fields, id: newId() });
  const onFloor = scope.db.selectFrom("pins").where("floorId", "=", pin.floorId);
  await ensureRoomForOneMore(onFloor, PLAN_LIMITS.pinsAFloor, "building_limit");
  await scope.db.insertInto("pins").values(pin).execute();
  return pin;
}

export async function replacePin(scope: Scope, id: string, fields: PinFields): Promise<Pin> {
  const pin = await checked(scope, { ...(await loadPin(scope, id)), ...fields });
  const ranges = scope.db.selectFrom("shelfRanges").select("id").where("pinId", "=", id);
  if (pin.kind !== "shelf" && (await ranges.executeTakeFirst())) throw new Refusal("not_a_shelf");
  await scope.db.updateTable("pins").set(pin).where("id", "=", id).execute();
  return pin;
}

export async function removePin(scope: Scope, id: string) {
  await loadPin(scope, id);
  await scope.db.deleteFrom("pins").where("id", "=", id).execute();
  return DONE;
}
