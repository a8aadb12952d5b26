import { searchWords } from "@library-patron/contract";
import { parse } from "csv-parse/sync";
import { ImportRefusal } from "../problems";

/** The headings of each column, best first, without case, accents, spaces and punctuation. */
const HEADINGS = {
  recordId:
    "recordid recordnumber recordno biblionumber bibid bibnumber mmsid controlnumber titleid bookid id",
  title: "title booktitle itemtitle maintitle titles titel titre titulo",
  subtitle: "subtitle untertitel",
  authors:
    "authors author authorname authornames creators creator writer autoren autor verfasser auteur",
  isbn: "isbn isbns isbn13 isbn10 isbnnumber ean",
  format: "format materialtype itemtype mediatype resourcetype medientyp type",
  year:
    "year publicationyear yearpublished yearofpublication pubyear published publicationdate " +
    "datepublished pubdate copyrightdate originalpublicationyear erscheinungsjahr jahr",
  subjects: "subjects subject subjectheadings keywords topics schlagworter schlagworte",
  onlineUrl: "onlineurl url onlinelink link weblink uri",
  barcode: "barcode itembarcode copybarcode barcodenumber barcodes strichcode mediennummer",
  volume: "volume vol enumchron enumeration band",
  shelfMark: "shelfmark callnumber callno itemcallnumber classmark signatur",
  location: "location shelvinglocation shelflocation standort branch library",
  status: "status itemstatus copystatus availability",
  loanable: "loanable lendable circulating circulates forloan ausleihbar",
  notForLoan: "notforloan",
  otherText: "originaltitle series issn",
};

export type Column = keyof typeof HEADINGS;

/** Where each column is. Several may match, and the best heading comes first. */
export type Columns = Map<Column, number[]>;

export interface Header {
  delimiter: string;
  columns: Columns;
  cells: string[];
}

export const CSV_SYNTAX = {
  record_delimiter: ["\r\n", "\n", "\r"],
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
};

const DELIMITERS = [",", ";", "\t", "|"];
const MAX_ROWS_ABOVE_HEADER = 50;

function columnsOf(cells: string[]): Columns {
  const headings = cells.map((cell) => searchWords(cell).join(""));
  const columns: Columns = new Map();
  for (const [column, known] of Object.entries(HEADINGS) as [Column, string][]) {
    const places = known
      .split(" ")
      .flatMap((name) => headings.flatMap((heading, i) => (heading === name ? i : [])));
    if (places.length) columns.set(column, places);
  }
  return columns;
}

/** The row near the top that names the most columns, under whichever separator shows them. */
export function findHeader(start: string): Header {
  const candidates = DELIMITERS.flatMap((delimiter) => {
    const to = MAX_ROWS_ABOVE_HEADER + 1;
    const rows = parse(start, { ...CSV_SYNTAX, delimiter, to, skip_records_with_error: true });
    return rows.map((cells) => ({ delimiter, cells, columns: columnsOf(cells) }));
  });
  const [header] = candidates
    .filter(({ columns }) => columns.has("title"))
    .sort((a, b) => b.columns.size - a.columns.size);
  if (header) return header;
  throw new ImportRefusal(
    'The file is no catalogue: it is not MARC 21 or MARCXML, nor a CSV with a "title" column.',
  );
}
