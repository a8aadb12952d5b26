import { createRequire } from "node:module";
import { Worker } from "node:worker_threads";
import type * as PdfLib from "pdf-lib";

type PdfVerdict = number | "encrypted" | "unreadable";

export const PDF_LIMITS = { timeMs: 10_000, heapMb: 384, unpackedMb: 128 };

/** It is sent to the worker as source text, so it may use nothing but its arguments. */
async function countInWorker(
  { PDFDocument }: typeof PdfLib,
  decoder: { prototype: { ensureBuffer(size: number): Uint8Array } },
  bytes: Uint8Array,
  maxUnpackedBytes: number,
): Promise<PdfVerdict> {
  // A worker's heap limit leaves out byte arrays, into which a small stream can unpack gigabytes.
  const { ensureBuffer } = decoder.prototype;
  let unpacked = 0;
  decoder.prototype.ensureBuffer = function (this: { buffer: Uint8Array }, size) {
    if (size <= this.buffer.length) return this.buffer;
    unpacked += size;
    if (unpacked > maxUnpackedBytes) process.exit();
    return ensureBuffer.call(this, size);
  };

  const pdf = await PDFDocument.load(bytes, {
    ignoreEncryption: true,
    updateMetadata: false,
    parseSpeed: Infinity,
  });
  if (pdf.isEncrypted) return "encrypted";
  // Where the pages found and the pages declared differ, a printer might print more than is paid.
  const pages = pdf.getPageCount();
  return pages > 0 && pages === pdf.catalog.Pages().Count().asNumber() ? pages : "unreadable";
}

const WORKER_SOURCE = `
  const { parentPort, workerData } = require("node:worker_threads");
  const { library, decoder, bytes, maxUnpackedBytes } = workerData;
  console.warn = () => {};
  (${countInWorker})(require(library), require(decoder).default, bytes, maxUnpackedBytes)
    .catch(() => "unreadable")
    .then((verdict) => parentPort.postMessage(verdict));
`;

const { resolve: pathOfModule } = createRequire(import.meta.url);

/** Reads a PDF on a thread of its own, which is stopped at any of the limits. */
export async function countPdfPages(bytes: Uint8Array, limits = PDF_LIMITS): Promise<PdfVerdict> {
  const worker = new Worker(WORKER_SOURCE, {
    eval: true,
    execArgv: [],
    resourceLimits: { maxOldGenerationSizeMb: limits.heapMb },
    workerData: {
      library: pathOfModule("pdf-lib/cjs/index.js"),
      decoder: pathOfModule("pdf-lib/cjs/core/streams/DecodeStream.js"),
      bytes,
      maxUnpackedBytes: limits.unpackedMb * 2 ** 20,
    },
  });
  const deadline = setTimeout(() => void worker.terminate(), limits.timeMs);
  try {
    return await new Promise((resolve, reject) => {
      worker.once("message", resolve);
      worker.once("exit", () => resolve("unreadable"));
      worker.on("error", (error: NodeJS.ErrnoException) => {
        if (error.code !== "ERR_WORKER_OUT_OF_MEMORY") reject(error);
      });
    });
  } finally {
    clearTimeout(deadline);
    await worker.terminate();
  }
}
