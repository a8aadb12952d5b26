import { createRequire } from "node:module";
import { postToDevice } from "../postToDevice";

type Attributes = Record<string, unknown>;

interface IppMessage {
  "operation-attributes-tag"?: Attributes;
  "job-attributes-tag"?: Attributes | Attributes[];
}
export type IppReply = IppMessage & { statusCode?: string };

/** The part of the package that is used; it ships no types. */
const codec = createRequire(import.meta.url)("@sealsystems/ipp") as {
  serialize(message: IppMessage & { version: string; operation: string; data?: Buffer }): Buffer;
  parse(bytes: Buffer): IppReply;
};

interface IppRequest {
  operation: "Get-Jobs" | "Validate-Job" | "Print-Job";
  attributes: Attributes;
  job?: Attributes;
  data?: Buffer;
  timeoutMs: number;
}

/** Every job belongs to this user, so that the printer never learns who a patron is. */
const USER_NAME = "library-patron";

/** Checks a printer's address, and returns a function that makes one call to it. */
export function ippExchange(address: string): (request: IppRequest) => Promise<IppReply> {
  const url = URL.canParse(address) ? new URL(address) : undefined;
  if (!url?.hostname || !/^(ipp|http)s?:$/.test(url.protocol)) {
    throw new Error("A printer's address looks like ipp://printer.example.org/ipp/print");
  }
  const secure = url.protocol.endsWith("s:") ? "s" : "";
  const port = url.port || (url.protocol.startsWith("ipp") ? 631 : secure ? 443 : 80);
  const place = `${secure}://${url.hostname}:${port}${url.pathname}${url.search}`;
  const { username, password } = url;
  const target = Object.assign(new URL(`http${place}`), { username, password });

  return async ({ operation, attributes, job, data, timeoutMs }) => {
    const body = codec.serialize({
      version: "1.1",
      operation,
      "operation-attributes-tag": {
        "attributes-charset": "utf-8",
        "attributes-natural-language": "en",
        "printer-uri": `ipp${place}`,
        "requesting-user-name": USER_NAME,
        ...attributes,
      },
      "job-attributes-tag": job,
      data,
    });
    // The package's own client never returns from a reply that breaks off.
    const message = { type: "application/ipp", body, signal: AbortSignal.timeout(timeoutMs) };
    const reply = await postToDevice("The printer", target, message);
    return codec.parse(Buffer.from(await reply.arrayBuffer()));
  };
}
