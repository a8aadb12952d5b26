import * as z from "zod";
import { call } from "../call";
import { byId, instant, pageOf, pageQuery } from "../primitives";
import { patronBrief, userSchema } from "./accounts";

export const printRefusals = {
  unprintable_type: [409, "Only PDF, JPEG and PNG files can be printed"],
  file_encrypted: [409, "This PDF is encrypted; save a copy without protection"],
  file_unreadable: [409, "This file is damaged or too complex to read"],
  insufficient_balance: [409, "Your print balance is too low"],
  price_changed: [409, "The price has changed; check it and send the job again"],
  print_job_limit: [409, "You have reached the limit of unfinished print jobs"],
  print_job_started: [409, "This job is already being printed"],
  print_job_ended: [409, "This print job has ended"],
} as const;

export const MAX_PRINT_BYTES = 20 * 1024 * 1024;
export const MAX_PRINT_COPIES = 99;
export const MAX_OPEN_PRINT_JOBS = 20;
export const MAX_TOP_UP_CENTS = 100_000;
export const PRINTABLE_TYPES = ["application/pdf", "image/jpeg", "image/png"] as const;
export type PrintableType = (typeof PRINTABLE_TYPES)[number];

const printJobSchema = z.object({
  id: z.string(),
  userId: z.string(),
  fileName: z.string(),
  fileType: z.enum(PRINTABLE_TYPES),
  pages: z.number(),
  copies: z.number(),
  colour: z.boolean(),
  duplex: z.boolean(),
  costCents: z.number().describe("Refunded if the job failed or was cancelled"),
  status: z.enum(["queued", "printing", "done", "failed", "cancelled"]),
  createdAt: instant,
});
export type PrintJob = z.output<typeof printJobSchema>;
export type PrintJobStatus = PrintJob["status"];

const queuedPrintJobSchema = printJobSchema.extend({
  patron: patronBrief,
  untracked: z.boolean().describe("The printer took the job, but no longer lists it"),
});
export type QueuedPrintJob = z.output<typeof queuedPrintJobSchema>;

const digits = z.string().regex(/^\d+$/, "Expected a whole number").transform(Number);

/** The text fields that go with the file. */
export const printFields = z.object({
  copies: digits.pipe(z.number().min(1).max(MAX_PRINT_COPIES)).default(1),
  colour: z.stringbool().default(false),
  duplex: z.stringbool().default(false),
  expectedCents: digits.optional(),
});
export type PrintFields = z.output<typeof printFields>;

const staffStatus = z.enum(["printing", "done", "failed"]);
export type StaffPrintStatus = z.output<typeof staffStatus>;

const topUpCents = z
  .int()
  .min(-MAX_TOP_UP_CENTS)
  .max(MAX_TOP_UP_CENTS)
  .refine((cents) => cents !== 0, "Must not be 0");

export const printCalls = {
  count: call({
    method: "POST",
    path: "/page-counts",
    summary: "Check a file and count its pages, keeping nothing. Multipart: `file`",
    access: "signed_in",
    answer: z.object({ pages: z.number() }),
  }),
  send: call({
    method: "POST",
    path: "/print-jobs",
    summary:
      "Queue a job and pay for it. Multipart: `file`, `copies`, `colour`, `duplex`, and " +
      "optionally `expectedCents`, to be refused at any other price",
    access: "signed_in",
    answer: printJobSchema,
  }),
  list: call({
    method: "GET",
    path: "/print-jobs",
    summary: "Your print jobs, newest first",
    access: "signed_in",
    query: pageQuery,
    answer: pageOf(printJobSchema),
  }),
  cancel: call({
    method: "DELETE",
    path: "/print-jobs/:id",
    summary: "Cancel a job that is still queued, for a refund",
    access: "signed_in",
    params: byId,
    answer: printJobSchema,
  }),
  queue: call({
    method: "GET",
    path: "/desk/print-jobs",
    summary: "Everyone's unfinished print jobs, oldest first",
    access: "staff",
    query: pageQuery,
    answer: pageOf(queuedPrintJobSchema).extend({
      automatic: z.boolean().describe("A printer is configured, and jobs go to it by themselves"),
    }),
  }),
  file: call({
    method: "GET",
    path: "/print-jobs/:id/file",
    summary: "The file of an unfinished job",
    access: "staff",
    params: byId,
    answer: z.string().meta({ format: "binary" }),
  }),
  setStatus: call({
    method: "POST",
    path: "/print-jobs/:id/status",
    summary: "Take a job to print it by hand, or end it; a failed job is refunded",
    access: "staff",
    params: byId,
    body: z.object({ status: staffStatus }),
    answer: printJobSchema,
  }),
  topUp: call({
    method: "POST",
    path: "/patrons/:id/top-ups",
    summary: "Add to a patron's print balance, or correct it with a negative amount",
    access: "staff",
    params: byId,
    body: z.object({ cents: topUpCents }),
    answer: userSchema,
  }),
};
