import * as z from "zod";
import { call } from "../call";
import { latitude, longitude, text } from "../primitives";
import { isTimeZone } from "../rules/calendar";

const wholeNumber = (min: number, max: number) => z.number().int().min(min).max(max);

export const settingsSchema = z.object({
  libraryName: text(0, 100),
  loanDays: wholeNumber(1, 3650),
  maxRenewals: wholeNumber(0, 1000),
  maxLoans: wholeNumber(0, 10_000),
  renewalGraceDays: wholeNumber(0, 3650).describe("How long an overdue loan stays renewable"),
  dueSoonDays: wholeNumber(0, 365),
  holdPickupDays: wholeNumber(1, 365),
  pickupPlace: text(0, 200).describe("Where reservations are collected"),
  latitude: latitude.nullable(),
  longitude: longitude.nullable(),
  checkoutRadiusMetres: wholeNumber(1, 100_000),
  verifiedOnly: z.boolean().describe("Limits self-checkout to patrons whom staff have verified"),
  timeZone: text(1, 64),
  printCentsMono: wholeNumber(0, 100_000),
  printCentsColour: wholeNumber(0, 100_000),
  currency: z.string().regex(/^[A-Z]{3}$/),
  libraryPhone: text(0, 40),
  libraryEmail: text(0, 254),
  hours: text(0, 2000),
});
export type Settings = z.output<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  libraryName: "",
  loanDays: 21,
  maxRenewals: 3,
  maxLoans: 20,
  renewalGraceDays: 14,
  dueSoonDays: 3,
  holdPickupDays: 3,
  pickupPlace: "",
  latitude: null,
  longitude: null,
  checkoutRadiusMetres: 150,
  verifiedOnly: false,
  timeZone: "UTC",
  printCentsMono: 10,
  printCentsColour: 50,
  currency: "EUR",
  libraryPhone: "",
  libraryEmail: "",
  hours: "",
};

/** A library that means UTC has it by its full name, which tells it from one that has not chosen. */
export const asChosenZone = (zone: string) =>
  zone === DEFAULT_SETTINGS.timeZone ? "Etc/UTC" : zone;

const { shape } = settingsSchema;

export const settingsChange = settingsSchema
  .extend({
    timeZone: shape.timeZone.refine(isTimeZone, "Not a time zone, such as Europe/Berlin"),
    libraryEmail: shape.libraryEmail.pipe(z.email().or(z.literal(""))),
  })
  .partial()
  .strict();
export type SettingsChange = z.output<typeof settingsChange>;

export const settingsCalls = {
  read: call({
    method: "GET",
    path: "/settings",
    summary: "The library's settings",
    access: "signed_in",
    answer: settingsSchema,
  }),
  change: call({
    method: "PATCH",
    path: "/settings",
    summary: "Change settings; existing due dates and pickup deadlines stay as they are",
    access: "staff",
    body: settingsChange,
    answer: settingsSchema,
  }),
};
