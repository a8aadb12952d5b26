import type { Loan } from "@library-patron/contract";
import { dueAtFrom, renewalRefusal } from "../../rules/loans";
import { Refusal } from "../../rules/refusal";
import { record } from "../activity";
import type { CallerScope, Scope } from "../library";
import { withdrawNotice } from "../notices";
import { loadLoan, loadOwnLoan, loanViewer, updateLoan, type TitledLoan } from "./loans";

export const renewOwnLoan = async (scope: CallerScope, id: string): Promise<Loan> =>
  renew(scope, await loadOwnLoan(scope, id));

export const renewAtDesk = async (
  scope: Scope,
  id: string,
  overrideReason?: string,
): Promise<Loan> => renew(scope, await loadLoan(scope, id), { overrideReason });

async function renew(scope: Scope, loan: TitledLoan, desk?: { overrideReason?: string }) {
  const { now, settings } = scope;
  const dueAt = dueAtFrom(now, settings);
  const facts = { loan, waitingCount: loan.waitingCount, settings, now, newDueAt: dueAt };
  const refusal = renewalRefusal(facts);
  if (refusal) {
    const overridable = desk && !renewalRefusal({ ...facts, overridden: true });
    if (!overridable || !desk.overrideReason) throw new Refusal(refusal, desk && { overridable });
  }

  const renewed = await updateLoan(scope, loan, { dueAt, renewCount: loan.renewCount + 1 });
  if (loan.userId) await withdrawNotice(scope, loan.userId, loan.id);
  await record(scope, "renewed", {
    patronId: loan.userId,
    barcode: loan.copyBarcode,
    note: refusal && desk?.overrideReason,
  });
  return loanViewer(scope)(renewed);
}
