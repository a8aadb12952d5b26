import type { Scope } from "../library";
import { withdrawSlot } from "./schedule";
import { standingSlots } from "./slots";

/** Calls off the slots that an adviser has yet to hold. */
export async function withdrawOffers(scope: Scope, staffId: string): Promise<void> {
  const offered = await standingSlots(scope)
    .where("staffId", "=", staffId)
    .where("end", ">", scope.now)
    .execute();
  for (const { id } of offered) await withdrawSlot(scope, id);
}

/** Reopens what a departing patron booked, and calls off what a departing adviser offered. */
export async function leaveConsultations(scope: Scope, userId: string): Promise<void> {
  await scope.db
    .updateTable("consultSlots")
    .set({ bookedBy: null, notes: null })
    .where("bookedBy", "=", userId)
    .execute();
  await withdrawOffers(scope, userId);
}
