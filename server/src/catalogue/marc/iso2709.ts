import { isAscii, isUtf8 } from "node:buffer";
import { ENCODING_ADVICE, isMarc8, strictDecoder } from "../encoding";
import { inMegabytes, MAX_RECORD_BYTES } from "../limits";
import { DamagedRecord } from "../problems";
import { decodeMarc8, expandReferences } from "./marc8";
import type { MarcRecord } from "./marcRecord";

export const RECORD_END = 0x1d;
const FIELD_END = "\x1e";
const LEADER_LENGTH = 24;
const ENTRY_LENGTH = 12;
const LARGEST_OFFSET = 99_999;

/** What transfers and editors leave between records: line ends, padding, a byte-order mark. */
export const isPadding = (byte: number) => byte <= 0x20 || [0xef, 0xbb, 0xbf].includes(byte);

export const recordTooLarge = () =>
  new DamagedRecord(`The record is larger than the limit of ${inMegabytes(MAX_RECORD_BYTES)}`);

/** Splits at the end marks, not by the leaders' lengths, so that a wrong length harms nothing. */
export async function* splitIso2709(chunks: AsyncIterable<Buffer>): AsyncGenerator<Buffer> {
  let rest: Buffer = Buffer.alloc(0);
  for await (const chunk of chunks) {
    let start = 0;
    for (let end; (end = chunk.indexOf(RECORD_END, start)) >= 0; start = end + 1) {
      const tail = chunk.subarray(start, end);
      const record = rest.length ? Buffer.concat([rest, tail]) : tail;
      rest = rest.subarray(0, 0);
      const first = record.findIndex((byte) => !isPadding(byte));
      if (first >= 0) yield record.length > MAX_RECORD_BYTES ? record : record.subarray(first);
    }
    if (rest.length <= MAX_RECORD_BYTES) rest = Buffer.concat([rest, chunk.subarray(start)]);
  }
}

type Decode = (data: Buffer, leader: string) => string;

const decodeAsLabelled: Decode = (data, leader) => {
  if (leader[9] !== "a") {
    if (data.includes(0x1b) || !isUtf8(data)) return decodeMarc8(data);
    // MARC-8 with accents is never valid UTF-8, so such a record merely lacks its label.
    return isAscii(data) ? expandReferences(data.toString("latin1")) : data.toString();
  }
  if (isUtf8(data)) return data.toString();
  throw new DamagedRecord(
    "The leader says UTF-8, but the text is not; name the file's encoding with --encoding, " +
      "such as --encoding marc-8",
  );
};

function decoderFor(encoding?: string): Decode {
  if (!encoding) return decodeAsLabelled;
  if (isMarc8(encoding)) return decodeMarc8;
  const decoder = strictDecoder(encoding);
  return (data) => {
    try {
      return decoder.decode(data);
    } catch {
      throw new DamagedRecord(`The text is not ${encoding}; ${ENCODING_ADVICE}`);
    }
  };
}

/** The tags in the order in which their fields lie, which need not be the directory's. */
function tagsOf(directory: string, offsetsFit: boolean): string[] {
  const entries: { tag: string; offset: number }[] = [];
  for (let at = 0; at < directory.length; at += ENTRY_LENGTH) {
    entries.push({
      tag: directory.slice(at, at + 3),
      offset: Number(directory.slice(at + 7, at + ENTRY_LENGTH)),
    });
  }
  if (offsetsFit) entries.sort((a, b) => a.offset - b.offset);
  return entries.map(({ tag }) => tag);
}

export function iso2709Parser(encoding?: string) {
  const decode = decoderFor(encoding);
  return (bytes: Buffer): MarcRecord => {
    if (bytes.length > MAX_RECORD_BYTES) throw recordTooLarge();
    const directoryEnd = bytes.indexOf(FIELD_END, LEADER_LENGTH);
    if (directoryEnd < 0 || (directoryEnd - LEADER_LENGTH) % ENTRY_LENGTH) {
      throw new DamagedRecord("The record's leader or directory is damaged");
    }
    const leader = bytes.toString("latin1", 0, LEADER_LENGTH);
    const directory = bytes.toString("latin1", LEADER_LENGTH, directoryEnd);
    const tags = tagsOf(directory, bytes.length <= LARGEST_OFFSET);
    const texts = decode(bytes.subarray(directoryEnd + 1), leader).split(FIELD_END);
    if (texts.at(-1) === "") texts.pop();
    if (texts.length !== tags.length) {
      throw new DamagedRecord(
        `The directory lists ${tags.length} fields, but the record has ${texts.length}`,
      );
    }
    return { leader, fields: tags.map((tag, i) => ({ tag, text: texts[i] ?? "" })) };
  };
}
