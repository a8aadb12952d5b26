import {
  accountCalls,
  printCalls,
  type PrintJob,
  type RefusalBody,
} from "@library-patron/contract";
import type { Printer, PrinterJobState, Printout } from "../controllers/printing/printer";
import type { Person } from "./person";

interface Sending {
  fields?: Record<string, string | number | boolean>;
  name?: string;
  key?: string;
  path?: string;
}

export const ONE_PIXEL_PNG = Buffer.from(
  "89504e470d0a1a0a0000000d49484452000000010000000108000000003a7e9b55" +
    "0000000a49444154789c636000000002000148afa4710000000049454e44ae426082",
  "hex",
);

/** A patron with a print balance, at a server whose base URL ends in /api. */
export async function printingPatron(
  baseUrl: string,
  staff: Person,
  person: Person,
  cents: number,
) {
  if (cents > 0) await staff.call(printCalls.topUp, { params: { id: person.id }, body: { cents } });
  return {
    person,
    balance: async () => (await person.call(accountCalls.read)).printBalance,
    statuses: async () => (await person.call(printCalls.list)).results.map((job) => job.status),
    async send(bytes: Uint8Array, sending: Sending = {}) {
      const { fields = {}, name = "essay.pdf", key, path = printCalls.send.path } = sending;
      const body = new FormData();
      body.append("file", new Blob([new Uint8Array(bytes)]), name);
      for (const [field, value] of Object.entries(fields)) body.append(field, String(value));
      const response = await fetch(baseUrl + path, {
        method: "POST",
        headers: {
          authorization: `Bearer ${person.token}`,
          ...(key && { "idempotency-key": key }),
        },
        body,
      });
      return (await response.json()) as PrintJob & Partial<RefusalBody>;
    },
  };
}

/** A printer in memory, whose answers a test sets. */
export class ScriptedPrinter implements Printer {
  readonly states = new Map<string, PrinterJobState>();
  readonly printed: Printout[] = [];
  behaviour: "accept" | "busy" | "reject" | "offline" | "lose-job" | "lose-reply" = "accept";

  async jobs() {
    if (this.behaviour === "offline") throw new Error("No connection");
    return new Map(this.states);
  }

  async print(printout: Printout): ReturnType<Printer["print"]> {
    if (this.behaviour === "busy") return "busy";
    if (this.behaviour === "reject") return { rejected: "no toner of that colour" };
    if (this.behaviour === "lose-job") throw new Error("No connection");
    this.printed.push(printout);
    this.states.set(printout.id, "active");
    if (this.behaviour === "lose-reply") throw new Error("No connection");
    return "accepted";
  }
}
