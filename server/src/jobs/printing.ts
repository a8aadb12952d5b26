import { HOUR } from "@library-patron/contract";
import { dispatchPrintJobs, expirePrintJobs } from "../controllers/printing/dispatch";
import type { Job } from "./job";

export const printJobs: Job[] = [
  { name: "dispatch-print-jobs", everyMs: 2000, run: dispatchPrintJobs },
  { name: "expire-print-jobs", everyMs: HOUR, run: expirePrintJobs },
];
