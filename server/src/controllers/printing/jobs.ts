import { toIso, type PageQuery, type PrintJob } from "@library-patron/contract";
import { readPage } from "../../models/paging";
import type { PrintJobRow } from "../../models/tables/printing";
import { notFound } from "../../rules/refusal";
import { PATRON_COLUMNS, patronOf } from "../patronBriefs";
import type { CallerScope, Scope } from "../library";
import { changeBalance } from "./balance";

const ORDER = { by: "printJobs.createdAt", id: "printJobs.id" };

type Ending = "done" | "failed" | "cancelled";

export function jobView({ endedAt, delivery, sentAt, attempts, ...job }: PrintJobRow): PrintJob {
  return { ...job, colour: !!job.colour, duplex: !!job.duplex, createdAt: toIso(job.createdAt) };
}

export const loadJob = ({ db }: Scope, id: string): Promise<PrintJobRow> =>
  db.selectFrom("printJobs").selectAll().where("id", "=", id).executeTakeFirstOrThrow(notFound);

/** Selects the jobs that have not ended. */
export const openJobs = ({ db }: Scope) =>
  db.selectFrom("printJobs").selectAll("printJobs").where("printJobs.endedAt", "is", null);

/** Changes a job, unless it has ended. */
export const updateOpenJob = ({ db }: Scope, id: string, change: Partial<PrintJobRow>) =>
  db.updateTable("printJobs").set(change).where("id", "=", id).where("endedAt", "is", null);

/** The only way that a job ends, and so the only refund. It does nothing to an ended job. */
export async function endJob(scope: Scope, id: string, status: Ending): Promise<void> {
  const job = await updateOpenJob(scope, id, { status, endedAt: scope.now })
    .returning(["userId", "costCents"])
    .executeTakeFirst();
  if (!job) return;
  await scope.db.deleteFrom("printFiles").where("jobId", "=", id).execute();
  if (status !== "done") await changeBalance(scope, job.userId, job.costCents);
}

export const loadJobFile = ({ db }: Scope, id: string) =>
  db
    .selectFrom("printFiles")
    .innerJoin("printJobs", "printJobs.id", "printFiles.jobId")
    .select(["bytes", "fileType"])
    .where("jobId", "=", id)
    .executeTakeFirstOrThrow(notFound);

export function listOwnJobs({ db, caller }: CallerScope, page: PageQuery) {
  const own = db.selectFrom("printJobs").selectAll().where("userId", "=", caller.id);
  return readPage(own, { ...ORDER, direction: "desc" }, page, jobView);
}

export function listPrintQueue(scope: Scope, page: PageQuery) {
  const queue = openJobs(scope)
    .innerJoin("users", "users.id", "printJobs.userId")
    .select(PATRON_COLUMNS);
  return readPage(queue, { ...ORDER, direction: "asc" }, page, (row) => ({
    ...jobView(row),
    patron: patronOf(row),
    untracked: row.delivery === "untracked",
  }));
}
