import {
  DONE,
  MAX_RESOURCES,
  type NewResource,
  type Resource,
  type ResourceChange,
  type ResourceKind,
} from "@library-patron/contract";
import { flag } from "../../models/flags";
import { newId } from "../../models/ids";
import { alphabetically } from "../../rules/alphabet";
import { notFound } from "../../rules/refusal";
import { ensureRoomForOneMore } from "../counting";
import { placeOf } from "../floors/places";
import type { Scope } from "../library";
import { notify } from "../notices";
import { liveBookingsOf } from "./records";
import { resourceView } from "./views";

const inUse = ({ db }: Scope) => db.selectFrom("resources").where("removedAt", "is", null);

export async function listResources(scope: Scope, kind?: ResourceKind): Promise<Resource[]> {
  const all = inUse(scope).selectAll();
  const rows = await (kind ? all.where("kind", "=", kind) : all).execute();
  return rows.map(resourceView).sort((a, b) => alphabetically(a.name, b.name));
}

export const readResource = async (scope: Scope, id: string): Promise<Resource> =>
  resourceView(
    await inUse(scope).selectAll().where("id", "=", id).executeTakeFirstOrThrow(notFound),
  );

export async function addResource(scope: Scope, wanted: NewResource): Promise<Resource> {
  await ensureRoomForOneMore(inUse(scope), MAX_RESOURCES, "too_many_resources");
  const place = await placeOf(scope, wanted);
  const row = { ...wanted, ...place, id: newId(), smart: flag(wanted.smart), removedAt: null };
  await scope.db.insertInto("resources").values(row).execute();
  return resourceView(row);
}

export async function changeResource(scope: Scope, id: string, change: ResourceChange) {
  const before = await readResource(scope, id);
  const { name, capacity, smart } = { ...before, ...change };
  const stays = change.floorId === undefined || change.floorId === before.floorId;
  const pinId = change.pinId === undefined && stays ? before.pinId : change.pinId;
  const floorId = change.floorId === undefined && !pinId ? before.floorId : change.floorId;
  await scope.db
    .updateTable("resources")
    .set({ name, capacity, smart: flag(smart), ...(await placeOf(scope, { floorId, pinId })) })
    .where("id", "=", id)
    .execute();
  return readResource(scope, id);
}

/** The record stays, so that a cancelled booking can still say what it was for. */
export async function removeResource(scope: Scope, id: string) {
  const { db, now } = scope;
  const { name: title } = await readResource(scope, id);
  for (const { id: subjectId, userId, start } of await liveBookingsOf(scope, [id])) {
    await db
      .updateTable("bookings")
      .set({ outcome: "cancelled", releasedAt: now })
      .where("id", "=", subjectId)
      .execute();
    await notify(scope, { userId, kind: "booking_cancelled", subjectId, title, at: start });
  }
  await db.updateTable("resources").set({ removedAt: now }).where("id", "=", id).execute();
  return DONE;
}
