import * as z from "zod";
import { call } from "../call";
import { instant, pageOf, pageQuery } from "../primitives";
import { patronBrief } from "./accounts";

export const ACTIVITY_ACTIONS = [
  "lent",
  "renewed",
  "return_requested",
  "return_withdrawn",
  "checked_in",
  "written_off",
  "marked_missing",
  "found",
  "held",
  "hold_cancelled",
  "hold_expired",
  "hold_extended",
  "task_done",
  "suspended",
  "unsuspended",
  "verified",
  "unverified",
  "staff_granted",
  "staff_removed",
  "reset_code_issued",
  "token_issued",
  "token_revoked",
  "settings_changed",
  "topped_up",
  "top_up_corrected",
] as const;
export type ActivityAction = (typeof ACTIVITY_ACTIONS)[number];

export const activitySchema = z.object({
  id: z.string(),
  at: instant,
  action: z.enum(ACTIVITY_ACTIONS),
  by: z.enum(["patron", "staff", "drop_point", "sensor", "system"]),
  actor: z
    .object({ id: z.string(), name: z.string() })
    .nullable()
    .describe("Null for the system, and once the account or token is gone"),
  patron: patronBrief.nullable(),
  barcode: z.string().nullable(),
  note: z.string().nullable().describe("An override's reason, or what was changed"),
});
export type Activity = z.output<typeof activitySchema>;

export const activityCalls = {
  list: call({
    method: "GET",
    path: "/desk/activity",
    summary: "What staff did, newest first",
    access: "staff",
    query: pageQuery,
    answer: pageOf(activitySchema),
  }),
};
