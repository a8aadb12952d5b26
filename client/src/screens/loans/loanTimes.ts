import {
  addCalendarDays,
  dateIn,
  DAY,
  isDueSoon,
  isOverdue,
  type Loan,
  type Settings,
} from "@library-patron/contract";

// A saved loan ages while the phone is offline, so all of this is worked out from the time.

export type Urgency = "overdue" | "dueSoon" | "none";

export function urgencyOf(loan: Loan, now: number, settings: Settings): Urgency {
  if (loan.status === "returned") return "none";
  const dueAt = Date.parse(loan.dueAt);
  if (isOverdue(dueAt, now)) return "overdue";
  return isDueSoon(dueAt, now, settings) ? "dueSoon" : "none";
}

/** Calendar days in the library's zone: 0 today, 1 tomorrow, -1 yesterday. */
export function daysUntilDue({ dueAt }: Loan, now: number, { timeZone }: Settings): number {
  const midnightOf = (at: number) => Date.parse(dateIn(at, timeZone));
  return (midnightOf(Date.parse(dueAt)) - midnightOf(now)) / DAY;
}

export const dueIfRenewed = (now: number, { loanDays, timeZone }: Settings): number =>
  addCalendarDays(now, loanDays, timeZone);

/** The renewal would succeed, and be spent on less than a day. */
export const gainsLittle = (loan: Loan, now: number, settings: Settings): boolean =>
  loan.renewal.refusal === null &&
  dueIfRenewed(now, settings) < addCalendarDays(Date.parse(loan.dueAt), 1, settings.timeZone);

export const isDueWithinAWeek = ({ dueAt }: Loan, now: number, { timeZone }: Settings): boolean =>
  Date.parse(dueAt) <= addCalendarDays(now, 7, timeZone);
