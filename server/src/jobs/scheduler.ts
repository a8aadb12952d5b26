import { setTimeout as sleep } from "node:timers/promises";
import { MINUTE } from "@library-patron/contract";
import type { Library } from "../controllers/library";
import { JOBS, type Job } from "./jobs";

/** A failure that lasts, such as a printer that is switched off, is reported this often. */
export const REMIND_AFTER = 15 * MINUTE;

type OnError = (error: unknown, job: string) => void;

async function repeat(library: Library, job: Job, onError: OnError, signal: AbortSignal) {
  let reported: { text: string; at: number } | undefined;
  while (!signal.aborted) {
    try {
      await job.run(library);
      reported = undefined;
    } catch (error) {
      const [text, at] = [String(error), library.clock.now()];
      if (text !== reported?.text || at >= reported.at + REMIND_AFTER) {
        reported = { text, at };
        onError(error, job.name);
      }
    }
    await sleep(job.everyMs, undefined, { signal }).catch(() => {});
  }
}

/** Runs each job now and then at its interval. Stopping waits for the runs under way. */
export function startJobs(library: Library, onError: OnError, jobs = JOBS): () => Promise<void> {
  const stopping = new AbortController();
  const loops = jobs.map((job) => repeat(library, job, onError, stopping.signal));
  return async () => {
    stopping.abort();
    await Promise.all(loops);
  };
}
