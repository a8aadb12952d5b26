import * as z from "zod";
import { call } from "../call";
import { barcode, instant, instantInput, text } from "../primitives";

const checkInInput = z.object({
  barcode,
  returnedAt: instantInput.optional().describe("When it was dropped off, if reported late"),
  eventId: text(1, 200).optional().describe("The sender's id for this return; acted on once"),
});
export type CheckInInput = z.output<typeof checkInInput>;

const checkInSchema = z.object({
  outcome: z.enum(["reshelve", "hold_shelf", "needs_staff"]),
  barcode: z.string(),
  title: z.string(),
  shelfMark: z.string(),
  location: z.string(),
  closedLoan: z.boolean().describe("False when the copy was not on loan"),
  pickupCode: z.string().nullable().describe("For the hold-shelf label"),
  readyUntil: instant.nullable(),
});
export type CheckIn = z.output<typeof checkInSchema>;

export const checkInCalls = {
  checkIn: call({
    method: "POST",
    path: "/check-ins",
    summary: "Check a copy in and learn where it goes",
    access: "staff_or_drop_point",
    body: checkInInput,
    answer: checkInSchema,
  }),
};
