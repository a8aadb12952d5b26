import * as z from "zod";
import { call } from "../call";
import { barcode, byId, instant, listOf, text } from "../primitives";
import { userRole, userSchema } from "./accounts";
import { borrowRefusalCode, loanSchema } from "./loans";
import { reservationSchema } from "./reservations";

export const MAX_PATRON_MATCHES = 25;

export const overrideReason = text(1, 500).describe("Why a limit is set aside; it is recorded");

const patronFileSchema = z.object({
  user: userSchema,
  loans: z.array(loanSchema),
  reservations: z.array(reservationSchema),
  borrowRefusal: borrowRefusalCode.nullable().describe("What stops the desk from lending to them"),
});
export type PatronFile = z.output<typeof patronFileSchema>;

const standingChange = z
  .object({ suspended: z.boolean(), verified: z.boolean(), role: userRole })
  .partial()
  .strict();
export type StandingChange = z.output<typeof standingChange>;

export const patronCalls = {
  find: call({
    method: "GET",
    path: "/patrons",
    summary: "Find patrons by name, e-mail or card; with no `q`, list the staff",
    access: "staff",
    query: z.object({ q: text(0, 254).default("") }),
    answer: listOf(userSchema).extend({
      exact: z.boolean().describe("`q` is the card or the address of the one result"),
    }),
  }),
  read: call({
    method: "GET",
    path: "/patrons/:id",
    summary: "A patron with their open loans and live reservations",
    access: "staff",
    params: byId,
    answer: patronFileSchema,
  }),
  changeStanding: call({
    method: "PATCH",
    path: "/patrons/:id",
    summary: "Suspend or verify a patron (and their card number), or change their role",
    access: "staff",
    params: byId,
    body: standingChange,
    answer: userSchema,
  }),
  lend: call({
    method: "POST",
    path: "/patrons/:id/loans",
    summary: "Lend a copy at the desk",
    access: "staff",
    params: byId,
    body: z.object({ barcode, overrideReason: overrideReason.optional() }),
    answer: loanSchema,
  }),
  issueResetCode: call({
    method: "POST",
    path: "/patrons/:id/reset-codes",
    summary: "Give a patron a one-time code for setting a new password",
    access: "staff",
    params: byId,
    answer: z.object({ code: z.string(), expiresAt: instant }),
    secret: true,
  }),
};
