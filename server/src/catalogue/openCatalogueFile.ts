import { createReadStream } from "node:fs";
import { stat } from "node:fs/promises";
import { buffer } from "node:stream/consumers";
import { csvFile } from "./csv/csvFile";
import { decodeText, ENCODING_ADVICE, strictDecoder } from "./encoding";
import { inMegabytes, MAX_FILE_BYTES } from "./limits";
import { DEFAULT_HOLDINGS, loadHoldingsLayout } from "./marc/holdingsLayouts";
import { iso2709Parser, isPadding, RECORD_END, splitIso2709 } from "./marc/iso2709";
import { marcFile } from "./marc/marcFile";
import { parseMarcXml, splitMarcXml } from "./marc/marcXml";
import { ImportRefusal } from "./problems";
import type { CatalogueFile } from "./records";

export interface ReadOptions {
  /** A preset's name, or the path of a mapping file. */
  holdings?: string;
  /** Overrides what the file says of itself. */
  encoding?: string;
}

const SAMPLE_BYTES = 128 * 1024;
const BYTE_ORDER_MARKS: Record<string, string> = {
  fffe: "utf-16le",
  feff: "utf-16be",
  efbb: "utf-8",
};
const PACKED_FILES: Record<string, string> = {
  "1f8b": "compressed: unpack it first",
  "504b": "a zip archive or a workbook: unpack it, or save it as CSV",
  d0cf: "a workbook: save it as CSV",
};

export async function fileStats(path: string) {
  const stats = await stat(path).catch(() => undefined);
  if (!stats?.isFile()) throw new ImportRefusal(`There is no file at ${path}.`);
  if (stats.size === 0) throw new ImportRefusal("The file is empty.");
  if (stats.size > MAX_FILE_BYTES) {
    throw new ImportRefusal(`The file is larger than the limit of ${inMegabytes(MAX_FILE_BYTES)}.`);
  }
  return stats;
}

const sampleAt = (path: string, start: number) =>
  buffer(createReadStream(path, { start, end: start + SAMPLE_BYTES - 1 })).catch((error: Error) => {
    throw new ImportRefusal(`The file cannot be read: ${error.message}`);
  });

/** A directory of 12-digit entries, then a field end and soon a subfield mark. */
const isIso2709 = (head: Buffer) =>
  // eslint-disable-next-line no-control-regex
  /\d{12}\x1e[^\x1f]{0,2000}[\x1f\x1d]|^\d{5}.{19}\d{36}/s.test(head.toString("latin1"));

const truncated = () =>
  new ImportRefusal("The file is truncated: it ends before its last record does. Export it again.");

function checkXmlEnding(start: string, end: string) {
  const root = /<([\w:.-]+)[\s>/]/.exec(start.replace(/<!--.*?-->/gs, ""))?.[1];
  if (!/<(?:[\w.-]+:)?(?:leader|controlfield|datafield)[\s>]/.test(start)) {
    throw new ImportRefusal("The file is no catalogue: it is XML, but holds no MARCXML records.");
  }
  const afterRoot = end.split(`</${root}`).slice(1).at(-1);
  if (afterRoot === undefined || !/^\s*>[^<]*(?:<[!?].*)?$/s.test(afterRoot)) throw truncated();
}

/** Tells the format by content, and refuses a file that is unfit as a whole. */
export async function openCatalogueFile(
  path: string,
  options: ReadOptions,
): Promise<CatalogueFile> {
  const layout = await loadHoldingsLayout(options.holdings ?? DEFAULT_HOLDINGS);
  const { size } = await fileStats(path);
  const head = await sampleAt(path, 0);
  const tail = await sampleAt(path, Math.max(0, size - SAMPLE_BYTES));
  const signature = head.toString("hex", 0, 2);
  if (PACKED_FILES[signature]) throw new ImportRefusal(`The file is ${PACKED_FILES[signature]}.`);

  async function* readBytes(onBytesRead?: (bytes: number) => void) {
    const stream = createReadStream(path, { end: size - 1 });
    for await (const chunk of stream as AsyncIterable<Buffer>) {
      onBytesRead?.(stream.bytesRead);
      yield chunk;
    }
  }

  if (isIso2709(head)) {
    if (tail.findLast((byte) => byte === RECORD_END || !isPadding(byte)) !== RECORD_END)
      throw truncated();
    const parse = iso2709Parser(options.encoding);
    return marcFile((progress) => splitIso2709(readBytes(progress)), parse, layout);
  }

  const declared = /^<\?xml[^>]*encoding=["']([\w-]+)/.exec(head.toString("latin1", 0, 200))?.[1];
  const encoding = options.encoding ?? BYTE_ORDER_MARKS[signature] ?? declared ?? "utf-8";
  const readText = (progress?: (bytes: number) => void) =>
    decodeText(readBytes(progress), encoding);
  const glance = new TextDecoder(strictDecoder(encoding).encoding);
  const start = glance.decode(head, { stream: true });
  if (start.slice(0, 16).includes("\0")) {
    throw new ImportRefusal(
      `The file is no catalogue, or not ${encoding} text: ${ENCODING_ADVICE}.`,
    );
  }
  if (!start.trimStart().startsWith("<")) return csvFile(start, readText);

  checkXmlEnding(start, new TextDecoder(glance.encoding).decode(tail));
  return {
    ...marcFile((progress) => splitMarcXml(readText(progress)), parseMarcXml, layout),
    async check() {
      for await (const decoded of readText()) void decoded;
    },
  };
}
