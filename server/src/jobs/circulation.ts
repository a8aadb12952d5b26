import { MINUTE } from "@library-patron/contract";
import { settleExpiries } from "../controllers/circulation/expiry";
import { forgetOldRecords } from "../controllers/housekeeping";
import type { Job } from "./job";

export const circulationJobs: Job[] = [
  { name: "expire-holds", everyMs: MINUTE, run: settleExpiries },
  { name: "forget-old-records", everyMs: 5 * MINUTE, run: forgetOldRecords },
];
