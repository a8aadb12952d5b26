import * as z from "zod";
import { call } from "../call";
import { byId, instant, pageOf, pageQuery, periodInput, text } from "../primitives";
import { patronBrief } from "./accounts";

export const eventRefusals = {
  event_over: [409, "This event has ended"],
  event_cancelled: [409, "This event was cancelled"],
  seats_taken: [409, "More people are registered than that"],
} as const;

const registrationSchema = z.object({
  id: z.string(),
  eventId: z.string(),
  userId: z.string(),
  status: z.enum(["registered", "waitlisted", "cancelled"]),
  createdAt: instant,
});
export type Registration = z.output<typeof registrationSchema>;

export const eventSchema = z.object({
  id: z.string(),
  title: z.string(),
  description: z.string(),
  start: instant,
  end: instant,
  location: z.string(),
  capacity: z.number(),
  registeredCount: z.number(),
  waitlistedCount: z.number(),
  cancelled: z.boolean(),
  ownStatus: registrationSchema.shape.status.nullable().describe("Of your registration"),
  waitlistPosition: z.number().nullable().describe("Yours, from 1"),
});
export type LibraryEvent = z.output<typeof eventSchema>;

export const eventFields = z.object({
  title: text(1, 200),
  description: text(0, 5000),
  location: text(0, 200),
  capacity: z.number().int().min(1).max(100_000),
  ...periodInput,
});
const newEvent = eventFields.extend({
  description: eventFields.shape.description.default(""),
  location: eventFields.shape.location.default(""),
});
export type NewEvent = z.output<typeof newEvent>;

const guestSchema = registrationSchema.extend({ attendee: patronBrief });

const onOwnRegistration = {
  path: "/events/:id/registration",
  access: "signed_in",
  params: byId,
  answer: registrationSchema,
} as const;
const onEvent = { path: "/events/:id", params: byId, answer: eventSchema } as const;

export const eventCalls = {
  list: call({
    method: "GET",
    path: "/events",
    summary: "The events that have not ended, soonest first",
    access: "signed_in",
    query: pageQuery,
    answer: pageOf(eventSchema),
  }),
  read: call({ ...onEvent, method: "GET", summary: "One event", access: "signed_in" }),
  register: call({
    ...onOwnRegistration,
    method: "POST",
    summary: "Take a seat, or join the waitlist of a full event",
  }),
  registration: call({ ...onOwnRegistration, method: "GET", summary: "Your registration" }),
  unregister: call({
    ...onOwnRegistration,
    method: "DELETE",
    summary: "Give up your seat, or your place on the waitlist",
  }),
  add: call({
    method: "POST",
    path: "/events",
    summary: "Add an event",
    access: "staff",
    body: newEvent,
    answer: eventSchema,
  }),
  change: call({
    ...onEvent,
    method: "PATCH",
    summary: "Change an event; added seats go to the waitlist",
    access: "staff",
    body: eventFields.partial(),
  }),
  cancel: call({
    ...onEvent,
    method: "DELETE",
    summary: "Cancel an event, and tell those who registered or wait",
    access: "staff",
  }),
  guests: call({
    method: "GET",
    path: "/events/:id/registrations",
    summary: "Who is coming or waiting, in order of registration",
    access: "staff",
    params: byId,
    query: pageQuery,
    answer: pageOf(guestSchema),
  }),
};
