import { on } from "node:events";
import { Worker } from "node:worker_threads";
import { ImportRefusal } from "../problems";
import type { Batch, Reading, Seat } from "./readBatches";

export interface ThreadOrder {
  reading: Reading;
  seat: Seat;
}

/** With neither, the file has ended. */
export interface ThreadMessage {
  batch?: Batch;
  refusal?: string;
}

/** Two decode faster than the database writes, and each takes some 50 MB. */
const READERS = 2;
/** Enough to keep the readers busy through the longest transaction. */
const BATCHES_AHEAD = 50;

const ENTRY = import.meta.url.endsWith(".ts") ? "threadFromSource.js" : "readerThread.js";
/** Left to itself, V8 lets garbage pile up in proportion to the machine's memory. */
const resourceLimits = { maxYoungGenerationSizeMb: 12, maxOldGenerationSizeMb: 256 };

function startReader(workerData: ThreadOrder) {
  const thread = new Worker(new URL(ENTRY, import.meta.url), { workerData, resourceLimits });
  const messages = on(thread, "message");
  for (let i = 0; i < BATCHES_AHEAD; i++) thread.postMessage("more");
  return {
    async next() {
      const [json] = (await messages.next()).value as [string];
      const { batch, refusal } = JSON.parse(json) as ThreadMessage;
      if (refusal) throw new ImportRefusal(refusal);
      thread.postMessage("more");
      return batch;
    },
    stop: () => thread.terminate(),
  };
}

/** `readBatches` on other cores, ahead of the database. */
export async function* readInThreads(reading: Reading): AsyncGenerator<Batch> {
  const readers = Array.from({ length: READERS }, (_, reader) =>
    startReader({ reading, seat: { reader, readers: READERS } }),
  );
  try {
    for (let turn = 0, batch; (batch = await readers[turn % READERS]?.next());) {
      yield batch;
      if (batch.endsTurn) turn++;
    }
  } finally {
    await Promise.all(readers.map((reader) => reader.stop()));
  }
}
