import * as z from "zod";
import { call } from "../call";
import { byId, done, id, listOf, text } from "../primitives";

export const RESOURCE_KINDS = ["room", "pc"] as const;
export const resourceKind = z.enum(RESOURCE_KINDS);
export type ResourceKind = z.output<typeof resourceKind>;
export const MAX_RESOURCES = 2000;
export const MAX_ROOM_CAPACITY = 1000;

export const resourceSchema = z.object({
  id: z.string(),
  kind: resourceKind,
  name: z.string(),
  floorId: z.string().nullable(),
  pinId: z.string().nullable(),
  capacity: z.number(),
  smart: z.boolean(),
});
export type Resource = z.output<typeof resourceSchema>;

const resourceFields = z.object({
  name: text(1, 100),
  capacity: z.number().int().min(1).max(MAX_ROOM_CAPACITY),
  smart: z.boolean(),
  floorId: id.nullish(),
  pinId: id.nullish(),
});
export const newResource = resourceFields.extend({
  kind: resourceKind,
  capacity: resourceFields.shape.capacity.default(1),
  smart: z.boolean().default(false),
});
export type NewResource = z.output<typeof newResource>;
const resourceChange = resourceFields.partial();
export type ResourceChange = z.output<typeof resourceChange>;

export const resourceCalls = {
  list: call({
    method: "GET",
    path: "/resources",
    summary: "Every room and PC, by name",
    access: "signed_in",
    answer: listOf(resourceSchema),
  }),
  add: call({
    method: "POST",
    path: "/resources",
    summary: "Add a room or PC",
    access: "staff",
    body: newResource,
    answer: resourceSchema,
  }),
  change: call({
    method: "PATCH",
    path: "/resources/:id",
    summary: "Change a room or PC",
    access: "staff",
    params: byId,
    body: resourceChange,
    answer: resourceSchema,
  }),
  remove: call({
    method: "DELETE",
    path: "/resources/:id",
    summary: "Remove a room or PC, and tell those who booked it",
    access: "staff",
    params: byId,
    answer: done,
  }),
};
