import {
  isOverdue,
  toIso,
  toIsoOrNull,
  type Loan,
  type Page,
  type PageQuery,
} from "@library-patron/contract";
import { readPage } from "../../models/paging";
import { prebuilt } from "../../models/prebuilt";
import type { Db } from "../../models/store";
import type { LoanRow } from "../../models/tables/circulation";
import { dueAtFrom, loanStatus, renewalRefusal } from "../../rules/loans";
import { firstOrNotFound, notFound } from "../../rules/refusal";
import type { CallerScope, Scope } from "../library";

export type TitledLoan = LoanRow & { title: string; authors: string; waitingCount: number };

export const loanQuery = (db: Db) =>
  db
    .selectFrom("loans")
    .innerJoin("items", "items.id", "loans.itemId")
    .selectAll("loans")
    .select(["items.title", "items.authors"])
    .select((eb) =>
      eb
        .selectFrom("reservations")
        .select(eb.fn.countAll<number>().as("count"))
        .whereRef("reservations.itemId", "=", "loans.itemId")
        .whereRef("reservations.volume", "=", "loans.volume")
        .where("closedAt", "is", null)
        .where("reservations.copyBarcode", "is", null)
        .$asScalar()
        .$notNull()
        .as("waitingCount"),
    );

/** Makes loans presentable, as of the scope's moment and settings. */
export function loanViewer({ now, settings }: Scope): (loan: TitledLoan) => Loan {
  const newDueAt = dueAtFrom(now, settings);
  return ({ waitingCount, ...loan }) => {
    const refusal = renewalRefusal({ loan, waitingCount, settings, now, newDueAt }) ?? null;
    return {
      ...loan,
      authors: JSON.parse(loan.authors) as string[],
      volume: loan.volume || null,
      borrowedAt: toIso(loan.borrowedAt),
      dueAt: toIso(loan.dueAt),
      status: loanStatus(loan, now),
      overdue: loan.returnedAt === null && isOverdue(loan.dueAt, now),
      returnRequestedAt: toIsoOrNull(loan.returnRequestedAt),
      returnedAt: toIsoOrNull(loan.returnedAt),
      lost: loan.lost === 1,
      renewal: {
        left: Math.max(0, settings.maxRenewals - loan.renewCount),
        dueAt: refusal ? null : toIso(newDueAt),
        refusal,
      },
    };
  };
}

const loansWithId = prebuilt((db, id: string) => loanQuery(db).where("loans.id", "=", id));

export const loadLoan = async ({ db }: Scope, id: string): Promise<TitledLoan> =>
  firstOrNotFound(await loansWithId(db, id));

/** Another patron's loan is as good as none. */
export async function loadOwnLoan(scope: CallerScope, id: string): Promise<TitledLoan> {
  const loan = await loadLoan(scope, id);
  if (loan.userId !== scope.caller.id) throw notFound();
  return loan;
}

export const openLoansQuery = (db: Db, userId: string) =>
  loanQuery(db)
    .where("loans.userId", "=", userId)
    .where("returnedAt", "is", null)
    .orderBy("dueAt")
    .orderBy("loans.id");

const openLoans = prebuilt(openLoansQuery);

export const loadOpenLoans = ({ db }: Scope, userId: string): Promise<TitledLoan[]> =>
  openLoans(db, userId);

export const openLoanOf = ({ db }: Scope, barcode: string): Promise<LoanRow | undefined> =>
  db
    .selectFrom("loans")
    .selectAll()
    .where("copyBarcode", "=", barcode)
    .where("returnedAt", "is", null)
    .executeTakeFirst();

const closeLoans = prebuilt((db, barcode: string, returnedAt: number) =>
  db
    .updateTable("loans")
    .set({ returnedAt })
    .where("copyBarcode", "=", barcode)
    .where("returnedAt", "is", null)
    .returning(["id", "userId"]),
);

/** Closes the loan that a copy is out on, if there is one. */
export const closeLoanOf = async ({ db }: Scope, barcode: string, returnedAt: number) =>
  (await closeLoans(db, barcode, returnedAt))[0];

export async function updateLoan<Row extends LoanRow>(
  { db }: Scope,
  loan: Row,
  change: Partial<LoanRow>,
): Promise<Row> {
  await db.updateTable("loans").set(change).where("id", "=", loan.id).execute();
  return { ...loan, ...change };
}

export const readOwnLoan = async (scope: CallerScope, id: string): Promise<Loan> =>
  loanViewer(scope)(await loadOwnLoan(scope, id));

export const listOpenLoans = async (scope: Scope, userId: string): Promise<Loan[]> =>
  (await loadOpenLoans(scope, userId)).map(loanViewer(scope));

export function listLoanHistory(scope: CallerScope, page: PageQuery): Promise<Page<Loan>> {
  const returned = loanQuery(scope.db)
    .where("loans.userId", "=", scope.caller.id)
    .where("returnedAt", "is not", null);
  return readPage(
    returned,
    { by: "returnedAt", id: "loans.id", direction: "desc" },
    page,
    loanViewer(scope),
  );
}
