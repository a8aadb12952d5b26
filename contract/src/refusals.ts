import * as z from "zod";
import { instant } from "./primitives";
import { accountRefusals } from "./topics/accounts";
import { bookingRefusals } from "./topics/bookings";
import { conditionRefusals } from "./topics/conditions";
import { consultationRefusals } from "./topics/consultations";
import { eventRefusals } from "./topics/events";
import { floorRefusals } from "./topics/floors";
import { loanRefusals } from "./topics/loans";
import { messageRefusals } from "./topics/messages";
import { printRefusals } from "./topics/printing";
import { requestRefusals } from "./topics/requests";
import { reservationRefusals } from "./topics/reservations";

/** Every refusal: its HTTP status and its English message. The app translates by code. */
export const REFUSALS = {
  invalid_input: [400, "The request is not valid"],
  unauthenticated: [401, "Sign in to continue"],
  forbidden: [403, "You are not allowed to do that"],
  not_found: [404, "Not found"],
  key_reused: [409, "That Idempotency-Key was used for a different request"],
  too_large: [413, "The request is too large"],
  rate_limited: [429, "Too many requests; wait a little and try again"],
  internal_error: [500, "Something went wrong on the server"],
  storage_unavailable: [503, "The library's database is unavailable; try again shortly"],
  ...accountRefusals,
  ...loanRefusals,
  ...reservationRefusals,
  ...bookingRefusals,
  ...consultationRefusals,
  ...eventRefusals,
  ...requestRefusals,
  ...printRefusals,
  ...messageRefusals,
  ...conditionRefusals,
  ...floorRefusals,
} as const satisfies Record<string, readonly [status: number, message: string]>;

export type RefusalCode = keyof typeof REFUSALS;

const refusalDetails = z
  .object({
    fields: z.record(z.string(), z.string()).describe("What is wrong with each input field"),
    titles: z.array(z.string()).describe("The titles that the refusal is about"),
    dueAt: instant,
    limit: z.number().describe("The limit that was reached"),
    retryAfterSeconds: z.number(),
    overridable: z.boolean().describe("Staff may repeat the call with an `overrideReason`"),
  })
  .partial();
export type RefusalDetails = z.output<typeof refusalDetails>;

export const refusalSchema = z.object({
  error: z.object({ code: z.string(), message: z.string(), details: refusalDetails.optional() }),
});
export type RefusalBody = z.output<typeof refusalSchema>;
