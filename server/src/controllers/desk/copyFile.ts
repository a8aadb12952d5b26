import type { CopyFile } from "@library-patron/contract";
import { readCopy } from "../circulation/items";
import type { Scope } from "../library";
import { copyHistory } from "./history";
import { deskLoanViewer, holdsWithPatrons, holdView, openLoansWithPatrons } from "./lists";

export async function readCopyFile(scope: Scope, scanned: string): Promise<CopyFile> {
  const copy = await readCopy(scope, scanned);
  const loan = await openLoansWithPatrons(scope.db)
    .where("loans.copyBarcode", "=", copy.barcode)
    .executeTakeFirst();
  const hold = await holdsWithPatrons(scope.db)
    .where("reservations.copyBarcode", "=", copy.barcode)
    .executeTakeFirst();
  return {
    copy,
    loan: loan ? deskLoanViewer(scope)(loan) : null,
    hold: hold ? holdView(hold) : null,
    history: await copyHistory(scope, copy.barcode),
  };
}
