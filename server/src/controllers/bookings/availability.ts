import {
  daySpan,
  MINUTE,
  toIso,
  type Availability,
  type AvailabilityQuery,
} from "@library-patron/contract";
import { allowanceLeft } from "../../rules/bookings";
import { withAttendees } from "../patronBriefs";
import type { CallerScope, Scope } from "../library";
import { liveBookingsOf, ownBookingsAround } from "./records";
import { listResources, readResource } from "./resources";
import { bookingView } from "./views";

export async function readAvailability(
  scope: CallerScope,
  { kind, date, people }: AvailabilityQuery,
): Promise<Availability> {
  const day = daySpan(date, scope.settings.timeZone);
  const fitting = (await listResources(scope, kind)).filter(({ capacity }) => capacity >= people);
  const byId = new Map<string, Availability["resources"][number]>(
    fitting.map((resource) => [resource.id, { ...resource, taken: [] }]),
  );
  for (const booking of await liveBookingsOf(scope, [...byId.keys()], day)) {
    byId.get(booking.resourceId)?.taken.push({
      start: toIso(booking.start),
      end: toIso(booking.end),
      bookingId: booking.userId === scope.caller.id ? booking.id : null,
    });
  }
  const own = (await ownBookingsAround(scope, day)).filter((booking) => booking.kind === kind);
  const left = allowanceLeft(kind, own, day);
  return { date, minutesLeft: Math.max(0, left) / MINUTE, resources: [...byId.values()] };
}

export async function listResourceBookings(scope: Scope, id: string) {
  const resource = await readResource(scope, id);
  const rows = await liveBookingsOf(scope, [id]);
  return withAttendees(
    scope,
    rows.map((row) => bookingView(row, resource, scope.now)),
  );
}
