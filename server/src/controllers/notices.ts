import {
  DONE,
  MAX_NOTICES,
  toIso,
  toIsoOrNull,
  type Notice,
  type NoticeKind,
} from "@library-patron/contract";
import type { Selectable } from "kysely";
import { newId } from "../models/ids";
import { prebuilt } from "../models/prebuilt";
import type { Tables } from "../models/tables";
import { countRows } from "./counting";
import type { CallerScope, Scope } from "./library";

export interface News {
  userId: string;
  kind: NoticeKind;
  subjectId: string;
  title: string;
  at?: number;
}

const insertUnlessMuted = prebuilt((db, notice: Selectable<Tables["notices"]>, muted: string) =>
  db
    .insertInto("notices")
    .columns(Object.keys(notice) as (keyof typeof notice)[])
    .expression(
      db
        .selectFrom("users")
        .select((eb) => Object.entries(notice).map(([column, value]) => eb.val(value).as(column)))
        .where("id", "=", notice.userId)
        .where("mutedNotices", "not like", muted),
    )
    .onConflict((conflict) => conflict.columns(["userId", "subjectId"]).doUpdateSet(notice))
    .returning("id"),
);

/** Tells a patron, unless they turned that kind off. It replaces older news of the same subject. */
export async function notify(scope: Scope, news: News): Promise<void> {
  const notice = { ...news, id: newId(), at: news.at ?? null, createdAt: scope.now, readAt: null };
  const [told] = await insertUnlessMuted(scope.db, notice, `%"${news.kind}"%`);
  if (!told) await withdrawNotice(scope, news.userId, news.subjectId);
}

const deleteNotice = prebuilt((db, userId: string, subjectId: string) =>
  db.deleteFrom("notices").where("userId", "=", userId).where("subjectId", "=", subjectId),
);

/** Removes news that is no longer true. */
export const withdrawNotice = ({ db }: Scope, userId: string, subjectId: string) =>
  deleteNotice(db, userId, subjectId);

const newestNotices = ({ db, caller }: CallerScope) =>
  db.selectFrom("notices").where("userId", "=", caller.id).orderBy("id", "desc").limit(MAX_NOTICES);

/** Only among those that are listed, since no other can be marked as read. */
export const countUnreadNotices = (scope: CallerScope): Promise<number> =>
  countRows(
    scope.db
      .selectFrom(newestNotices(scope).select("readAt").as("listed"))
      .where("readAt", "is", null),
  );

export async function listNotices(scope: CallerScope): Promise<Notice[]> {
  const rows = await newestNotices(scope).selectAll().execute();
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
