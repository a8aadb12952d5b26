/** How many characters of fixed fields follow each request's code. */
const FIXED_LENGTHS = { "09": 37, "93": 2, "97": 0, "99": 8 } as const;
export type RequestCode = keyof typeof FIXED_LENGTHS;

const MAX_FIELD_LENGTH = 255;
const TRAILER = /(?:AY(\d))?(?:AZ([\dA-Fa-f]{4}))?$/;

/** The error detection that a request used, which its answer mirrors. */
interface Trailer {
  sequence?: string;
  checksummed: boolean;
}

export interface Request {
  code: RequestCode;
  fixed: string;
  fields: Map<string, string>;
}

interface Parsed extends Trailer {
  request: Request | "garbled" | "unsupported";
}

export interface Response {
  /** The code and the fixed fields. */
  head: string;
  /** Those that are undefined are left out. */
  fields?: Record<string, string | undefined>;
}

/** The two's complement of the sum of the bytes, in 16 bits. */
const checksumOf = (bytes: Buffer) => -bytes.reduce((sum, byte) => sum + byte, 0) & 0xffff;

const isRequestCode = (code: string): code is RequestCode => Object.hasOwn(FIXED_LENGTHS, code);

export function parseRequest(line: Buffer): Parsed {
  const text = line.toString();
  const code = text.slice(0, 2);
  if (!isRequestCode(code)) return { request: "unsupported", checksummed: false };
  const fixedEnd = 2 + FIXED_LENGTHS[code];

  const [ending = "", sequence, checksum] = TRAILER.exec(text) ?? [];
  const start = text.length - ending.length;
  const intact = checksum && parseInt(checksum, 16) === checksumOf(line.subarray(0, -4));
  // Devices may leave the last field unclosed, and a barcode may end like half a trailer.
  const isTrailer =
    intact || (sequence && checksum) || start <= fixedEnd || text[start - 1] === "|";
  const trailer = isTrailer ? { sequence, checksummed: !!checksum } : { checksummed: false };
  const body = isTrailer ? text.slice(0, start) : text;

  const fixed = body.slice(2, fixedEnd);
  const cutShort = body.length < fixedEnd || fixed.includes("|");
  // Nothing in a status request's fixed fields is needed, so a short one does no harm.
  if ((trailer.checksummed && !intact) || (cutShort && code !== "99")) {
    return { ...trailer, request: "garbled" };
  }
  const fields = body
    .slice(fixedEnd)
    .split("|")
    .map((field) => [field.slice(0, 2), field.slice(2)] as const);
  return { ...trailer, request: { code, fixed, fields: new Map(fields) } };
}

/** SIP2 has no escapes, so whatever would end a field or a message becomes a space. */
const fieldText = (value: string) =>
  [...value.replace(/[|\p{Cc}\p{Zl}\p{Zp}]/gu, " ")].slice(0, MAX_FIELD_LENGTH).join("");

export function formatResponse({ head, fields = {} }: Response, trailer: Trailer): string {
  let text = head;
  for (const [id, value] of Object.entries(fields)) {
    if (value !== undefined) text += `${id}${fieldText(value)}|`;
  }
  if (trailer.sequence) text += `AY${trailer.sequence}`;
  if (trailer.checksummed) {
    text += "AZ";
    text += checksumOf(Buffer.from(text)).toString(16).toUpperCase().padStart(4, "0");
  }
  return `${text}\r`;
}
