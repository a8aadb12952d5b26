import { toIso, type PageQuery, type Registration } from "@library-patron/contract";
import { newId } from "../../models/ids";
import { readPage } from "../../models/paging";
import type { EventRow, RegistrationRow } from "../../models/tables/events";
import { notFound } from "../../rules/refusal";
import { countRows } from "../counting";
import type { CallerScope, Scope } from "../library";
import { notify, withdrawNotice } from "../notices";
import { withAttendees } from "../patronBriefs";
import { loadComingEvent, loadEvent } from "./events";

const registrationView = ({
  id,
  eventId,
  userId,
  status,
  createdAt,
}: RegistrationRow): Registration => ({
  id,
  eventId,
  userId,
  status,
  createdAt: toIso(createdAt),
});

const registrationsAt = ({ db }: Scope, eventId: string) =>
  db.selectFrom("registrations").where("eventId", "=", eventId);

export const guestsAt = (scope: Scope, eventId: string) =>
  registrationsAt(scope, eventId).selectAll().where("status", "!=", "cancelled");

const ownAt = (scope: CallerScope, eventId: string) =>
  registrationsAt(scope, eventId).selectAll().where("userId", "=", scope.caller.id);

export const seatsLeft = async (scope: Scope, { id, capacity }: EventRow): Promise<number> =>
  capacity - (await countRows(registrationsAt(scope, id).where("status", "=", "registered")));

const setStatus = ({ db }: Scope, id: string, status: Registration["status"]) =>
  db.updateTable("registrations").set({ status }).where("id", "=", id).execute();

/** Gives every free seat to whoever has waited longest. */
export async function fillSeats(scope: Scope, event: EventRow): Promise<void> {
  const { id: subjectId, title, start: at } = event;
  const promoted = await registrationsAt(scope, event.id)
    .select(["id", "userId"])
    .where("status", "=", "waitlisted")
    .orderBy("sequence")
    .limit(await seatsLeft(scope, event))
    .execute();
  for (const { id, userId } of promoted) {
    await setStatus(scope, id, "registered");
    await notify(scope, { userId, kind: "event_seat", subjectId, title, at });
  }
}

export const readRegistration = async (scope: CallerScope, eventId: string) =>
  registrationView(await ownAt(scope, eventId).executeTakeFirstOrThrow(notFound));

export async function register(scope: CallerScope, eventId: string): Promise<Registration> {
  const { db, now, caller } = scope;
  const event = await loadComingEvent(scope, eventId);
  const earlier = await ownAt(scope, eventId).executeTakeFirst();
  if (earlier && earlier.status !== "cancelled") return registrationView(earlier);
  if (earlier) await db.deleteFrom("registrations").where("id", "=", earlier.id).execute();

  const { last } = await registrationsAt(scope, eventId)
    .select(({ fn }) => fn.max<number | null>("sequence").as("last"))
    .executeTakeFirstOrThrow();
  const row: RegistrationRow = {
    id: newId(),
    eventId,
    userId: caller.id,
    status: (await seatsLeft(scope, event)) > 0 ? "registered" : "waitlisted",
    sequence: (last ?? 0) + 1,
    createdAt: now,
  };
  await db.insertInto("registrations").values(row).execute();
  return registrationView(row);
}

export async function giveUpPlace(scope: Scope, event: EventRow, { id, userId }: RegistrationRow) {
  await setStatus(scope, id, "cancelled");
  await withdrawNotice(scope, userId, event.id);
  await fillSeats(scope, event);
}

export async function unregister(scope: CallerScope, eventId: string): Promise<Registration> {
  const event = await loadComingEvent(scope, eventId);
  await giveUpPlace(scope, event, await ownAt(scope, eventId).executeTakeFirstOrThrow(notFound));
  return readRegistration(scope, eventId);
}

export async function listGuests(scope: Scope, eventId: string, query: PageQuery) {
  await loadEvent(scope, eventId);
  const page = await readPage(
    guestsAt(scope, eventId),
    { by: "sequence", id: "id", direction: "asc" },
    query,
    registrationView,
  );
  return { ...page, results: await withAttendees(scope, page.results) };
}
