import { isDueSoon, isOverdue } from "@library-patron/contract";
import { inTransaction, readScope, type Library, type Scope } from "../library";
import { mutedNotices, notify, type News } from "../notices";
import { loadOpenLoans } from "./loans";

async function untoldNews(scope: Scope, userId: string): Promise<News[]> {
  const { db, now, settings } = scope;
  const news = (await loadOpenLoans(scope, userId)).flatMap(({ id, title, dueAt }): News[] => {
    const about = { userId, subjectId: id, title, at: dueAt };
    if (isOverdue(dueAt, now)) return [{ ...about, kind: "overdue" }];
    return isDueSoon(dueAt, now, settings) ? [{ ...about, kind: "due_soon" }] : [];
  });
  if (news.length === 0) return [];

  const muted = await mutedNotices(scope, userId);
  const told = await db
    .selectFrom("notices")
    .select(["subjectId", "kind"])
    .where("userId", "=", userId)
    .execute();
  const toldKinds = new Map(told.map(({ subjectId, kind }) => [subjectId, kind]));
  return news.filter(
    ({ subjectId, kind }) => !muted.includes(kind) && toldKinds.get(subjectId) !== kind,
  );
}

/** Notices are only ever read in the app, so those that time brings are made just before that. */
export async function raiseDueNotices(library: Library, userId: string): Promise<void> {
  if ((await untoldNews(await readScope(library), userId)).length === 0) return;
  await inTransaction(library, async (scope) => {
    for (const news of await untoldNews(scope, userId)) await notify(scope, news);
  });
}
