import * as z from "zod";
import { call } from "../call";
import { byBarcode, byId, instant } from "../primitives";
import { borrowRefusalCode } from "./loans";
import { reserveRefusalCode } from "./reservations";
import { itemSummarySchema } from "./search";

export const copySchema = z.object({
  barcode: z.string(),
  itemId: z.string(),
  status: z.enum(["available", "on_loan", "on_hold", "missing"]),
  loanable: z.boolean(),
  volume: z.string().nullable(),
  shelfMark: z.string(),
  location: z.string(),
  dueAt: instant.nullable().describe("When it is due back, if it is lent here"),
  floorId: z.string().nullable(),
  pinId: z.string().nullable(),
});
export type Copy = z.output<typeof copySchema>;
export type CopyStatus = Copy["status"];

export const titledCopySchema = copySchema.extend({ title: z.string() });
export type TitledCopy = z.output<typeof titledCopySchema>;

const offerSchema = z.object({
  volume: z.string().nullable(),
  availableCount: z.number(),
  queueLength: z.number(),
  borrowRefusal: borrowRefusalCode
    .nullable()
    .describe("Why you cannot borrow it; `copy_on_loan` when no copy is there for you"),
  reserveRefusal: reserveRefusalCode.nullable().describe("Why you cannot reserve it"),
  loanId: z.string().nullable().describe("Your open loan of it"),
  reservationId: z.string().nullable().describe("Your live reservation for it"),
});
export type Offer = z.output<typeof offerSchema>;

const itemSchema = itemSummarySchema.extend({
  copies: z.array(copySchema),
  offers: z.array(offerSchema).describe("What you may do with each volume; none without copies"),
});
export type CatalogueItem = z.output<typeof itemSchema>;

export const itemCalls = {
  read: call({
    method: "GET",
    path: "/items/:id",
    summary: "A title with its copies, and what you may do with it",
    access: "signed_in",
    params: byId,
    answer: itemSchema,
  }),
  readCopy: call({
    method: "GET",
    path: "/copies/:barcode",
    summary: "A copy, by its scanned or typed barcode",
    access: "signed_in",
    params: byBarcode,
    answer: titledCopySchema,
  }),
};
