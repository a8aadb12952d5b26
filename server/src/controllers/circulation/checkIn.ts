import { toIsoOrNull, type CheckIn, type CheckInInput } from "@library-patron/contract";
import { flag } from "../../models/flags";
import type { ReservationRow } from "../../models/tables/circulation";
import { record } from "../activity";
import type { CallerScope } from "../library";
import { notify } from "../notices";
import { findCopy, type TitledCopyRow } from "./copies";
import { closeLoanOf, openLoanOf } from "./loans";
import { freeCopy } from "./queue";
import { holdOn } from "./reservations";
import { clearTasks, requestReturnCheck } from "./tasks";

interface Result {
  outcome: CheckIn["outcome"];
  closedLoan: boolean;
  hold?: ReservationRow;
}

/** The one check-in, for the desk and for drop points over HTTP and SIP2. */
export async function checkIn(scope: CallerScope, input: CheckInInput): Promise<CheckIn> {
  const copy = await findCopy(scope, input.barcode);
  const returnedAt = input.returnedAt
    ? Math.min(Date.parse(input.returnedAt), scope.now)
    : undefined;
  const { outcome, closedLoan, hold } = input.eventId
    ? await receiveOnce(scope, copy, input.eventId, returnedAt)
    : await receive(scope, copy, returnedAt);
  const { barcode, title, shelfMark, location } = copy;
  return {
    outcome,
    closedLoan,
    barcode,
    title,
    shelfMark,
    location,
    pickupCode: hold?.pickupCode ?? null,
    readyUntil: toIsoOrNull(hold?.readyUntil ?? null),
  };
}

async function receiveOnce(
  scope: CallerScope,
  copy: TitledCopyRow,
  eventId: string,
  returnedAt?: number,
): Promise<Result> {
  const { db, now, caller } = scope;
  const earlier = await db
    .selectFrom("checkInEvents")
    .selectAll()
    .where("callerId", "=", caller.id)
    .where("eventId", "=", eventId)
    .executeTakeFirst();
  // One id for two copies means that the sender's counter restarted. Don't lose the second copy.
  if (earlier && earlier.barcode !== copy.barcode) return referToStaff(scope, copy, returnedAt);
  if (earlier) {
    const hold = earlier.outcome === "hold_shelf" ? await holdOn(scope, copy.barcode) : undefined;
    return { outcome: earlier.outcome, closedLoan: earlier.closedLoan === 1, hold };
  }

  const result = await receive(scope, copy, returnedAt);
  await db
    .insertInto("checkInEvents")
    .values({
      callerId: caller.id,
      eventId,
      barcode: copy.barcode,
      outcome: result.outcome,
      closedLoan: flag(result.closedLoan),
      createdAt: now,
    })
    .execute();
  return result;
}

async function receive(
  scope: CallerScope,
  copy: TitledCopyRow,
  returnedAt?: number,
): Promise<Result> {
  const { barcode, title } = copy;
  const at = scope.caller.role === "staff" ? "desk" : "drop_point";
  if (copy.status === "available" || copy.status === "on_hold") {
    if (at === "desk") await clearTasks(scope, barcode);
    return shelved(await holdOn(scope, barcode), false);
  }

  if (returnedAt !== undefined) {
    const open = await openLoanOf(scope, barcode);
    if (open && returnedAt < open.borrowedAt) return referToStaff(scope, copy, returnedAt);
  }
  const loan = await closeLoanOf(scope, barcode, returnedAt ?? scope.now);
  if (loan?.userId) {
    await notify(scope, {
      userId: loan.userId,
      kind: "return_confirmed",
      subjectId: loan.id,
      title,
    });
  }
  await record(scope, copy.status === "missing" ? "found" : "checked_in", {
    patronId: loan?.userId,
    barcode,
  });
  return shelved(await freeCopy(scope, copy, { at }), loan !== undefined);
}

const shelved = (hold: ReservationRow | undefined, closedLoan: boolean): Result => ({
  outcome: hold ? "hold_shelf" : "reshelve",
  closedLoan,
  hold,
});

async function referToStaff(
  scope: CallerScope,
  copy: TitledCopyRow,
  returnedAt = scope.now,
): Promise<Result> {
  await requestReturnCheck(scope, copy.barcode, returnedAt);
  return { outcome: "needs_staff", closedLoan: false };
}
