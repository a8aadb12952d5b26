import * as z from "zod";
import { call } from "../call";
import {
  byId,
  calendarDate,
  instant,
  listOf,
  pageOf,
  pageQuery,
  periodInput,
  text,
} from "../primitives";
import { patronBrief } from "./accounts";

export const consultationRefusals = {
  consultation_unavailable: [409, "That appointment is no longer available"],
  consultation_overlap: [409, "You already have a consultation at that time"],
  too_late_to_cancel: [409, "A consultation can be cancelled until 2 hours before it starts"],
} as const;

export const MAX_CONSULTATION_HOURS = 8;

export const consultSlotSchema = z.object({
  id: z.string(),
  staffId: z.string(),
  staffName: z.string(),
  topic: z.string(),
  start: instant,
  end: instant,
  bookedBy: z.string().nullable(),
  notes: z.string().nullable(),
  status: z.enum(["open", "booked", "cancelled"]),
  cancelBy: instant,
});
export type ConsultSlot = z.output<typeof consultSlotSchema>;

const scheduledSlotSchema = consultSlotSchema.extend({ attendee: patronBrief.nullable() });
export type ScheduledSlot = z.output<typeof scheduledSlotSchema>;

export const newConsultSlot = z.object({ topic: text(1, 100), ...periodInput });
export type NewConsultSlot = z.output<typeof newConsultSlot>;

export const consultationNotes = z.object({ notes: text(0, 2000).default("") });

const weekQuery = z.object({
  topic: text(1, 100).optional(),
  from: calendarDate.optional().describe("The first of the seven days; today unless given"),
});
export type ConsultWeekQuery = z.output<typeof weekQuery>;

const topicSchema = z.object({ topic: z.string(), nextStart: instant });
export type ConsultTopic = z.output<typeof topicSchema>;

export const consultationCalls = {
  topics: call({
    method: "GET",
    path: "/consultations/topics",
    summary: "The topics that have an open slot",
    access: "signed_in",
    answer: listOf(topicSchema),
  }),
  week: call({
    method: "GET",
    path: "/consultations/slots",
    summary: "The open slots of seven days, and those that you booked",
    access: "signed_in",
    query: weekQuery,
    answer: listOf(consultSlotSchema),
  }),
  list: call({
    method: "GET",
    path: "/consultations",
    summary: "Your coming consultations, soonest first",
    access: "signed_in",
    answer: listOf(consultSlotSchema),
  }),
  book: call({
    method: "POST",
    path: "/consultations/slots/:id/booking",
    summary: "Book a consultation",
    access: "signed_in",
    params: byId,
    body: consultationNotes,
    answer: consultSlotSchema,
  }),
  cancel: call({
    method: "DELETE",
    path: "/consultations/slots/:id/booking",
    summary: "Cancel your consultation, which reopens its slot",
    access: "signed_in",
    params: byId,
    answer: consultSlotSchema,
  }),
  schedule: call({
    method: "GET",
    path: "/consultations/schedule",
    summary: "Every coming slot, with who booked it",
    access: "staff",
    query: pageQuery,
    answer: pageOf(scheduledSlotSchema),
  }),
  offer: call({
    method: "POST",
    path: "/consultations/slots",
    summary: "Offer a slot with yourself as the adviser",
    access: "staff",
    body: newConsultSlot,
    answer: consultSlotSchema,
  }),
  withdraw: call({
    method: "DELETE",
    path: "/consultations/slots/:id",
    summary: "Withdraw a slot, and tell whoever booked it",
    access: "staff",
    params: byId,
    answer: consultSlotSchema,
  }),
};
