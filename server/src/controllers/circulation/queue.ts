import { addCalendarDays } from "@library-patron/contract";
import type { CopyRow } from "../../models/tables/catalogue";
import type { ReservationRow } from "../../models/tables/circulation";
import { isLendable, type Title } from "../../rules/reserving";
import { randomCode } from "../accounts/secrets";
import { record } from "../activity";
import type { Scope } from "../library";
import { notify, withdrawNotice } from "../notices";
import { findCopy, loadCopies, setCopyStatus } from "./copies";
import { firstInQueue, moveReservation } from "./reservations";
import { clearTasks, requestShelving } from "./tasks";

const PICKUP_CODE_LENGTH = 4;

/** Where a copy is when it becomes free, which decides what staff are asked to do. */
type Whereabouts =
  { at: "desk" | "stacks" | "drop_point" } | { at: "hold_shelf"; pickupCode: string | null };

/**
 * The one routine for a copy that becomes free: it goes to the first who waits, with a full
 * pickup window from now, or else becomes available. Returns the reservation that it went to.
 */
export async function freeCopy(
  scope: Scope,
  copy: CopyRow,
  where: Whereabouts,
): Promise<ReservationRow | undefined> {
  const first = copy.loanable ? await firstInQueue(scope, copy) : undefined;
  await setCopyStatus(scope, copy.barcode, first ? "on_hold" : "available");
  const hold = first && (await bind(scope, first, copy.barcode));

  if (where.at === "desk") await clearTasks(scope, copy.barcode);
  else if (hold || where.at !== "stacks") {
    await requestShelving(scope, copy.barcode, {
      oldPickupCode: where.at === "hold_shelf" ? where.pickupCode : null,
      pickupCode: hold?.pickupCode ?? null,
    });
  }
  return hold;
}

async function bind(
  scope: Scope,
  reservation: ReservationRow & { title: string },
  copyBarcode: string,
) {
  const { holdPickupDays, timeZone } = scope.settings;
  const readyUntil = addCalendarDays(scope.now, holdPickupDays, timeZone);
  const pickupCode = await unusedPickupCode(scope);
  const hold = await moveReservation(scope, reservation, "ready", {
    copyBarcode,
    pickupCode,
    readyUntil,
  });
  await announceHold(scope, hold, readyUntil);
  await record({ ...scope, caller: undefined }, "held", {
    patronId: hold.userId,
    barcode: copyBarcode,
  });
  return hold;
}

export const announceHold = (
  scope: Scope,
  { id, userId, title }: ReservationRow & { title: string },
  readyUntil: number,
) => notify(scope, { userId, kind: "ready_to_collect", subjectId: id, title, at: readyUntil });

async function unusedPickupCode({ db }: Scope): Promise<string> {
  // Each clash adds a character, so even a vast hold shelf cannot use the codes up.
  for (let length = PICKUP_CODE_LENGTH; ; length++) {
    const code = randomCode(length);
    const taken = await db
      .selectFrom("reservations")
      .select("id")
      .where("pickupCode", "=", code)
      .executeTakeFirst();
    if (!taken) return code;
  }
}

/** Gives copies that stand in the stacks to those who wait, as after an import. */
export async function serveQueue(scope: Scope, title: Title): Promise<void> {
  for (const copy of await loadCopies(scope, title.itemId)) {
    if (copy.volume !== title.volume || !isLendable(copy)) continue;
    if (!(await freeCopy(scope, copy, { at: "stacks" }))) return;
  }
}

/** Ends a live reservation and passes on the copy that was held for it, unless that is `taken`. */
export async function closeReservation<Row extends ReservationRow>(
  scope: Scope,
  reservation: Row,
  status: "collected" | "cancelled" | "expired",
  taken?: string,
): Promise<Row> {
  const { id, userId, copyBarcode, pickupCode } = reservation;
  const closed = await moveReservation(scope, reservation, status);
  await withdrawNotice(scope, userId, id);
  if (copyBarcode && copyBarcode !== taken) {
    await freeCopy(scope, await findCopy(scope, copyBarcode), { at: "hold_shelf", pickupCode });
  }
  return closed;
}
