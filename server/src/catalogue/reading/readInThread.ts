import { on } from "node:events";
import { Worker } from "node:worker_threads";
import { ImportRefusal } from "../problems";
import type { Batch, Reading } from "./readBatches";

/** With neither, the file has ended. */
export interface ThreadMessage {
  batch?: Batch;
  refusal?: string;
}

const BATCHES_AHEAD = 3;

const ENTRY = import.meta.url.endsWith(".ts") ? "threadFromSource.js" : "readerThread.js";
/** Left to itself, V8 lets garbage pile up in proportion to the machine's memory. */
const resourceLimits = { maxYoungGenerationSizeMb: 24, maxOldGenerationSizeMb: 256 };

/** `readBatches` on another core, a few batches ahead of the database. */
export async function* readInThread(reading: Reading): AsyncGenerator<Batch> {
  const thread = new Worker(new URL(ENTRY, import.meta.url), {
    workerData: reading,
    resourceLimits,
  });
  try {
    for (let i = 0; i < BATCHES_AHEAD; i++) thread.postMessage("more");
    for await (const [json] of on(thread, "message")) {
      const { batch, refusal } = JSON.parse(json as string) as ThreadMessage;
      if (refusal) throw new ImportRefusal(refusal);
      if (!batch) return;
      thread.postMessage("more");
      yield batch;
    }
  } finally {
    await thread.terminate();
  }
}
