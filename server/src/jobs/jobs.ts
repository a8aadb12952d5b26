import { HOUR, MINUTE } from "@library-patron/contract";
import { settleNoShows } from "../controllers/bookings/records";
import { settleExpiries } from "../controllers/circulation/expiry";
import { pruneReadings } from "../controllers/conditions/readings";
import { forgetOldRecords } from "../controllers/housekeeping";
import { inTransaction, type Library } from "../controllers/library";
import { dispatchPrintJobs, expirePrintJobs } from "../controllers/printing/dispatch";

/** Work that every server process repeats, so it must be safe to run twice at once. */
export interface Job {
  name: string;
  everyMs: number;
  run(library: Library): Promise<unknown>;
}

export const JOBS: Job[] = [
  { name: "expire-holds", everyMs: MINUTE, run: settleExpiries },
  {
    name: "settle-no-shows",
    everyMs: MINUTE,
    run: (library) => inTransaction(library, settleNoShows),
  },
  { name: "dispatch-print-jobs", everyMs: 2000, run: dispatchPrintJobs },
  { name: "expire-print-jobs", everyMs: HOUR, run: expirePrintJobs },
  { name: "prune-readings", everyMs: HOUR, run: pruneReadings },
  { name: "forget-old-records", everyMs: 5 * MINUTE, run: forgetOldRecords },
];
