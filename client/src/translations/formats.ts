import { atWallTime, dateIn, toIso } from "@library-patron/contract";

/** Epoch milliseconds, an ISO instant, or a calendar date as `YYYY-MM-DD`. */
export type When = number | string;

interface FormatSettings {
  language: string;
  timeZone: string;
  currency: string;
  /** Dates in this year are written without it. */
  thisYear: string;
}

const DAY = { weekday: "short", day: "numeric", month: "short" } as const;
const TIME = { hour: "2-digit", minute: "2-digit", hourCycle: "h23" } as const;

// Making a formatter costs a hundred times more than using one, and lists format every row.
const formatters = new Map<string, Intl.DateTimeFormat>();

function formatter(locale: string, options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat {
  const key = locale + JSON.stringify(options);
  const found = formatters.get(key) ?? new Intl.DateTimeFormat(locale, options);
  formatters.set(key, found);
  return found;
}

const isCalendarDate = (when: When): when is string =>
  typeof when === "string" && when.length === 10;

export function createFormats({ language, timeZone, currency, thisYear }: FormatSettings) {
  const locale = language === "de" ? "de-DE" : "en-GB";
  const custom = (when: When, options: Intl.DateTimeFormatOptions) =>
    formatter(locale, { ...options, timeZone: isCalendarDate(when) ? "UTC" : timeZone })
      .format(new Date(when))
      // English sets the weekday off with a comma only where there is a year.
      .replace(/^(\w+),/, "$1")
      // German writes "8. Jan.", which reads as the end of a sentence where a line breaks in it.
      .replace(/(\d\.) /, "$1\u00a0");

  const isoDate = (when: When) =>
    isCalendarDate(when) ? when : dateIn(new Date(when).getTime(), timeZone);
  const time = (when: When) => custom(when, TIME);
  const day = (when: When) =>
    custom(
      when,
      custom(when, { year: "numeric" }) === thisYear ? DAY : { ...DAY, year: "numeric" },
    );
  const dateTime = (when: When) => `${day(when)}, ${time(when)}`;

  return {
    custom,
    /** 2027-01-27 */
    isoDate,
    /** 14:30 */
    time,
    /** Wed 27 Jan */
    day,
    /** Wed 27 Jan, 14:30 */
    dateTime,
    /** 27 Jan 2027 */
    date: (when: When) => custom(when, { day: "numeric", month: "short", year: "numeric" }),
    /** Wed */
    weekday: (when: When) => custom(when, { weekday: "short" }),
    /** Wed 27 Jan, 14:30–15:00 */
    span: (start: When, end: When) =>
      `${dateTime(start)}–${isoDate(start) === isoDate(end) ? time(end) : dateTime(end)}`,
    money: (cents: number) => (cents / 100).toLocaleString(locale, { style: "currency", currency }),
    number: (value: number, maximumFractionDigits = 0) =>
      value.toLocaleString(locale, { maximumFractionDigits }),
    /** The ISO instant of a `YYYY-MM-DD` and an `HH:mm` on the library's wall clock. */
    instant(date: string, wallTime: string) {
      const [hours = 0, minutes = 0] = wallTime.split(":").map(Number);
      return toIso(atWallTime(date, hours * 60 + minutes, timeZone));
    },
  };
}

export type Formats = ReturnType<typeof createFormats>;
