import { spanOf, type NewEvent, type NoticeKind } from "@library-patron/contract";
import { newId } from "../../models/ids";
import type { EventRow } from "../../models/tables/events";
import { ensureForwards } from "../../rules/periods";
import { Refusal } from "../../rules/refusal";
import type { CallerScope, Scope } from "../library";
import { notify } from "../notices";
import { loadComingEvent, readEvent } from "./events";
import { fillSeats, guestsAt, seatsLeft } from "./registrations";

async function tellGuests(scope: Scope, { id, title, start }: EventRow, kind: NoticeKind) {
  for (const { userId } of await guestsAt(scope, id).execute())
    await notify(scope, { userId, kind, subjectId: id, title, at: start });
}

export async function addEvent(scope: CallerScope, wanted: NewEvent) {
  const event = { ...wanted, ...spanOf(wanted), id: newId() };
  ensureForwards(event);
  if (event.end <= scope.now) throw new Refusal("slot_passed");
  await scope.db.insertInto("events").values(event).execute();
  return readEvent(scope, event.id);
}

export async function changeEvent(scope: CallerScope, id: string, change: Partial<NewEvent>) {
  const before = await loadComingEvent(scope, id);
  const start = change.start ? Date.parse(change.start) : before.start;
  const end = change.end ? Date.parse(change.end) : before.end;
  const event = { ...before, ...change, start, end };
  ensureForwards(event);
  if (event.end <= scope.now) throw new Refusal("slot_passed");
  if ((await seatsLeft(scope, event)) < 0) throw new Refusal("seats_taken");
  await scope.db.updateTable("events").set(event).where("id", "=", id).execute();
  if (start !== before.start || end !== before.end || event.location !== before.location)
    await tellGuests(scope, event, "event_changed");
  await fillSeats(scope, event);
  return readEvent(scope, id);
}

export async function cancelEvent(scope: CallerScope, id: string) {
  const { db, now } = scope;
  await tellGuests(scope, await loadComingEvent(scope, id), "event_cancelled");
  await db
    .updateTable("registrations")
    .set({ status: "cancelled" })
    .where("eventId", "=", id)
    .execute();
  await db.updateTable("events").set({ cancelledAt: now }).where("id", "=", id).execute();
  return readEvent(scope, id);
}
