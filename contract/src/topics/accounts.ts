import * as z from "zod";
import { call } from "../call";
import { done, instant, text } from "../primitives";
import { NOTICE_KINDS, noticeKind } from "./notices";

export const accountRefusals = {
  wrong_credentials: [401, "The e-mail address or the password is wrong"],
  wrong_password: [409, "The current password is wrong"],
  wrong_reset_code: [409, "That reset code is wrong or has expired"],
  email_taken: [409, "An account with that e-mail address exists"],
  card_number_taken: [409, "That card number is verified for another patron"],
  open_loans: [409, "Return every item before deleting your account"],
  last_staff: [409, "The library needs at least one staff account"],
  too_many_attempts: [429, "Too many failed attempts; wait a little and try again"],
} as const;

export const LANGUAGES = ["en", "de"] as const;
export type Language = (typeof LANGUAGES)[number];

export const PATRON_TYPES = ["student", "staff", "community"] as const;
export const userRole = z.enum(["patron", "staff"]);

export const MIN_PASSWORD_LENGTH = 8;
export const emailInput = text(1, 254)
  .toLowerCase()
  .pipe(z.email({ pattern: z.regexes.unicodeEmail }));
export const newPassword = z.string().min(MIN_PASSWORD_LENGTH).max(256);
const typedPassword = z.string().min(1).max(256);

export const userSchema = z.object({
  id: z.string(),
  email: z.string(),
  name: z.string().describe("Empty until the profile is completed"),
  role: userRole,
  patronType: z.enum(PATRON_TYPES).nullable(),
  cardNumber: z.string().nullable().describe("As the patron typed it"),
  cardVerified: z.boolean(),
  cardBarcode: z.string().describe("Issued by the server; identifies the patron at the desk"),
  verified: z.boolean(),
  suspended: z.boolean(),
  language: z.enum(LANGUAGES),
  mutedNotices: z.array(noticeKind),
  favouriteAreaIds: z.array(z.string()),
  printBalance: z.number().describe("In cents"),
  createdAt: instant,
});
export type User = z.output<typeof userSchema>;

/** How staff see whom a record belongs to. */
export const patronBrief = userSchema.pick({ id: true, name: true, email: true });
export type PatronBrief = z.output<typeof patronBrief>;

export const profileInput = z.object({
  name: text(1, 100),
  patronType: z.enum(PATRON_TYPES),
  cardNumber: text(0, 40).nullable(),
  language: z.enum(LANGUAGES),
});

const accountChange = profileInput
  .extend({ mutedNotices: z.array(noticeKind).max(NOTICE_KINDS.length) })
  .partial();
export type AccountChange = z.output<typeof accountChange>;

const sessionSchema = z.object({ token: z.string(), user: userSchema });
export type Session = z.output<typeof sessionSchema>;

export const accountCalls = {
  register: call({
    method: "POST",
    path: "/auth/register",
    summary: "Create a patron account and sign in",
    access: "public",
    body: z.object({ email: emailInput, password: newPassword }),
    answer: sessionSchema,
    secret: true,
  }),
  signIn: call({
    method: "POST",
    path: "/auth/login",
    summary: "Sign in",
    access: "public",
    body: z.object({ email: emailInput, password: typedPassword }),
    answer: sessionSchema,
    secret: true,
  }),
  resetPassword: call({
    method: "POST",
    path: "/auth/reset",
    summary: "Set a new password with a code from the desk, and end every other session",
    access: "public",
    body: z.object({ email: emailInput, code: text(1, 40), password: newPassword }),
    answer: sessionSchema,
    secret: true,
  }),
  signOut: call({
    method: "POST",
    path: "/auth/logout",
    summary: "Revoke this token",
    access: "signed_in",
    answer: done,
  }),
  read: call({
    method: "GET",
    path: "/account",
    summary: "Your profile",
    access: "signed_in",
    answer: userSchema,
  }),
  change: call({
    method: "PATCH",
    path: "/account",
    summary: "Change your profile",
    access: "signed_in",
    body: accountChange,
    answer: userSchema,
  }),
  changePassword: call({
    method: "POST",
    path: "/account/password",
    summary: "Change your password and end your other sessions",
    access: "signed_in",
    body: z.object({ currentPassword: typedPassword, password: newPassword }),
    answer: done,
  }),
  remove: call({
    method: "DELETE",
    path: "/account",
    summary: "Delete your account and personal records; answers with the profile as it was",
    access: "signed_in",
    answer: userSchema,
  }),
};
