import * as z from "zod";
import { call } from "../call";
import { done, id, instant, listOf } from "../primitives";

export const NOTICE_KINDS = [
  "ready_to_collect",
  "pickup_expired",
  "due_soon",
  "overdue",
  "return_confirmed",
  "booking_cancelled",
  "consultation_cancelled",
  "event_cancelled",
  "event_changed",
  "event_seat",
  "request_decided",
  "message_replied",
] as const;
export const noticeKind = z.enum(NOTICE_KINDS);
export type NoticeKind = z.output<typeof noticeKind>;

export const noticeSchema = z.object({
  id: z.string(),
  kind: noticeKind,
  subjectId: z.string().describe("The loan, reservation, booking or other record concerned"),
  title: z.string().describe("The name of what it concerns"),
  at: instant.nullable().describe("The deadline, due time or start that it mentions"),
  createdAt: instant,
  read: z.boolean(),
});
export type Notice = z.output<typeof noticeSchema>;

export const MAX_NOTICES = 100;

export const noticeCalls = {
  list: call({
    method: "GET",
    path: "/notices",
    summary: `Your newest ${MAX_NOTICES} notices`,
    access: "signed_in",
    answer: listOf(noticeSchema),
  }),
  markRead: call({
    method: "POST",
    path: "/notices/read",
    summary: "Mark notices as read",
    access: "signed_in",
    body: z.object({ ids: z.array(id).min(1).max(MAX_NOTICES) }),
    answer: done,
  }),
};
