import { deflateSync } from "node:zlib";
import { expect, test } from "vitest";
import { pdfOf } from "../../testing/documents";
import { countPdfPages, PDF_LIMITS } from "./pdfPages";

function handWritten({ pages = "/Kids [3 0 R] /Count 1", trailer = "", more = "" }) {
  const source = `%PDF-1.5
1 0 obj << /Type /Catalog /Pages 2 0 R >> endobj
2 0 obj << /Type /Pages ${pages} >> endobj
3 0 obj << /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] >> endobj
${more}
trailer << /Root 1 0 R ${trailer} >>
%%EOF`;
  return Buffer.from(source, "latin1");
}

function withPackedZeros(megabytes: number) {
  const packed = deflateSync(Buffer.concat([Buffer.from("9 0 null")], megabytes * 2 ** 20));
  const head = `<< /Type /ObjStm /N 1 /First 4 /Filter /FlateDecode /Length ${packed.length} >>`;
  return handWritten({
    more: `4 0 obj ${head}\nstream\n${packed.toString("latin1")}\nendstream endobj`,
  });
}

test("pages are counted in plain and in compressed files", async () => {
  expect(await countPdfPages(handWritten({}))).toBe(1);
  expect(await countPdfPages(await pdfOf(120))).toBe(120);
});

test("an encrypted file is named as such", async () => {
  const more = "4 0 obj << /Filter /Standard /V 2 /R 3 >> endobj";
  expect(await countPdfPages(handWritten({ more, trailer: "/Encrypt 4 0 R" }))).toBe("encrypted");
});

test.each([
  ["no pages", "/Kids [] /Count 0"],
  ["fewer pages than it declares", "/Kids [3 0 R] /Count 50"],
  ["more pages than it declares", "/Kids [3 0 R 3 0 R] /Count 1"],
  ["a loop in its page tree", "/Kids [2 0 R] /Count 1"],
])("a file with %s is unreadable", async (_, pages) => {
  expect(await countPdfPages(handWritten({ pages }))).toBe("unreadable");
});

test("a small file that unpacks past the limit is stopped", async () => {
  const limits = { ...PDF_LIMITS, unpackedMb: 16 };
  expect(await countPdfPages(withPackedZeros(2), limits)).toBe(1);
  expect(await countPdfPages(withPackedZeros(32), limits)).toBe("unreadable");
});

test("a file that outgrows the heap is stopped", async () => {
  const big = handWritten({ more: `4 0 obj [${"[]".repeat(2_000_000)}] endobj` });
  expect(await countPdfPages(big, { ...PDF_LIMITS, heapMb: 32, timeMs: 50_000 })).toBe(
    "unreadable",
  );
});

test("a file that would take for ever is stopped, and holds up no other", async () => {
  // Each level lists the next twice, which makes 2^60 pages.
  const levels = Array.from({ length: 60 }, (_, level) => {
    const next = level === 59 ? "3 0 R" : `${level + 11} 0 R`;
    return `${level + 10} 0 obj << /Type /Pages /Kids [${next} ${next}] /Count 2 >> endobj`;
  });
  const endless = handWritten({ pages: "/Kids [10 0 R] /Count 1", more: levels.join("\n") });
  const verdict = countPdfPages(endless, { ...PDF_LIMITS, timeMs: 2000 });
  expect(await countPdfPages(handWritten({}))).toBe(1);
  expect(await verdict).toBe("unreadable");
});
