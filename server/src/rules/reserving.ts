import type { CopyStatus, ReservationStatus, ReserveRefusal } from "@library-patron/contract";

/** What has a queue of its own: a title, or one labelled volume of it. */
export interface Title {
  itemId: string;
  volume: string;
}

export const sameTitle = (a: Title, b: Title) => a.itemId === b.itemId && a.volume === b.volume;

export const isLendable = (copy: { status: CopyStatus; loanable: number }): boolean =>
  copy.status === "available" && copy.loanable === 1;

interface ReserveFacts {
  copies: { status: CopyStatus; loanable: number }[];
  hasLoan: boolean;
  hasReservation: boolean;
}

export function reserveRefusal(facts: ReserveFacts): ReserveRefusal | undefined {
  if (facts.hasLoan) return "already_borrowed";
  if (facts.hasReservation) return "already_reserved";
  if (!facts.copies.some((copy) => copy.loanable)) return "not_for_loan";
  if (facts.copies.some(isLendable)) return "copy_available";
}

/** The statuses that a reservation may move to. One with nowhere to go is closed. */
export const RESERVATION_MOVES: Record<ReservationStatus, readonly ReservationStatus[]> = {
  waiting: ["ready", "collected", "cancelled"],
  ready: ["waiting", "collected", "cancelled", "expired"],
  collected: [],
  cancelled: [],
  expired: [],
};
