import type { Scope } from "../library";
import { loadEvent } from "./events";
import { giveUpPlace } from "./registrations";

/** Passes a departing patron's seats on to the waitlists. */
export async function leaveEvents(scope: Scope, userId: string): Promise<void> {
  const seats = await scope.db
    .selectFrom("registrations")
    .innerJoin("events", "events.id", "registrations.eventId")
    .selectAll("registrations")
    .where("userId", "=", userId)
    .where("status", "=", "registered")
    .where("end", ">", scope.now)
    .execute();
  for (const seat of seats) await giveUpPlace(scope, await loadEvent(scope, seat.eventId), seat);
}
