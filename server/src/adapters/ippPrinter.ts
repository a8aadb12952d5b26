import {
  PRINT_TIMEOUT_MS,
  type Printer,
  type PrinterJobState,
} from "../controllers/printing/printer";
import { ippExchange, type IppReply } from "./ipp/exchange";

const QUERY_TIMEOUT_MS = 10_000;

const STATES: Record<string, PrinterJobState> = {
  "pending-held": "held",
  completed: "done",
  canceled: "failed",
  aborted: "failed",
};
const TRY_LATER = /^server-error-(busy|not-accepting-jobs|service-unavailable|temporary-error)$/;

const succeeded = ({ statusCode = "" }: IppReply) => statusCode.startsWith("successful-ok");

const reasonOf = (reply: IppReply) =>
  [reply.statusCode, reply["operation-attributes-tag"]?.["status-message"]].join(" ").trim();

/** A printer or print server at an `ipp://` or `ipps://` address. */
export function ippPrinter(address: string): Printer {
  const exchange = ippExchange(address);

  async function list(which: "not-completed" | "completed") {
    const reply = await exchange({
      operation: "Get-Jobs",
      attributes: {
        "which-jobs": which,
        "my-jobs": true,
        "requested-attributes": ["job-id", "job-name", "job-state"],
      },
      timeoutMs: QUERY_TIMEOUT_MS,
    });
    if (!succeeded(reply)) throw new Error(`The printer did not list its jobs: ${reasonOf(reply)}`);
    return [reply["job-attributes-tag"] ?? []].flat();
  }

  return {
    async jobs() {
      // In this order, a job that ends between the two calls is in both lists rather than neither.
      const listed = [...(await list("not-completed")), ...(await list("completed"))];
      return new Map(
        listed.map((job) => [
          // The parser puts a name's language, if it has one, before a record separator.
          String(job["job-name"]).split("\u001e").at(-1) ?? "",
          STATES[String(job["job-state"])] ?? "active",
        ]),
      );
    },

    async print({ id, fileType, bytes, copies, colour, duplex }) {
      const ticket = {
        // Fidelity makes a printer reject what it cannot do, rather than print less than was paid.
        attributes: { "job-name": id, "ipp-attribute-fidelity": true, "document-format": fileType },
        job: {
          copies,
          sides: duplex ? "two-sided-long-edge" : "one-sided",
          "print-color-mode": colour ? "color" : "monochrome",
        },
      };
      // A printer that rejects a job during its upload may hang up without saying why.
      let reply = await exchange({
        ...ticket,
        operation: "Validate-Job",
        timeoutMs: QUERY_TIMEOUT_MS,
      });
      if (succeeded(reply)) {
        const timeoutMs = PRINT_TIMEOUT_MS - QUERY_TIMEOUT_MS;
        reply = await exchange({ ...ticket, operation: "Print-Job", data: bytes, timeoutMs });
      }
      if (succeeded(reply)) return "accepted";
      return TRY_LATER.test(reply.statusCode ?? "") ? "busy" : { rejected: reasonOf(reply) };
    },
  };
}
