import * as z from "zod";
import { call } from "../call";
import { byId, instant, pageOf, pageQuery, text } from "../primitives";
import { dateIn } from "../rules/calendar";
import { cleanIsbn } from "../rules/isbn";
import { patronBrief } from "./accounts";

export const requestRefusals = {
  request_limit: [409, "You have reached the limit of open requests"],
  request_decided: [409, "That decision no longer applies to this request"],
} as const;

export const MAX_OPEN_REQUESTS = 10;
export const REQUEST_KINDS = ["interlibrary", "purchase"] as const;
export const REQUEST_STATUSES = ["submitted", "approved", "rejected", "fulfilled"] as const;
export type RequestStatus = (typeof REQUEST_STATUSES)[number];

const decisionStatus = z.enum(REQUEST_STATUSES).exclude(["submitted"]);
export type DecisionStatus = z.output<typeof decisionStatus>;

/** What staff may make of a request. One that has a next step is open. */
export const REQUEST_STEPS: Record<RequestStatus, readonly DecisionStatus[]> = {
  submitted: ["approved", "rejected"],
  approved: ["fulfilled", "rejected"],
  rejected: [],
  fulfilled: [],
};

export const isAfterToday = (date: string, now: number, timeZone: string): boolean =>
  date > dateIn(now, timeZone);

const requestSchema = z.object({
  id: z.string(),
  userId: z.string(),
  kind: z.enum(REQUEST_KINDS),
  title: z.string(),
  author: z.string().nullable(),
  isbn: z.string().nullable().describe("Without spaces and dashes"),
  neededBy: z.string().meta({ format: "date" }).nullable(),
  notes: z.string().nullable(),
  reason: z.string().nullable(),
  format: z.string().nullable(),
  status: z.enum(REQUEST_STATUSES),
  staffNote: z.string().nullable(),
  createdAt: instant,
});
export type ItemRequest = z.output<typeof requestSchema>;

const queuedRequestSchema = requestSchema.extend({ patron: patronBrief });
export type QueuedRequest = z.output<typeof queuedRequestSchema>;

/** A field that may be left out, null or blank. */
const optional = (schema: z.ZodType<string, string>) =>
  schema.nullish().transform((value) => value || null);

const isbnInput = text(0, 40)
  .refine((typed) => typed === "" || cleanIsbn(typed), "Not a valid ISBN-10 or ISBN-13")
  .transform((typed) => cleanIsbn(typed) ?? "");

const requestInput = z.object({
  kind: z.enum(REQUEST_KINDS),
  title: text(1, 300),
  author: optional(text(0, 300)),
  isbn: optional(isbnInput),
  neededBy: optional(z.iso.date().or(z.literal(""))).describe("After today, in the library's zone"),
  notes: optional(text(0, 2000)),
  reason: optional(text(0, 2000)),
  format: optional(text(0, 100)),
});
export type RequestInput = z.output<typeof requestInput>;

const requestDecision = z.object({
  status: decisionStatus,
  staffNote: text(0, 2000).nullish().describe("Left out, the earlier note stays"),
});
export type RequestDecision = z.output<typeof requestDecision>;

const queueQuery = pageQuery.extend({ status: z.enum(REQUEST_STATUSES).default("submitted") });
export type RequestQueueQuery = z.output<typeof queueQuery>;

export const requestCalls = {
  submit: call({
    method: "POST",
    path: "/requests",
    summary: "Ask for an item from another library, or recommend a purchase",
    access: "signed_in",
    body: requestInput,
    answer: requestSchema,
  }),
  list: call({
    method: "GET",
    path: "/requests",
    summary: "Your requests, newest first",
    access: "signed_in",
    query: pageQuery,
    answer: pageOf(requestSchema),
  }),
  queue: call({
    method: "GET",
    path: "/desk/requests",
    summary: "Everyone's requests of one status: open ones oldest first, others newest first",
    access: "staff",
    query: queueQuery,
    answer: pageOf(queuedRequestSchema),
  }),
  decide: call({
    method: "POST",
    path: "/requests/:id/decision",
    summary: "Approve or reject a request, or mark an approved one fulfilled",
    access: "staff",
    params: byId,
    body: requestDecision,
    answer: requestSchema,
  }),
};
