import { DAY } from "@library-patron/contract";

/** Low enough for random play to reach them. The rest are the defaults, in UTC. */
export const LIMITS = { maxLoans: 3, maxRenewals: 2 };
const [LOAN, GRACE, PICKUP] = [21 * DAY, 14 * DAY, 3 * DAY];

export interface PaperCopy {
  barcode: string;
  itemId: string;
  volume: string;
  loanable: boolean;
  missing?: boolean;
}

export interface PaperLoan {
  userId: string;
  copy: PaperCopy;
  borrowedAt: number;
  dueAt: number;
  renewCount: number;
  returning: boolean;
}

interface PaperReservation {
  userId: string;
  /** Any copy of the title or volume that is wanted. */
  like: PaperCopy;
  held?: { copy: PaperCopy; until: number };
}

const alike = (a: PaperCopy, b: PaperCopy) => a.itemId === b.itemId && a.volume === b.volume;

/**
 * The circulation rules a second time, on arrays and sharing no code with the server. Each action
 * returns the refusal code or the outcome that the server must give.
 */
export class PaperLibrary {
  loans: PaperLoan[] = [];
  /** The live ones, in order of placing. */
  reservations: PaperReservation[] = [];

  constructor(
    readonly copies: PaperCopy[],
    public now: number,
  ) {}

  loanOf = (copy: PaperCopy) => this.loans.find((loan) => loan.copy === copy);
  holdOn = (copy: PaperCopy) => this.reservations.find(({ held }) => held?.copy === copy);
  waitingFor = (copy: PaperCopy) =>
    this.reservations.filter(({ like, held }) => !held && alike(like, copy));
  private loansOf = (userId: string) => this.loans.filter((loan) => loan.userId === userId);
  private reservationOf = (userId: string, copy: PaperCopy) =>
    this.reservations.find((each) => each.userId === userId && alike(each.like, copy));

  statusOf(copy: PaperCopy) {
    if (copy.missing) return "missing";
    if (this.loanOf(copy)) return "on_loan";
    return this.holdOn(copy) ? "on_hold" : "available";
  }

  private onShelf = (like: PaperCopy) =>
    this.copies.find(
      (copy) => alike(copy, like) && copy.loanable && this.statusOf(copy) === "available",
    );

  private offer(copy: PaperCopy | undefined) {
    if (!copy?.loanable || this.statusOf(copy) !== "available") return;
    const [first] = this.waitingFor(copy);
    if (first) first.held = { copy, until: this.now + PICKUP };
  }

  /** Returns how many holds had lapsed. */
  settle(): number {
    const deadline = ({ held }: PaperReservation) => held?.until ?? Infinity;
    const lapsed = this.reservations.filter((each) => deadline(each) < this.now);
    for (const each of lapsed.sort((a, b) => deadline(a) - deadline(b))) this.cancel(each);
    return lapsed.length;
  }

  borrow(userId: string, copy: PaperCopy, overridden = false) {
    if (copy.missing) this.checkIn(copy);
    const [loan, hold, own] = [this.loanOf(copy), this.holdOn(copy), this.loansOf(userId)];
    if (loan) return loan.userId === userId ? "already_yours" : "copy_on_loan";
    if (hold && hold.userId !== userId) return "held_for_another";
    if (!copy.loanable) return "not_for_loan";
    if (!overridden && own.some(({ dueAt }) => dueAt < this.now)) return "has_overdue";
    if (!overridden && own.length >= LIMITS.maxLoans) return "loan_limit";

    const terms = { borrowedAt: this.now, dueAt: this.now + LOAN, renewCount: 0 };
    this.loans.push({ userId, copy, ...terms, returning: false });
    const reservation = this.reservationOf(userId, copy);
    if (reservation) this.cancel(reservation);
    return "ok";
  }

  renew(loan: PaperLoan) {
    if (loan.returning) return "return_pending";
    if (loan.renewCount >= LIMITS.maxRenewals) return "renewal_limit";
    if (this.now > loan.dueAt + GRACE) return "too_overdue";
    if (this.waitingFor(loan.copy).length > 0) return "reserved_by_others";
    loan.dueAt = this.now + LOAN;
    loan.renewCount++;
    return "ok";
  }

  setReturning(loan: PaperLoan, returning: boolean) {
    loan.returning = returning;
    return "ok";
  }

  checkIn(copy: PaperCopy, returnedAt = this.now) {
    if (returnedAt < (this.loanOf(copy)?.borrowedAt ?? -Infinity)) return "needs_staff";
    this.loans = this.loans.filter((loan) => loan.copy !== copy);
    copy.missing = false;
    this.offer(copy);
    return this.holdOn(copy) ? "hold_shelf" : "reshelve";
  }

  reserve(userId: string, like: PaperCopy) {
    if (this.loansOf(userId).some(({ copy }) => alike(copy, like))) return "already_borrowed";
    if (this.reservationOf(userId, like)) return "already_reserved";
    if (!this.copies.some((copy) => alike(copy, like) && copy.loanable)) return "not_for_loan";
    if (this.onShelf(like)) return "copy_available";
    this.reservations.push({ userId, like });
    return "ok";
  }

  cancel(reservation: PaperReservation) {
    this.reservations = this.reservations.filter((each) => each !== reservation);
    this.offer(reservation.held?.copy);
    return "ok";
  }

  writeOff(loan: PaperLoan) {
    this.loans = this.loans.filter((each) => each !== loan);
    return this.markMissing(loan.copy);
  }

  markMissing(copy: PaperCopy) {
    if (this.loanOf(copy)) return "copy_on_loan";
    delete this.holdOn(copy)?.held;
    copy.missing = true;
    this.offer(this.onShelf(copy));
    return "ok";
  }

  deleteAccount(userId: string) {
    if (this.loansOf(userId).length > 0) return "open_loans";
    for (const each of this.reservations) if (each.userId === userId) this.cancel(each);
    return "ok";
  }
}
