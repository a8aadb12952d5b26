import * as z from "zod";

/** PostgreSQL cannot store NUL, so no text from outside may carry one. */
const withoutNul = (value: string) => !value.includes("\0");

/** Text that a person typed: trimmed, and bounded in length. */
export const text = (min: number, max: number) =>
  z.string().trim().min(min).max(max).refine(withoutNul, "Must not contain a NUL character");

export const id = text(1, 64);
export const byId = z.object({ id });

export const barcode = text(1, 100);
export const byBarcode = z.object({ barcode });

/** A time in an answer: ISO 8601 in UTC. */
export const instant = z.string().meta({ format: "date-time" });

/** A time in a request: ISO 8601 with any offset. */
export const instantInput = z.iso.datetime({ offset: true });

export const periodInput = { start: instantInput, end: instantInput };

/** Kept well inside the years that a date's text can name, so that days can be added to it. */
export const calendarDate = z.iso.date().regex(/^2/, "Use a date from 2000 to 2999");

export const latitude = z.number().min(-90).max(90);
export const longitude = z.number().min(-180).max(180);

export const webAddress = text(1, 2000).pipe(z.url({ protocol: /^https?$/ }));

/** The answer of a call that has nothing to report. */
export const done = z.object({ ok: z.literal(true) });
export const DONE = { ok: true } as const;

export const listOf = <Row extends z.ZodType>(row: Row) => z.object({ results: z.array(row) });

export const pageOf = <Row extends z.ZodType>(row: Row) =>
  listOf(row).extend({
    next: z.string().optional().describe("Pass as `cursor` for the next page"),
  });

export const pageQuery = z.object({
  cursor: text(1, 200).optional(),
  limit: z.coerce.number<number>().int().min(1).max(200).default(50),
});
export type PageQuery = z.output<typeof pageQuery>;

export interface Page<Row> {
  results: Row[];
  next?: string;
}
