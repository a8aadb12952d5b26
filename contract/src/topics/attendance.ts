import * as z from "zod";
import { instantInput } from "../primitives";

/** Who is coming to a room, a consultation or an event. Only staff see it. */
export const attendeeSchema = z.object({ id: z.string(), name: z.string(), email: z.string() });
export type Attendee = z.output<typeof attendeeSchema>;

export const periodInput = { start: instantInput, end: instantInput };

/** Kept well inside the years that a date's text can name, so that days can be added to it. */
export const calendarDate = z.iso.date().regex(/^2/, "Use a date from 2000 to 2999");
