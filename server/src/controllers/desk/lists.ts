import {
  MAX_DESK_COUNT,
  type DeskCounts,
  type DeskLoan,
  type Hold,
  type Page,
  type PageQuery,
  type TaskList,
} from "@library-patron/contract";
import { expressionBuilder, sql, type SelectQueryBuilder } from "kysely";
import { readPage } from "../../models/paging";
import type { Db } from "../../models/store";
import type { Tables } from "../../models/tables";
import { loanQuery, loanViewer, type TitledLoan } from "../circulation/loans";
import {
  reservationQuery,
  reservationView,
  type TitledReservation,
} from "../circulation/reservations";
import type { Scope } from "../library";
import { PATRON_COLUMNS, patronOf, type PatronColumns } from "../patronBriefs";

export const openLoansWithPatrons = (db: Db) =>
  loanQuery(db)
    .innerJoin("users", "users.id", "loans.userId")
    .select(PATRON_COLUMNS)
    .where("returnedAt", "is", null);

export function deskLoanViewer(scope: Scope) {
  const view = loanViewer(scope);
  return (row: TitledLoan & PatronColumns): DeskLoan => ({ ...view(row), patron: patronOf(row) });
}

export const holdsWithPatrons = (db: Db) =>
  reservationQuery(db)
    .innerJoin("users", "users.id", "reservations.userId")
    .select(PATRON_COLUMNS)
    .where("reservations.copyBarcode", "is not", null);

export const holdView = (row: TitledReservation & PatronColumns): Hold => ({
  ...reservationView(row),
  patron: patronOf(row),
});

const loans = expressionBuilder<Tables, "loans">();
const LOAN_LISTS = {
  return_pending: {
    by: "returnRequestedAt",
    has: () => loans("returnRequestedAt", "is not", null),
  },
  overdue: { by: "dueAt", has: (now: number) => loans("dueAt", "<", now) },
};

export function listDeskLoans(
  scope: Scope,
  query: PageQuery & { list: keyof typeof LOAN_LISTS },
): Promise<Page<DeskLoan>> {
  const { by, has } = LOAN_LISTS[query.list];
  const listed = openLoansWithPatrons(scope.db).where(has(scope.now));
  return readPage(listed, { by, id: "loans.id", direction: "asc" }, query, deskLoanViewer(scope));
}

export const listHolds = ({ db }: Scope, page: PageQuery): Promise<Page<Hold>> =>
  readPage(
    holdsWithPatrons(db),
    { by: "readyUntil", id: "reservations.id", direction: "asc" },
    page,
    holdView,
  );

export async function readDeskCounts({ db, now }: Scope): Promise<DeskCounts> {
  async function count<TB extends keyof Tables>(
    rows: SelectQueryBuilder<Tables, TB, object>,
    limit = MAX_DESK_COUNT,
  ) {
    return (
      await rows
        .select(sql`1`.as("one"))
        .limit(limit)
        .execute()
    ).length;
  }
  const open = db.selectFrom("loans").where("returnedAt", "is", null);
  const tasks = (list: TaskList) => count(db.selectFrom("deskTasks").where("list", "=", list));
  return {
    pendingReturns: await count(open.where(LOAN_LISTS.return_pending.has())),
    overdue: await count(open.where(LOAN_LISTS.overdue.has(now))),
    holds: await count(db.selectFrom("reservations").where("copyBarcode", "is not", null)),
    tasks: {
      hold_shelf: await tasks("hold_shelf"),
      reshelve: await tasks("reshelve"),
      drop_point: await tasks("drop_point"),
    },
    hasCatalogue: (await count(db.selectFrom("items"), 1)) > 0,
  };
}
