import { calendarDate } from "@library-patron/contract";
import * as z from "zod";
import type { Formats } from "../../translations/formats";

const wallTime = z.iso.time({ precision: -1 });

/** A start and an end as staff type them. An empty `lastDate` means the same day. */
const periodFields = z.object({
  date: calendarDate,
  from: wallTime,
  lastDate: calendarDate.or(z.literal("")),
  to: wallTime,
});
export type TypedPeriod = z.output<typeof periodFields>;

export const EMPTY_PERIOD: TypedPeriod = { date: "", from: "", lastDate: "", to: "" };

export function typedPeriod(
  { start, end }: { start: string; end: string },
  format: Formats,
): TypedPeriod {
  const [date, lastDate] = [format.isoDate(start), format.isoDate(end)];
  return {
    date,
    from: format.time(start),
    lastDate: lastDate === date ? "" : lastDate,
    to: format.time(end),
  };
}

/** A form's schema: its own fields, and a period on the library's clock that becomes two instants. */
export function withPeriod<Typed extends object, Checked extends object>(
  fields: z.ZodType<Checked, Typed>,
  format: Formats,
) {
  const period = periodFields
    .transform(({ date, from, lastDate, to }) => ({
      start: format.instant(date, from),
      end: format.instant(lastDate || date, to),
    }))
    .refine(({ start, end }) => end > start, { path: ["to"] });
  return z.intersection(fields, period);
}
