import { DAY, MINUTE } from "@library-patron/contract";
import type { PrintJobRow } from "../../models/tables/printing";
import { inTransaction, readScope, type Library, type Scope } from "../library";
import { endJob, jobView, loadJobFile, openJobs, updateOpenJob } from "./jobs";
import { PRINT_TIMEOUT_MS, type Printer, type PrinterJobState } from "./printer";

/** After this long, the process that began to send a job has either finished or died. */
export const SENDING_LEASE = PRINT_TIMEOUT_MS + MINUTE / 2;
export const MAX_ATTEMPTS = 3;
export const JOB_LIFETIME = 7 * DAY;

const BACK_IN_QUEUE = { status: "queued", delivery: null } as const;

/** Changes a job only if no other process has moved it on since it was read. */
const advance = (scope: Scope, job: PrintJobRow, change: Partial<PrintJobRow>) =>
  updateOpenJob(scope, job.id, change)
    .where("delivery", "=", job.delivery)
    .where("attempts", "=", job.attempts)
    .execute();

/** The write that the printer's report calls for, if any. */
function followUp(
  job: PrintJobRow,
  state: PrinterJobState | undefined,
  now: number,
): ((scope: Scope) => Promise<unknown>) | undefined {
  const become = (change: Partial<PrintJobRow>) => (scope: Scope) => advance(scope, job, change);
  if (state === "done" || state === "failed") return (scope) => endJob(scope, job.id, state);
  if (state) return job.delivery === "accepted" ? undefined : become({ delivery: "accepted" });
  // It may or may not have been printed, so neither a refund nor a second print is safe.
  if (job.delivery === "accepted") return become({ delivery: "untracked" });
  if (job.delivery !== "sending" || now <= (job.sentAt ?? 0) + SENDING_LEASE) return undefined;
  if (job.attempts < MAX_ATTEMPTS) return become(BACK_IN_QUEUE);
  return (scope) => endJob(scope, job.id, "failed");
}

async function claimOldest(scope: Scope) {
  const job = await openJobs(scope)
    .where("status", "=", "queued")
    .orderBy("createdAt")
    .orderBy("id")
    .limit(1)
    .executeTakeFirst();
  if (!job) return undefined;
  const claim = {
    status: "printing",
    delivery: "sending",
    sentAt: scope.now,
    attempts: job.attempts + 1,
  } as const;
  await updateOpenJob(scope, job.id, claim).execute();
  return { job: { ...job, ...claim }, file: await loadJobFile(scope, job.id) };
}

async function sendOldest(library: Library, printer: Printer): Promise<void> {
  const claimed = await inTransaction(library, claimOldest);
  if (!claimed) return;
  const { job, file } = claimed;
  const answer = await printer.print({ ...jobView(job), ...file });
  await inTransaction<unknown>(library, (scope) => {
    if (answer === "accepted") return advance(scope, job, { delivery: "accepted" });
    if (answer !== "busy") return endJob(scope, job.id, "failed");
    return advance(scope, job, { ...BACK_IN_QUEUE, attempts: job.attempts - 1 });
  });
  // The job runner logs this, which is how an operator learns why.
  if (typeof answer === "object")
    throw new Error(`The printer rejected job ${job.id}: ${answer.rejected}`);
}

/**
 * Follows the jobs at the printer, and sends the next when it is free. Jobs are matched by name,
 * so one whose acceptance was lost in a crash is found again rather than printed twice.
 */
export async function dispatchPrintJobs(library: Library): Promise<void> {
  const { printer } = library;
  if (!printer) return;
  // Read before the printer is asked, or a job accepted in between would seem to have vanished.
  const scope = await readScope(library);
  const open = await openJobs(scope).execute();
  const sent = open.filter(({ delivery }) => delivery !== null);
  if (sent.length === 0 && !open.some(({ status }) => status === "queued")) return;

  const states = await printer.jobs();
  for (const job of sent) {
    const write = followUp(job, states.get(job.id), scope.now);
    if (write) await inTransaction(library, write);
  }
  if (!sent.some(({ id }) => states.get(id) === "active")) await sendOldest(library, printer);
}

/** Refunds the jobs that nothing and nobody finished, which also deletes their files. */
export async function expirePrintJobs(library: Library): Promise<void> {
  const scope = await readScope(library);
  const stale = await openJobs(scope)
    .where("createdAt", "<", scope.now - JOB_LIFETIME)
    .execute();
  for (const { id } of stale) await inTransaction(library, (scope) => endJob(scope, id, "failed"));
}
