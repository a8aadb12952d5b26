import {
  MAX_OPEN_PRINT_JOBS,
  printCost,
  type PrintFields,
  type PrintJob,
  type StaffPrintStatus,
} from "@library-patron/contract";
import { flag } from "../../models/flags";
import { newId } from "../../models/ids";
import type { PrintJobRow } from "../../models/tables/printing";
import { notFound, Refusal } from "../../rules/refusal";
import { ensureRoomForOneMore } from "../counting";
import type { CallerScope, Scope } from "../library";
import { changeBalance } from "./balance";
import type { Document } from "./documents";
import { endJob, jobView, loadJob, openJobs, updateOpenJob } from "./jobs";

/** A name is only ever shown, so one that is too long or odd is tidied rather than refused. */
const tidyName = (name: string) =>
  [...name.replace(/[\p{Cc}\p{Bidi_Control}]/gu, "").trim()].slice(0, 200).join("") || "document";

export async function queueJob(
  scope: CallerScope,
  fileName: string,
  { fileType, pages, bytes }: Document,
  { copies, colour, duplex, expectedCents }: PrintFields,
): Promise<PrintJob> {
  const { db, now, settings, caller } = scope;
  const costCents = printCost({ pages, copies, colour, duplex }, settings);
  if (expectedCents !== undefined && expectedCents !== costCents)
    throw new Refusal("price_changed");
  const open = openJobs(scope).clearSelect().where("userId", "=", caller.id);
  await ensureRoomForOneMore(open, MAX_OPEN_PRINT_JOBS, "print_job_limit");
  await changeBalance(scope, caller.id, -costCents);

  const job: PrintJobRow = {
    id: newId(),
    userId: caller.id,
    fileName: tidyName(fileName),
    fileType,
    pages,
    copies,
    colour: flag(colour),
    duplex: flag(duplex),
    costCents,
    status: "queued",
    createdAt: now,
    endedAt: null,
    delivery: null,
    sentAt: null,
    attempts: 0,
  };
  await db.insertInto("printJobs").values(job).execute();
  await db.insertInto("printFiles").values({ jobId: job.id, bytes }).execute();
  return jobView(job);
}

export async function cancelOwnJob(scope: CallerScope, id: string): Promise<PrintJob> {
  const job = await loadJob(scope, id);
  if (job.userId !== scope.caller.id) throw notFound();
  if (job.endedAt !== null) throw new Refusal("print_job_ended");
  if (job.status !== "queued") throw new Refusal("print_job_started");
  await endJob(scope, id, "cancelled");
  return jobView({ ...job, status: "cancelled" });
}

/** Once staff have taken a job, its owner cannot cancel it and it is not sent to the printer. */
export async function setJobStatus(scope: Scope, id: string, status: StaffPrintStatus) {
  const job = await loadJob(scope, id);
  if (job.endedAt !== null) throw new Refusal("print_job_ended");
  if (status !== "printing") await endJob(scope, id, status);
  else if (job.status === "queued") await updateOpenJob(scope, id, { status }).execute();
  else throw new Refusal("print_job_started");
  return jobView({ ...job, status });
}
