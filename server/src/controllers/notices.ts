import {
  DONE,
  MAX_NOTICES,
  toIso,
  toIsoOrNull,
  type Notice,
  type NoticeKind,
} from "@library-patron/contract";
import { newId } from "../models/ids";
import type { CallerScope, Scope } from "./library";

export interface News {
  userId: string;
  kind: NoticeKind;
  subjectId: string;
  title: string;
  at?: number;
}

export async function mutedNotices({ db }: Scope, userId: string): Promise<NoticeKind[]> {
  const user = await db
    .selectFrom("users")
    .select("mutedNotices")
    .where("id", "=", userId)
    .executeTakeFirstOrThrow();
  return JSON.parse(user.mutedNotices) as NoticeKind[];
}

/** Tells a patron, unless they turned that kind off. It replaces older news of the same subject. */
export async function notify(scope: Scope, news: News): Promise<void> {
  await withdrawNotice(scope, news.userId, news.subjectId);
  if ((await mutedNotices(scope, news.userId)).includes(news.kind)) return;
  await scope.db
    .insertInto("notices")
    .values({ ...news, id: newId(), at: news.at ?? null, createdAt: scope.now })
    .execute();
}

/** Removes news that is no longer true. */
export async function withdrawNotice({ db }: Scope, userId: string, subjectId: string) {
  await db
    .deleteFrom("notices")
    .where("userId", "=", userId)
    .where("subjectId", "=", subjectId)
    .execute();
}

export async function listNotices({ db, caller }: CallerScope): Promise<Notice[]> {
  const rows = await db
    .selectFrom("notices")
    .selectAll()
    .where("userId", "=", caller.id)
    .orderBy("id", "desc")
    .limit(MAX_NOTICES)
    .execute();
  return rows.map(({ userId, at, createdAt, readAt, ...notice }) => ({
    ...notice,
    at: toIsoOrNull(at),
    createdAt: toIso(createdAt),
    read: readAt !== null,
  }));
}

export async function markNoticesRead({ db, now, caller }: CallerScope, ids: string[]) {
  await db
    .updateTable("notices")
    .set({ readAt: now })
    .where("userId", "=", caller.id)
    .where("id", "in", ids)
    .where("readAt", "is", null)
    .execute();
  return DONE;
}
