import { DAY, type Resource, type Span } from "@library-patron/contract";
import type { InferResult } from "kysely";
import type { BookingRow } from "../../models/tables/bookings";
import { claimRefusal, isLive } from "../../rules/bookings";
import { notFound } from "../../rules/refusal";
import type { CallerScope, Scope } from "../library";
import { resourceView } from "./views";

export interface Held {
  booking: BookingRow;
  resource: Resource;
}

const ownBookings = ({ db, caller }: CallerScope) =>
  db
    .selectFrom("bookings")
    .innerJoin("resources", "resources.id", "bookings.resourceId")
    .selectAll("bookings")
    .select(["kind", "name", "floorId", "pinId", "capacity", "smart"])
    .where("userId", "=", caller.id);

function heldOf(row: InferResult<ReturnType<typeof ownBookings>>[number]): Held {
  const { kind, name, floorId, pinId, capacity, smart, ...booking } = row;
  const id = booking.resourceId;
  return { booking, resource: resourceView({ id, kind, name, floorId, pinId, capacity, smart }) };
}

export const loadOwnBooking = async (scope: CallerScope, id: string): Promise<Held> =>
  heldOf(await ownBookings(scope).where("bookings.id", "=", id).executeTakeFirstOrThrow(notFound));

export async function loadOwnLiveBookings(scope: CallerScope): Promise<Held[]> {
  const rows = await ownBookings(scope).where("end", ">", scope.now).orderBy("start").execute();
  return rows.filter((row) => isLive(row, scope.now)).map(heldOf);
}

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

/** The caller's bookings on the days of a span, with a margin for the longest day. */
export const ownBookingsAround = (scope: CallerScope, { start, end }: Span) =>
  ownBookings(scope)
    .where("end", ">", start - 2 * DAY)
    .where("start", "<", end + 2 * DAY)
    .execute();

/** Loads what bears on these rooms or PCs during a span, and judges claims that lie within it. */
export async function claimJudge(scope: CallerScope, resourceIds: string[], during: Span) {
  const own = await ownBookingsAround(scope, during);
  const rivals = await liveBookingsOf(scope, resourceIds, during);
  return ({ id, kind }: Resource, wanted: Span) =>
    claimRefusal({
      wanted,
      kind,
      own: own.filter((booking) => booking.kind === kind),
      rivals: rivals.filter((booking) => booking.resourceId === id),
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
