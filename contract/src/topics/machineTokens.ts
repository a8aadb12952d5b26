import * as z from "zod";
import { call } from "../call";
import { byId, done, instant, listOf, text } from "../primitives";

export const MACHINE_ROLES = ["drop_point", "sensor"] as const;
export type MachineRole = (typeof MACHINE_ROLES)[number];

const machineTokenSchema = z.object({
  id: z.string(),
  name: z.string(),
  role: z.enum(MACHINE_ROLES),
  createdAt: instant,
});
export type MachineToken = z.output<typeof machineTokenSchema>;

export const machineTokenCalls = {
  list: call({
    method: "GET",
    path: "/machine-tokens",
    summary: "The machines that hold a token",
    access: "staff",
    answer: listOf(machineTokenSchema),
  }),
  issue: call({
    method: "POST",
    path: "/machine-tokens",
    summary: "Issue a token, shown only once, to a drop point or a sensor gateway",
    access: "staff",
    body: z.object({ name: text(1, 100), role: z.enum(MACHINE_ROLES) }),
    answer: machineTokenSchema.extend({ token: z.string() }),
    secret: true,
  }),
  revoke: call({
    method: "DELETE",
    path: "/machine-tokens/:id",
    summary: "Revoke a machine's token",
    access: "staff",
    params: byId,
    answer: done,
  }),
};
