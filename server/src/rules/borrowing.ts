import {
  isOverdue,
  metresBetween,
  type Position,
  type BorrowRefusal,
  type CopyStatus,
  type Settings,
} from "@library-patron/contract";

type Verdict = BorrowRefusal | undefined;

/** Whether this patron may use self-checkout at all. */
export function selfCheckoutRefusal(patron: { verified: number }, settings: Settings): Verdict {
  if (settings.latitude === null || settings.longitude === null) return "self_checkout_off";
  if (settings.verifiedOnly && !patron.verified) return "not_verified";
}

export function locationRefusal(phone: Position, settings: Settings): Verdict {
  const { latitude, longitude, checkoutRadiusMetres } = settings;
  if (latitude === null || longitude === null) return "self_checkout_off";
  if (metresBetween(phone, { latitude, longitude }) > checkoutRadiusMetres)
    return "outside_library";
}

interface CopyFacts {
  copy: { status: CopyStatus; loanable: number };
  lentToPatron: boolean;
  heldForPatron: boolean;
}

export function copyRefusal({ copy, lentToPatron, heldForPatron }: CopyFacts): Verdict {
  if (lentToPatron) return "already_yours";
  if (copy.status === "on_loan") return "copy_on_loan";
  if (copy.status === "on_hold" && !heldForPatron) return "held_for_another";
  if (!copy.loanable) return "not_for_loan";
}

interface PatronFacts {
  patron: { suspended: number };
  openLoans: { dueAt: number }[];
  settings: Settings;
  now: number;
}

/** The patron's own limits, each of which staff may override with a reason. */
export function limitRefusal({ patron, openLoans, settings, now }: PatronFacts): Verdict {
  if (patron.suspended) return "borrowing_suspended";
  if (openLoans.some((loan) => isOverdue(loan.dueAt, now))) return "has_overdue";
  if (openLoans.length >= settings.maxLoans) return "loan_limit";
}
