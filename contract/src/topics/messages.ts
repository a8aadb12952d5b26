import * as z from "zod";
import { call } from "../call";
import { byId, instant, pageOf, pageQuery, text } from "../primitives";
import { patronBrief } from "./accounts";

export const messageRefusals = {
  already_answered: [409, "This message has already been answered"],
} as const;

const messageSchema = z.object({
  id: z.string(),
  userId: z.string(),
  body: z.string(),
  reply: z.string().nullable(),
  createdAt: instant,
  repliedAt: instant.nullable(),
});
export type PatronMessage = z.output<typeof messageSchema>;

const inboxMessageSchema = messageSchema.extend({ patron: patronBrief });
export type InboxMessage = z.output<typeof inboxMessageSchema>;

const messageText = text(1, 4000);

export const INBOX_FOLDERS = ["waiting", "answered"] as const;
const inboxQuery = pageQuery.extend({ folder: z.enum(INBOX_FOLDERS).default("waiting") });
export type InboxQuery = z.output<typeof inboxQuery>;

export const messageCalls = {
  send: call({
    method: "POST",
    path: "/messages",
    summary: "Write to the library",
    access: "signed_in",
    body: z.object({ body: messageText }),
    answer: messageSchema,
  }),
  list: call({
    method: "GET",
    path: "/messages",
    summary: "Your messages with their replies, newest first",
    access: "signed_in",
    query: pageQuery,
    answer: pageOf(messageSchema),
  }),
  inbox: call({
    method: "GET",
    path: "/desk/messages",
    summary: "Waiting messages, oldest first, or answered ones, latest reply first",
    access: "staff",
    query: inboxQuery,
    answer: pageOf(inboxMessageSchema),
  }),
  reply: call({
    method: "POST",
    path: "/messages/:id/reply",
    summary: "Answer a message",
    access: "staff",
    params: byId,
    body: z.object({ reply: messageText }),
    answer: messageSchema,
  }),
};
