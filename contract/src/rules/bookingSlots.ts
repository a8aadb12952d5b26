import { TZDate } from "@date-fns/tz";
import { dateIn, DAY, HOUR, MINUTE } from "./calendar";

export const SLOT = 30 * MINUTE;
export const BOOKING_DAYS_AHEAD = 7;
export const CHECK_IN_BEFORE = 10 * MINUTE;
export const CHECK_IN_AFTER = 15 * MINUTE;
export const DAILY_ALLOWANCE = { room: 2 * HOUR, pc: 3 * HOUR } as const;
export const CONSULTATION_NOTICE = 2 * HOUR;

/** From `start` up to, but not including, `end`; in epoch milliseconds. */
export interface Span {
  start: number;
  end: number;
}

export const spanOf = ({ start, end }: { start: string; end: string }): Span => ({
  start: Date.parse(start),
  end: Date.parse(end),
});

/** How long two spans run together. */
export const overlapOf = (a: Span, b: Span): number =>
  Math.max(0, Math.min(a.end, b.end) - Math.max(a.start, b.start));

/** The date some days after another, both as YYYY-MM-DD. */
export const shiftDate = (date: string, days: number): string =>
  new Date(Date.parse(date) + days * DAY).toISOString().slice(0, 10);

/** The instant at which the zone's clocks show so many minutes past midnight on a date. */
export function atWallTime(date: string, minutes: number, timeZone: string): number {
  const day = new Date(date);
  const [year, month] = [day.getUTCFullYear(), day.getUTCMonth()];
  return new TZDate(year, month, day.getUTCDate(), 0, minutes, timeZone).getTime();
}

/** The minutes past midnight that the zone's clocks show at an instant. */
export function wallMinutes(at: number, timeZone: string): number {
  const local = new TZDate(at, timeZone);
  return local.getHours() * 60 + local.getMinutes();
}

/** A calendar day, which is shorter or longer than 24 hours when the clocks change. */
export const daySpan = (date: string, timeZone: string): Span => ({
  start: atWallTime(date, 0, timeZone),
  end: atWallTime(shiftDate(date, 1), 0, timeZone),
});

/** Slots follow the wall clock, also where a zone is 45 minutes off UTC. */
export const isSlotEdge = (at: number, timeZone: string): boolean =>
  at % MINUTE === 0 && (wallMinutes(at, timeZone) * MINUTE) % SLOT === 0;

/** The start of each slot in a span. */
export const slotsOf = ({ start, end }: Span): number[] =>
  Array.from({ length: Math.ceil((end - start) / SLOT) }, (_, index) => start + index * SLOT);

/** Today and each later date on which a slot can be booked. */
export function bookableDates(now: number, timeZone: string): string[] {
  const today = dateIn(now, timeZone);
  return Array.from({ length: BOOKING_DAYS_AHEAD + 1 }, (_, days) => shiftDate(today, days));
}
