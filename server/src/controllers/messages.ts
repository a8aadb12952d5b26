import {
  toIso,
  toIsoOrNull,
  type InboxMessage,
  type InboxQuery,
  type Page,
  type PageQuery,
  type PatronMessage,
} from "@library-patron/contract";
import { newId } from "../models/ids";
import { readPage } from "../models/paging";
import type { MessageRow } from "../models/tables/messages";
import { notFound, Refusal } from "../rules/refusal";
import { PATRON_COLUMNS, patronOf } from "./patronBriefs";
import type { CallerScope, Scope } from "./library";
import { notify } from "./notices";

const BY_SENDING = { by: "messages.createdAt", id: "messages.id" };
const BY_REPLY = { by: "messages.repliedAt", id: "messages.id" };

const messageView = (row: MessageRow): PatronMessage => ({
  ...row,
  createdAt: toIso(row.createdAt),
  repliedAt: toIsoOrNull(row.repliedAt),
});

const openingOf = (body: string) => body.replace(/\s+/g, " ").replace(/^(.{80}).+/u, "$1…");

export async function sendMessage({ db, now, caller }: CallerScope, body: string) {
  const row = {
    id: newId(),
    userId: caller.id,
    body,
    reply: null,
    createdAt: now,
    repliedAt: null,
  };
  await db.insertInto("messages").values(row).execute();
  return messageView(row);
}

export async function replyToMessage(scope: Scope, id: string, reply: string) {
  const { db, now } = scope;
  const message = await db
    .selectFrom("messages")
    .selectAll()
    .where("id", "=", id)
    .executeTakeFirstOrThrow(notFound);
  if (message.repliedAt !== null) throw new Refusal("already_answered");

  await db.updateTable("messages").set({ reply, repliedAt: now }).where("id", "=", id).execute();
  await notify(scope, {
    userId: message.userId,
    kind: "message_replied",
    subjectId: id,
    title: openingOf(message.body),
    at: now,
  });
  return messageView({ ...message, reply, repliedAt: now });
}

export function listOwnMessages({ db, caller }: CallerScope, page: PageQuery) {
  const own = db.selectFrom("messages").selectAll().where("userId", "=", caller.id);
  return readPage(own, { ...BY_SENDING, direction: "desc" }, page, messageView);
}

export function listInbox(
  { db }: Scope,
  { folder, ...page }: InboxQuery,
): Promise<Page<InboxMessage>> {
  const waiting = folder === "waiting";
  const inbox = db
    .selectFrom("messages")
    .innerJoin("users", "users.id", "messages.userId")
    .selectAll("messages")
    .select(PATRON_COLUMNS)
    .where("messages.repliedAt", waiting ? "is" : "is not", null);
  return readPage(
    inbox,
    waiting ? { ...BY_SENDING, direction: "asc" } : { ...BY_REPLY, direction: "desc" },
    page,
    (row) => ({ ...messageView(row), patron: patronOf(row) }),
  );
}
