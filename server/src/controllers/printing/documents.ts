import { PRINTABLE_TYPES, type PrintableType } from "@library-patron/contract";
import { fileTypeFromBuffer } from "file-type";
import { imageSize } from "image-size";
import { Refusal } from "../../rules/refusal";
import { countPdfPages } from "./pdfPages";

export interface Document {
  fileType: PrintableType;
  pages: number;
  bytes: Buffer;
}

const END_MARKS = { "image/png": Buffer.from("IEND"), "image/jpeg": Buffer.from([0xff, 0xd9]) };

/** Enough to tell the three types, and too little for an archive to keep the detector busy. */
const SIGNATURE_BYTES = 4100;

function isWholeImage(bytes: Buffer, type: keyof typeof END_MARKS): boolean {
  try {
    const { width, height } = imageSize(bytes);
    return width > 0 && height > 0 && bytes.lastIndexOf(END_MARKS[type]) > 0;
  } catch {
    return false;
  }
}

async function typeOf(bytes: Buffer): Promise<PrintableType | undefined> {
  const found = await fileTypeFromBuffer(bytes.subarray(0, SIGNATURE_BYTES)).catch(() => undefined);
  return PRINTABLE_TYPES.find((type) => type === found?.mime);
}

/** Tells a file's type by its content and counts its pages, or refuses it. */
export async function examineDocument(bytes: Buffer): Promise<Document> {
  const fileType = await typeOf(bytes);
  if (!fileType) throw new Refusal("unprintable_type");
  if (fileType !== "application/pdf") {
    if (!isWholeImage(bytes, fileType)) throw new Refusal("file_unreadable");
    return { fileType, pages: 1, bytes };
  }
  const pages = await countPdfPages(bytes);
  if (typeof pages === "string") throw new Refusal(`file_${pages}`);
  return { fileType, pages, bytes };
}
