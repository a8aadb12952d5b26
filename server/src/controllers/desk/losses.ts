import type { CopyFile, Loan } from "@library-patron/contract";
import { Refusal } from "../../rules/refusal";
import { record } from "../activity";
import { findCopy, setCopyStatus } from "../circulation/copies";
import { loadLoan, loanViewer, openLoanOf, updateLoan } from "../circulation/loans";
import { freeCopy, serveQueue } from "../circulation/queue";
import { holdOn, moveReservation } from "../circulation/reservations";
import { clearTasks } from "../circulation/tasks";
import type { Scope } from "../library";
import { withdrawNotice } from "../notices";
import { readCopyFile } from "./copyFile";

export async function writeOff(scope: Scope, id: string): Promise<Loan> {
  const loan = await loadLoan(scope, id);
  if (loan.returnedAt !== null) throw new Refusal("loan_closed");
  await setCopyStatus(scope, loan.copyBarcode, "missing", 1);
  await clearTasks(scope, loan.copyBarcode);
  if (loan.userId) await withdrawNotice(scope, loan.userId, loan.id);
  await record(scope, "written_off", { patronId: loan.userId, barcode: loan.copyBarcode });
  return loanViewer(scope)(await updateLoan(scope, loan, { returnedAt: scope.now, lost: 1 }));
}

export async function markMissing(scope: Scope, scanned: string): Promise<CopyFile> {
  const { barcode, status } = await findCopy(scope, scanned);
  if (await openLoanOf(scope, barcode)) {
    throw new Refusal(
      "copy_on_loan",
      undefined,
      "This copy is on loan; write the loan off instead",
    );
  }
  if (status !== "missing") {
    const hold = await holdOn(scope, barcode);
    await setCopyStatus(scope, barcode, "missing");
    await clearTasks(scope, barcode);
    await record(scope, "marked_missing", { barcode });
    if (hold) {
      // The reservation keeps its sequence, which puts it back at the head of the queue.
      await moveReservation(scope, hold, "waiting");
      await withdrawNotice(scope, hold.userId, hold.id);
      await serveQueue(scope, hold);
    }
  }
  return readCopyFile(scope, barcode);
}

export async function markFound(scope: Scope, scanned: string): Promise<CopyFile> {
  const copy = await findCopy(scope, scanned);
  if (copy.status === "missing") {
    await record(scope, "found", { barcode: copy.barcode });
    await freeCopy(scope, copy, { at: "desk" });
  }
  return readCopyFile(scope, copy.barcode);
}
