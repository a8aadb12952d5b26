import { setTimeout as sleep } from "node:timers/promises";
import type { Library } from "../controllers/library";
import { bookingJobs } from "./bookings";
import { circulationJobs } from "./circulation";
import { conditionJobs } from "./conditions";
import type { Job } from "./job";
import { printJobs } from "./printing";

export const JOBS: Job[] = [...circulationJobs, ...bookingJobs, ...printJobs, ...conditionJobs];

/** Runs each job now and then at its interval. Stopping waits for the runs under way. */
export function startJobs(
  library: Library,
  onError: (error: unknown, job: string) => void,
  jobs = JOBS,
): () => Promise<void> {
  const stopping = new AbortController();
  const loops = jobs.map(async (job) => {
    while (!stopping.signal.aborted) {
      await job.run(library).catch((error: unknown) => onError(error, job.name));
      await sleep(job.everyMs, undefined, { signal: stopping.signal }).catch(() => {});
    }
  });
  return async () => {
    stopping.abort();
    await Promise.all(loops);
  };
}
