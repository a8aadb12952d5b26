import { prebuilt } from "../../models/prebuilt";
import { record } from "../activity";
import { inTransaction, type Library, type Scope } from "../library";
import { notify } from "../notices";
import { closeReservation } from "./queue";
import { loadReservation } from "./reservations";

/** Keeps each transaction short when a whole shelf has lapsed during an outage. */
const BATCH = 50;

const lapsedHolds = prebuilt((db, now: number) =>
  db
    .selectFrom("reservations")
    .select("id")
    .where("copyBarcode", "is not", null)
    .where("readyUntil", "<", now)
    .orderBy("readyUntil")
    .orderBy("id")
    .limit(BATCH),
);

/** Expires lapsed holds. It runs before every read and action, and writes only if one is due. */
export async function settleExpiries(library: Library): Promise<void> {
  while ((await lapsedHolds(library.store.db, library.clock.now())).length > 0) {
    await inTransaction(library, async (scope) => {
      for (const { id } of await lapsedHolds(scope.db, scope.now)) await expire(scope, id);
    });
  }
}

async function expire(scope: Scope, id: string) {
  const hold = await loadReservation(scope, id);
  const { userId, title, copyBarcode, readyUntil } = hold;
  await record(scope, "hold_expired", { patronId: userId, barcode: copyBarcode });
  await closeReservation(scope, hold, "expired");
  await notify(scope, {
    userId,
    kind: "pickup_expired",
    subjectId: id,
    title,
    at: readyUntil ?? undefined,
  });
}
