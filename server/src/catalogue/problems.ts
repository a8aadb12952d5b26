/** Every kind of problem that an import reports, with its heading in the report. */
export const PROBLEM_HEADINGS = {
  holdings_not_found: "Copies not found",
  damaged_record: "Records left out because they cannot be read",
  no_title: "Records left out because they have no title",
  repeated_record: "Repeated records, joined to the first",
  no_barcode: "Copies left out because they have no barcode",
  bad_barcode: "Copies left out because their barcode is unusable",
  repeated_barcode: "Copies left out because their barcode was already used",
  bad_isbn: "ISBNs left out",
  bad_url: "Links left out",
  bad_value: "Values not understood",
  conflict: "Changes not applied because of loans and reservations here",
  empty_queue: "Reservations that no copy is left for",
  not_removed: "Nothing removed",
} as const;

export type ProblemCode = keyof typeof PROBLEM_HEADINGS;

export interface Problem {
  code: ProblemCode;
  message: string;
  /** The record's number in a MARC file, or the row's line in a CSV; from 1. */
  record?: number;
  title?: string;
  barcode?: string;
}

/** The file as a whole cannot be imported. */
export class ImportRefusal extends Error {}

/** One record cannot be read; the others can. */
export class DamagedRecord extends Error {}

/** A value from the file, short enough and safe to print in a message. */
export const quoted = (value: string) =>
  `"${(value.length > 80 ? `${value.slice(0, 80)}…` : value).replace(/\p{Cc}/gu, " ")}"`;
