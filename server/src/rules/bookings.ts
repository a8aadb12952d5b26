import {
  BOOKING_DAYS_AHEAD,
  CHECK_IN_AFTER,
  CHECK_IN_BEFORE,
  DAILY_ALLOWANCE,
  dateIn,
  daySpan,
  isSlotEdge,
  overlapOf,
  shiftDate,
  SLOT,
  type Booking,
  type BookingRefusal,
  type ResourceKind,
  type Span,
} from "@library-patron/contract";

interface BookingState extends Span {
  checkInBy: number;
  checkedInAt: number | null;
  outcome: "released" | "cancelled" | "no_show" | null;
  releasedAt: number | null;
}

export function bookingStatus(booking: BookingState, now: number): Booking["status"] {
  if (booking.outcome) return booking.outcome === "no_show" ? "no_show" : "released";
  if (booking.checkedInAt !== null) return now < booking.end ? "checked_in" : "completed";
  return now > booking.checkInBy || now >= booking.end ? "no_show" : "booked";
}

/** Whether it keeps others out. */
export const isLive = (booking: BookingState, now: number): boolean =>
  ["booked", "checked_in"].includes(bookingStatus(booking, now));

/** Whoever books a slot in progress has their time for check-in from then. */
export const checkInDeadline = (start: number, bookedAt: number): number =>
  Math.max(start, bookedAt) + CHECK_IN_AFTER;

export function checkInRefusal(booking: BookingState, now: number): BookingRefusal | undefined {
  if (!isLive(booking, now)) return "booking_closed";
  if (now < booking.start - CHECK_IN_BEFORE) return "check_in_too_early";
}

/** What counts towards the allowance: a no-show in full, a released booking's begun slots. */
function chargedSpan({ start, end, outcome, releasedAt }: BookingState): Span {
  if (outcome === "cancelled") return { start, end: start };
  if (releasedAt === null) return { start, end };
  const begun = Math.max(0, Math.floor((releasedAt - start) / SLOT) + 1);
  return { start, end: Math.min(end, start + begun * SLOT) };
}

export const allowanceLeft = (kind: ResourceKind, own: BookingState[], day: Span): number =>
  own.reduce((left, booking) => left - overlapOf(chargedSpan(booking), day), DAILY_ALLOWANCE[kind]);

interface ClaimFacts {
  wanted: Span;
  kind: ResourceKind;
  /** The patron's bookings of this kind on the days concerned. */
  own: BookingState[];
  /** Everyone's bookings of this room or PC. */
  rivals: BookingState[];
  timeZone: string;
  now: number;
}

/** Why some slots cannot be had, whether as a new booking or as an extension. */
export function claimRefusal(facts: ClaimFacts): BookingRefusal | undefined {
  const { wanted, kind, own, rivals, timeZone, now } = facts;
  const clashes = (booking: BookingState) => isLive(booking, now) && overlapOf(booking, wanted) > 0;
  const lastDay = daySpan(shiftDate(dateIn(now, timeZone), BOOKING_DAYS_AHEAD), timeZone);

  if (wanted.start + SLOT <= now) return "slot_passed";
  if (wanted.end > lastDay.end) return "too_far_ahead";
  if (![wanted.start, wanted.end].every((at) => isSlotEdge(at, timeZone))) return "not_whole_slots";
  if (own.some(clashes)) return "own_overlap";
  if (rivals.some(clashes)) return "slot_taken";
  for (let at = wanted.start; at < wanted.end;) {
    const day = daySpan(dateIn(at, timeZone), timeZone);
    if (overlapOf(wanted, day) > allowanceLeft(kind, own, day)) return "daily_limit";
    at = day.end;
  }
}

export const nextSlot = ({ end }: Span): Span => ({ start: end, end: end + SLOT });
