import { DAY, type Resource, type ResourceKind, type Span } from "@library-patron/contract";
import type { BookingRow } from "../../models/tables/bookings";
import { claimRefusal, isLive } from "../../rules/bookings";
import { notFound } from "../../rules/refusal";
import type { CallerScope, Scope } from "../library";
import { resourceView } from "./views";

export interface Held {
  booking: BookingRow;
  resource: Resource;
}

export async function withResource({ db }: Scope, booking: BookingRow): Promise<Held> {
  const row = await db
    .selectFrom("resources")
    .selectAll()
    .where("id", "=", booking.resourceId)
    .executeTakeFirstOrThrow(notFound);
  return { booking, resource: resourceView(row) };
}

export const ownBookings = ({ db, caller }: CallerScope) =>
  db.selectFrom("bookings").selectAll("bookings").where("userId", "=", caller.id);

export const loadOwnBooking = async (scope: CallerScope, id: string): Promise<Held> =>
  withResource(
    scope,
    await ownBookings(scope).where("id", "=", id).executeTakeFirstOrThrow(notFound),
  );

/** The bookings that keep others out of these rooms or PCs, soonest first. */
export async function liveBookingsOf({ db, now }: Scope, resourceIds: string[], during?: Span) {
  if (resourceIds.length === 0) return [];
  const coming = db
    .selectFrom("bookings")
    .selectAll()
    .where("resourceId", "in", resourceIds)
    .where("end", ">", Math.max(now, during?.start ?? now));
  const rows = await (during ? coming.where("start", "<", during.end) : coming).execute();
  return rows.filter((row) => isLive(row, now)).sort((a, b) => a.start - b.start);
}

/** The caller's bookings of one kind on the days of a span, with a margin for the longest day. */
export const ownBookingsAround = (scope: CallerScope, kind: ResourceKind, { start, end }: Span) =>
  ownBookings(scope)
    .innerJoin("resources", "resources.id", "bookings.resourceId")
    .where("resources.kind", "=", kind)
    .where("end", ">", start - 2 * DAY)
    .where("start", "<", end + 2 * DAY)
    .execute();

export async function refusalToClaim(scope: CallerScope, { id, kind }: Resource, wanted: Span) {
  return claimRefusal({
    wanted,
    kind,
    own: await ownBookingsAround(scope, kind, wanted),
    rivals: await liveBookingsOf(scope, [id], wanted),
    timeZone: scope.settings.timeZone,
    now: scope.now,
  });
}

export async function saveBooking(
  { db }: Scope,
  held: Held,
  change: Partial<BookingRow>,
): Promise<Held> {
  await db.updateTable("bookings").set(change).where("id", "=", held.booking.id).execute();
  return { ...held, booking: { ...held.booking, ...change } };
}

/** Writes down what `bookingStatus` already derives, for one room or PC or for all. */
export async function settleNoShows({ db, now }: Scope, resourceId?: string): Promise<void> {
  const awaited = db
    .updateTable("bookings")
    .set({ outcome: "no_show" })
    .where("outcome", "is", null)
    .where("checkedInAt", "is", null)
    .where("checkInBy", "<", now);
  await (
    resourceId ? awaited.where("resourceId", "=", resourceId).where("end", ">", now) : awaited
  ).execute();
}
