import { on } from "node:events";
import { parentPort, workerData } from "node:worker_threads";
import { ImportRefusal } from "../problems";
import { readBatches } from "./readBatches";
import type { ThreadMessage, ThreadOrder } from "./readInThreads";

if (!parentPort) throw new Error("This module is started by readInThreads");
const port = parentPort;
// As JSON, which the other thread takes apart in half the time of a structured clone.
const send = (message: ThreadMessage) => port.postMessage(JSON.stringify(message));
const { reading, seat } = workerData as ThreadOrder;
const requests = on(port, "message");

try {
  for await (const batch of readBatches(reading, seat)) {
    await requests.next();
    send({ batch });
  }
  send({});
} catch (error) {
  if (!(error instanceof ImportRefusal)) throw error;
  send({ refusal: error.message });
}
