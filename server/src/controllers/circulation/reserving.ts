import type { Reservation } from "@library-patron/contract";
import { newId } from "../../models/ids";
import { enforce, Refusal } from "../../rules/refusal";
import { reserveRefusal, sameTitle } from "../../rules/reserving";
import { record } from "../activity";
import type { CallerScope } from "../library";
import { loadCopies } from "./copies";
import { loadItem } from "./items";
import { loadOpenLoans } from "./loans";
import { closeReservation } from "./queue";
import { loadOwnReservation, loadQueue, readOwnReservation, reservationView } from "./reservations";

function chooseVolume(volumes: Set<string>, asked: string | null | undefined): string {
  if (volumes.has(asked ?? "")) return asked ?? "";
  if (!asked && volumes.size <= 1) return [...volumes][0] ?? "";
  throw Refusal.ofField("volume", asked ? "This title has no such volume" : "Choose a volume");
}

export async function placeReservation(
  scope: CallerScope,
  { itemId, volume: asked }: { itemId: string; volume?: string | null },
): Promise<Reservation> {
  const userId = scope.caller.id;
  await loadItem(scope, itemId);
  const copies = await loadCopies(scope, itemId);
  const title = { itemId, volume: chooseVolume(new Set(copies.map((copy) => copy.volume)), asked) };
  const queue = await loadQueue(scope, title);
  enforce(
    reserveRefusal({
      copies: copies.filter((copy) => sameTitle(copy, title)),
      hasLoan: (await loadOpenLoans(scope, userId)).some((loan) => sameTitle(loan, title)),
      hasReservation: queue.some((reservation) => reservation.userId === userId),
    }),
  );

  const id = newId();
  const sequence = (queue.at(-1)?.sequence ?? 0) + 1;
  await scope.db
    .insertInto("reservations")
    .values({ ...title, id, userId, sequence, placedAt: scope.now, status: "waiting" })
    .execute();
  return readOwnReservation(scope, id);
}

export async function cancelReservation(scope: CallerScope, id: string): Promise<Reservation> {
  const reservation = await loadOwnReservation(scope, id);
  if (reservation.status === "cancelled") return reservationView(reservation);
  if (reservation.closedAt !== null) throw new Refusal("reservation_closed");
  if (reservation.copyBarcode) {
    await record(scope, "hold_cancelled", {
      patronId: reservation.userId,
      barcode: reservation.copyBarcode,
    });
  }
  return reservationView(await closeReservation(scope, reservation, "cancelled"));
}
