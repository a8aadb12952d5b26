import { cleanIsbn, type ItemFormat, searchWords } from "@library-patron/contract";
import { isRounded, leadingIsbn, tidy } from "../cleaning";
import type { ExportedStatus } from "../records";

/** Spreadsheets keep a number's zeros by writing it as ="0123". */
export const cellText = (cell = "") => tidy(cell).replace(/^="(.*)"$/, "$1");

/** A whole number that passed through a spreadsheet or a data frame: '0123, 2008.0. */
export const withoutNumberMarks = (text: string) =>
  text.replace(/^'(?=\d)/, "").replace(/^(-?\d+)[.,]0{1,2}$/, "$1");

/** What exports write for "no value". */
export const isBlank = (text: string) => /^(?:|-+|#?n\/a|null|none|nan|\\N)$/i.test(text);

export const splitList = (text: string) =>
  text.split(text.includes("|") ? "|" : ";").map((part) => part.trim());

export function isbnIn(text: string): string | undefined {
  if (isRounded(text)) return undefined;
  const value = withoutNumberMarks(text);
  const lostZeros = /^\d{6,8}[\dX]$/i.test(value);
  return lostZeros ? cleanIsbn(value.padStart(10, "0")) : leadingIsbn(value);
}

export function yearIn(text: string): number | undefined {
  const value = withoutNumberMarks(text.replace(/^([12])[,.' ’](\d{3})(?!\d)/, "$1$2"));
  const year = /^-?\d{1,4}$/.exec(value) ?? /(?<!\d)(?:1\d|20)\d\d(?!\d)/.exec(value);
  return year ? Number(year[0]) : undefined;
}

/** Reads a cell that holds one of a few meanings, each of which people spell in several ways. */
function vocabulary<Meaning>(entries: [Meaning, string][]) {
  const meanings = new Map(
    entries.flatMap(([meaning, words]) => words.split(" ").map((word) => [word, meaning] as const)),
  );
  return (text: string) =>
    meanings.get(text) ?? meanings.get(searchWords(withoutNumberMarks(text)).join(""));
}

export const formatIn = vocabulary<ItemFormat>([
  ["book", "book books bk print printbook paperback hardback hardcover monograph thesis buch"],
  ["ebook", "ebook ebooks electronicbook electronic online epub pdf"],
  ["journal", "journal journals ejournal serial periodical magazine newspaper cr zeitschrift"],
  ["media", "media av audiovisual dvd bluray cd cdrom video film audio audiobook music vinyl"],
]);

export const statusIn = vocabulary<ExportedStatus | "not_for_loan">([
  ["available", "available in onshelf checkedin inlibrary verfugbar"],
  [
    "on_loan",
    "onloan out checkedout loaned lent borrowed issued overdue onhold intransit ausgeliehen entliehen",
  ],
  ["missing", "missing lost vermisst verloren"],
  ["not_for_loan", "notforloan reference referenceonly withdrawn discarded damaged onorder"],
]);

export const yesOrNoIn = vocabulary([
  [true, "true yes y t 1 x ja j wahr vrai oui"],
  [false, "false no n f 0 nein falsch faux non"],
]);
