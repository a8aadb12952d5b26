import * as z from "zod";
import { call } from "../call";
import { byBarcode, byId, done, id, instant, pageOf, pageQuery } from "../primitives";
import { patronBrief } from "./accounts";
import { activitySchema } from "./activity";
import { titledCopySchema } from "./items";
import { loanSchema } from "./loans";
import { overrideReason } from "./patrons";
import { reservationSchema } from "./reservations";

const deskLoanSchema = loanSchema.extend({ patron: patronBrief });
export type DeskLoan = z.output<typeof deskLoanSchema>;

const holdSchema = reservationSchema.extend({ patron: patronBrief });
export type Hold = z.output<typeof holdSchema>;

const taskSchema = z.object({
  id: z.string(),
  kind: z.enum(["to_hold_shelf", "relabel", "reshelve", "check_return"]),
  barcode: z.string(),
  title: z.string(),
  shelfMark: z.string(),
  location: z.string(),
  pickupCode: z.string().nullable().describe("The code for the copy's label"),
  oldPickupCode: z.string().nullable().describe("The code that it sits under on the hold shelf"),
  reportedAt: instant.nullable().describe("For `check_return`: the time the drop point gave"),
  createdAt: instant,
});
export type DeskTask = z.output<typeof taskSchema>;
export type TaskKind = DeskTask["kind"];

export const TASK_LISTS = ["hold_shelf", "reshelve", "drop_point"] as const;
export type TaskList = (typeof TASK_LISTS)[number];

const copyFileSchema = z.object({
  copy: titledCopySchema,
  loan: deskLoanSchema.nullable(),
  hold: holdSchema.nullable(),
  history: z.array(activitySchema).describe("Its latest events, newest first"),
});
export type CopyFile = z.output<typeof copyFileSchema>;

/** The desk's counts stop here; more are shown as "99+". */
export const MAX_DESK_COUNT = 100;

const deskCountsSchema = z.object({
  pendingReturns: z.number(),
  overdue: z.number(),
  holds: z.number(),
  tasks: z.record(z.enum(TASK_LISTS), z.number()),
  hasCatalogue: z.boolean().describe("False until the first import"),
});
export type DeskCounts = z.output<typeof deskCountsSchema>;

const onCopy = { access: "staff", params: byBarcode, answer: copyFileSchema } as const;

export const deskCalls = {
  counts: call({
    method: "GET",
    path: "/desk",
    summary: `How much waits in each of the desk's lists, up to ${MAX_DESK_COUNT}`,
    access: "staff",
    answer: deskCountsSchema,
  }),
  loans: call({
    method: "GET",
    path: "/desk/loans",
    summary: "Pending returns or overdue loans, oldest first",
    access: "staff",
    query: pageQuery.extend({ list: z.enum(["return_pending", "overdue"]) }),
    answer: pageOf(deskLoanSchema),
  }),
  renew: call({
    method: "POST",
    path: "/desk/loans/:id/renew",
    summary: "Renew a patron's loan",
    access: "staff",
    params: byId,
    body: z.object({ overrideReason: overrideReason.optional() }).nullish(),
    answer: loanSchema,
  }),
  writeOff: call({
    method: "POST",
    path: "/desk/loans/:id/write-off",
    summary: "Close a loan as lost",
    access: "staff",
    params: byId,
    answer: loanSchema,
  }),
  holds: call({
    method: "GET",
    path: "/desk/holds",
    summary: "The hold shelf, soonest deadline first",
    access: "staff",
    query: pageQuery,
    answer: pageOf(holdSchema),
  }),
  extendPickup: call({
    method: "POST",
    path: "/desk/holds/:id/extend",
    summary: "Give a patron more days to collect",
    access: "staff",
    params: byId,
    body: z.object({ days: z.number().int().min(1).max(60) }),
    answer: reservationSchema,
  }),
  tasks: call({
    method: "GET",
    path: "/desk/tasks",
    summary: "Copies that need a person, oldest first",
    access: "staff",
    query: pageQuery.extend({ list: z.enum(TASK_LISTS) }),
    answer: pageOf(taskSchema),
  }),
  finishTasks: call({
    method: "POST",
    path: "/desk/tasks/done",
    summary: "Tick tasks off",
    access: "staff",
    body: z.object({ ids: z.array(id).min(1).max(1000) }),
    answer: done,
  }),
  copy: call({
    ...onCopy,
    method: "GET",
    path: "/desk/copies/:barcode",
    summary: "A copy with its borrower or holder and its recent history",
  }),
  markMissing: call({
    ...onCopy,
    method: "POST",
    path: "/desk/copies/:barcode/missing",
    summary: "Mark a copy missing; a lent one is written off instead",
  }),
  markFound: call({
    ...onCopy,
    method: "POST",
    path: "/desk/copies/:barcode/found",
    summary: "Mark a missing copy found",
  }),
};
