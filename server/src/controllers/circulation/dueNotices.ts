import { isDueSoon, isOverdue, type User } from "@library-patron/contract";
import { inTransaction, type Library, type Scope } from "../library";
import { notify, type News } from "../notices";
import { openLoansQuery, type TitledLoan } from "./loans";

async function loadLoansAndNews({ db, now, settings }: Scope, user: User) {
  const loans = await openLoansQuery(db, user.id)
    .leftJoin("notices", (join) =>
      join.onRef("notices.userId", "=", "loans.userId").onRef("notices.subjectId", "=", "loans.id"),
    )
    .select("notices.kind as told")
    .execute();
  const news = loans.flatMap(({ id, title, dueAt, told }): News[] => {
    const soon = isDueSoon(dueAt, now, settings) ? "due_soon" : undefined;
    const kind = isOverdue(dueAt, now) ? "overdue" : soon;
    if (!kind || kind === told || user.mutedNotices.includes(kind)) return [];
    return [{ userId: user.id, subjectId: id, kind, title, at: dueAt }];
  });
  return { loans, news };
}

/**
 * Notices are only ever read in the app, so those that time brings are made just before that.
 * Returns the open loans that it went through.
 */
export async function raiseDueNotices(
  library: Library,
  reading: Scope,
  user: User,
): Promise<TitledLoan[]> {
  const { loans, news } = await loadLoansAndNews(reading, user);
  if (news.length === 0) return loans;
  return inTransaction(library, async (scope) => {
    const current = await loadLoansAndNews(scope, user);
    for (const untold of current.news) await notify(scope, untold);
    return current.loans;
  });
}
