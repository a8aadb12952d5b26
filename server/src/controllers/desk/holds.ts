import { addCalendarDays, type Reservation } from "@library-patron/contract";
import { Refusal } from "../../rules/refusal";
import { record } from "../activity";
import { announceHold } from "../circulation/queue";
import { loadReservation, reservationView } from "../circulation/reservations";
import type { Scope } from "../library";

export async function extendPickup(scope: Scope, id: string, days: number): Promise<Reservation> {
  const hold = await loadReservation(scope, id);
  if (hold.status !== "ready" || hold.readyUntil === null) throw new Refusal("not_ready");
  const readyUntil = addCalendarDays(hold.readyUntil, days, scope.settings.timeZone);
  await scope.db.updateTable("reservations").set({ readyUntil }).where("id", "=", id).execute();
  await announceHold(scope, hold, readyUntil);
  await record(scope, "hold_extended", { patronId: hold.userId, barcode: hold.copyBarcode });
  return reservationView({ ...hold, readyUntil });
}
