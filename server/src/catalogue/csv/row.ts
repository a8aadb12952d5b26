import {
  asIsbn13s,
  badIsbn,
  clip,
  isRounded,
  shortList,
  usableBarcode,
  webLink,
} from "../cleaning";
import { MAX_LABEL_LENGTH, MAX_NAME_LENGTH, MAX_TITLE_LENGTH } from "../limits";
import { type Problem, quoted } from "../problems";
import type { Description, ExportedCopy, ExportedRecord } from "../records";
import {
  cellText,
  formatIn,
  isBlank,
  isbnIn,
  splitList,
  statusIn,
  withoutNumberMarks,
  yearIn,
  yesOrNoIn,
} from "./cells";
import type { Column, Columns } from "./header";

function rowReader(cells: string[], columns: Columns) {
  const problems: Problem[] = [];
  const all = (column: Column) =>
    (columns.get(column) ?? [])
      .map((place) => cellText(cells[place]))
      // "Null" and "None" are titles of real books.
      .filter((text) => (column === "title" ? text : !isBlank(text)));
  const text = (column: Column) => (columns.get(column) && all(column)[0]) ?? "";
  return {
    problems,
    all,
    text,
    label: (column: Column) => clip(withoutNumberMarks(text(column)), MAX_LABEL_LENGTH),
    list: (column: Column) =>
      shortList(all(column).flatMap(splitList)).map((entry) => clip(entry, MAX_NAME_LENGTH)),
    /** Undefined for a blank cell; `instead`, with a problem, for one that is not understood. */
    meaning<Value>(
      column: Column,
      read: (text: string) => Value | undefined,
      instead: Value,
      outcome: string,
    ) {
      const written = text(column);
      if (!written) return undefined;
      const value = read(written);
      if (value !== undefined) return value;
      const message = `The ${column} ${quoted(written)} is not understood, so ${outcome}`;
      problems.push({ code: "bad_value", message });
      return instead;
    },
  };
}
type Row = ReturnType<typeof rowReader>;

function copyIn(row: Row): ExportedCopy[] {
  const barcode = withoutNumberMarks(row.text("barcode"));
  if (!barcode || !usableBarcode(barcode, row.problems)) return [];
  const outcome = "the copy is not for loan";
  const status = row.meaning("status", statusIn, "not_for_loan", outcome) ?? "available";
  const loanable = row.meaning("loanable", yesOrNoIn, false, outcome) ?? true;
  const barred = row.meaning("notForLoan", yesOrNoIn, true, outcome) || status === "not_for_loan";
  return [
    {
      barcode,
      volume: row.label("volume"),
      // Not a label: 510.0 and 510 are different shelf marks.
      shelfMark: clip(row.text("shelfMark"), MAX_LABEL_LENGTH),
      location: row.label("location"),
      status: status === "not_for_loan" ? "available" : status,
      loanable: loanable && !barred,
    },
  ];
}

function isbnsIn(row: Row): string[] {
  const written = row
    .all("isbn")
    .flatMap((text) => (isRounded(text) ? text : text.split(/[|;]|,(?= ?\d{3})/)));
  return shortList(written.map((text) => text.trim())).flatMap((text) => {
    const isbn = isbnIn(text);
    if (!isbn) row.problems.push(badIsbn(text));
    return isbn ?? [];
  });
}

function descriptionIn(row: Row): Description {
  const isbns = isbnsIn(row);
  const link = row.text("onlineUrl");
  const onlineUrl = link ? webLink(link, row.problems) : null;
  const onlyOnline = onlineUrl && !row.text("barcode");
  const sourceId = row.label("recordId");
  return {
    sourceId: sourceId && !isRounded(sourceId) ? sourceId : null,
    title: clip(
      [row.text("title"), row.text("subtitle")].filter(Boolean).join(": "),
      MAX_TITLE_LENGTH,
    ),
    originalTitle: null,
    authors: row.list("authors"),
    isbn: isbns[0] ?? null,
    isbns: asIsbn13s(isbns),
    format:
      row.meaning("format", formatIn, "book", "it counts as a book") ??
      (onlyOnline ? "ebook" : "book"),
    year: row.meaning<number | null>("year", yearIn, null, "it is left out") ?? null,
    subjects: row.list("subjects"),
    onlineUrl,
    otherText: row.list("otherText"),
  };
}

/** `titleCells` is the row that describes the copy's title: its own, or one above it. */
export function readRow(cells: string[], titleCells: string[], columns: Columns): ExportedRecord {
  const row = rowReader(cells, columns);
  const titleRow = titleCells === cells ? row : rowReader(titleCells, columns);
  const description = titleRow.text("title") ? descriptionIn(titleRow) : undefined;
  if (!description) row.problems.push({ code: "no_title", message: "The row has no title" });
  return { description, copies: copyIn(row), problems: row.problems };
}
