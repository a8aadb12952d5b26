import type { ItemFormat } from "@library-patron/contract";
import type { BarcodeTally } from "./marc/layoutCheck";
import type { Problem } from "./problems";

export type ExportedStatus = "available" | "on_loan" | "missing";

export interface ExportedCopy {
  barcode: string;
  volume: string;
  shelfMark: string;
  location: string;
  status: ExportedStatus;
  loanable: boolean;
}

export interface Description {
  /** The exporting system's own id. */
  sourceId: string | null;
  title: string;
  originalTitle: string | null;
  authors: string[];
  isbn: string | null;
  /** Every ISBN, as 13 digits. */
  isbns: string[];
  format: ItemFormat;
  year: number | null;
  subjects: string[];
  onlineUrl: string | null;
  /** Searchable, but not shown: variant titles, series, names in their own script, ISSNs. */
  otherText: string[];
}

/** One record of an export, whatever the file's format. */
export interface ExportedRecord {
  /** Absent if the record is left out; `problems` then says why. */
  description?: Description;
  copies: ExportedCopy[];
  problems: Problem[];
}

export interface Entry {
  position: number;
  /** Decoding waits for this call, so that a second reading can pass over records cheaply. */
  read(): ExportedRecord;
}

export interface CatalogueFile {
  /** A CSV has a row for each copy, so a title that comes again is no surprise there. */
  oneRowPerCopy: boolean;
  /** Reads the file through for faults of the whole, so that they are found before any change. */
  check?(): Promise<void>;
  entries(onBytesRead: (bytes: number) => void): AsyncIterable<Entry>;
  /** Of the MARC records read so far. */
  barcodes?: BarcodeTally;
}
