import {
  isOverdue,
  toIso,
  type BorrowRefusal,
  type Loan,
  type SelfCheckout,
} from "@library-patron/contract";
import { newId } from "../../models/ids";
import { prebuilt } from "../../models/prebuilt";
import type { UserRow } from "../../models/tables/accounts";
import type { LoanRow } from "../../models/tables/circulation";
import {
  copyRefusal,
  limitRefusal,
  locationRefusal,
  selfCheckoutRefusal,
} from "../../rules/borrowing";
import { dueAtFrom } from "../../rules/loans";
import { enforce, Refusal } from "../../rules/refusal";
import { loadUser } from "../accounts/profile";
import { record } from "../activity";
import type { CallerScope, Scope } from "../library";
import { findCopy, setCopyStatus, type TitledCopyRow } from "./copies";
import { loadOpenLoans, loanViewer, type TitledLoan } from "./loans";
import { closeReservation, freeCopy } from "./queue";
import { isWaiting, loadQueue } from "./reservations";
import { clearTasks } from "./tasks";

export async function borrow(scope: CallerScope, input: SelfCheckout): Promise<Loan | Refusal> {
  const patron = await loadUser(scope, scope.caller.id);
  const copy = await findCopy(scope, input.barcode);
  enforce(selfCheckoutRefusal(patron, scope.settings) ?? locationRefusal(input, scope.settings));
  if (input.expectedItemId && input.expectedItemId !== copy.itemId) {
    throw new Refusal("different_title", { titles: [copy.title] });
  }
  return lend(scope, patron, copy, { atDesk: false });
}

export async function lendAtDesk(
  scope: Scope,
  patronId: string,
  { barcode, overrideReason }: { barcode: string; overrideReason?: string },
): Promise<Loan | Refusal> {
  const patron = await loadUser(scope, patronId);
  return lend(scope, patron, await findCopy(scope, barcode), { atDesk: true, overrideReason });
}

interface Terms {
  atDesk: boolean;
  overrideReason?: string;
}

const insertLoan = prebuilt((db, loan: LoanRow) => db.insertInto("loans").values(loan));

/** Refusals are returned, not thrown, so that finding a missing copy stays recorded. */
async function lend(scope: Scope, patron: UserRow, scanned: TitledCopyRow, terms: Terms) {
  const { db, now, settings } = scope;
  const copy = scanned.status === "missing" ? await recover(scope, scanned) : scanned;
  const openLoans = await loadOpenLoans(scope, patron.id);
  const queue = await loadQueue(scope, copy);
  const reservation = queue.find(({ userId }) => userId === patron.id);
  const existing = openLoans.find((loan) => loan.copyBarcode === copy.barcode);

  const heldForPatron = reservation?.copyBarcode === copy.barcode;
  const unavailable = copyRefusal({ copy, lentToPatron: existing !== undefined, heldForPatron });
  if (unavailable) return explainCopy(unavailable, copy, existing);
  const limit = limitRefusal({ patron, openLoans, settings, now });
  if (limit && !terms.overrideReason) return explainLimit(scope, limit, openLoans, terms);

  const { barcode, itemId, volume, title, authors } = copy;
  const loan: LoanRow = {
    id: newId(),
    userId: patron.id,
    copyBarcode: barcode,
    itemId,
    volume,
    borrowedAt: now,
    dueAt: dueAtFrom(now, settings),
    renewCount: 0,
    returnRequestedAt: null,
    returnedAt: null,
    lost: 0,
  };
  await insertLoan(db, loan);
  await setCopyStatus(scope, barcode, "on_loan");
  await clearTasks(scope, barcode);
  await record(scope, "lent", {
    patronId: patron.id,
    barcode,
    note: limit && terms.overrideReason,
  });
  if (reservation) await closeReservation(scope, reservation, "collected", barcode);

  const remaining = reservation ? await loadQueue(scope, copy) : queue;
  return loanViewer(scope)({
    ...loan,
    title,
    authors,
    waitingCount: remaining.filter(isWaiting).length,
  });
}

/** A missing copy that is scanned has been found. */
async function recover(scope: Scope, copy: TitledCopyRow): Promise<TitledCopyRow> {
  await record(scope, "found", { barcode: copy.barcode });
  const hold = await freeCopy(scope, copy, { at: "stacks" });
  return { ...copy, status: hold ? "on_hold" : "available" };
}

function explainCopy(code: BorrowRefusal, { title }: TitledCopyRow, existing?: LoanRow) {
  if (!existing) return new Refusal(code, { titles: [title] });
  const dueAt = toIso(existing.dueAt);
  return new Refusal(code, { titles: [title], dueAt }, `You already have this copy, due ${dueAt}`);
}

function explainLimit(
  { now, settings }: Scope,
  code: BorrowRefusal,
  loans: TitledLoan[],
  terms: Terms,
) {
  const overridable = terms.atDesk;
  if (code === "loan_limit") return new Refusal(code, { overridable, limit: settings.maxLoans });
  if (code !== "has_overdue") return new Refusal(code, { overridable });
  const titles = loans.filter((loan) => isOverdue(loan.dueAt, now)).map((loan) => loan.title);
  return new Refusal(
    code,
    { overridable, titles },
    `Return or renew overdue items first: ${titles.join("; ")}`,
  );
}
