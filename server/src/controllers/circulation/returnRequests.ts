import type { Loan } from "@library-patron/contract";
import { Refusal } from "../../rules/refusal";
import { record } from "../activity";
import type { CallerScope } from "../library";
import { loadOwnLoan, loanViewer, updateLoan } from "./loans";

/** Makes or withdraws a return request. The copy stays on loan either way, until it is scanned. */
export async function setReturnRequest(
  scope: CallerScope,
  id: string,
  wanted: boolean,
): Promise<Loan> {
  const loan = await loadOwnLoan(scope, id);
  const view = loanViewer(scope);
  if (loan.returnedAt !== null) throw new Refusal("loan_closed");
  if (wanted === (loan.returnRequestedAt !== null)) return view(loan);

  await record(scope, wanted ? "return_requested" : "return_withdrawn", {
    patronId: loan.userId,
    barcode: loan.copyBarcode,
  });
  return view(await updateLoan(scope, loan, { returnRequestedAt: wanted ? scope.now : null }));
}
