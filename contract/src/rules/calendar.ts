import { TZDate } from "@date-fns/tz";
import { addDays } from "date-fns/addDays";

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** The same wall time, some calendar days later in the given zone. */
export function addCalendarDays(at: number, days: number, timeZone: string): number {
  // A round trip through wall time would move an instant in the hour that autumn repeats.
  if (days === 0) return at;
  return addDays(new TZDate(at, timeZone), days).getTime();
}

/** The calendar date of an instant in the given zone, as YYYY-MM-DD. */
export function dateIn(at: number, timeZone: string): string {
  return new TZDate(at, timeZone).toISOString().slice(0, 10);
}

export function isTimeZone(name: string): boolean {
  try {
    new Intl.DateTimeFormat("en", { timeZone: name });
    return true;
  } catch {
    return false;
  }
}

export const toIso = (at: number): string => new Date(at).toISOString();

export const toIsoOrNull = (at: number | null): string | null => (at === null ? null : toIso(at));
