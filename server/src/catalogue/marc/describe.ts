import type { ItemFormat } from "@library-patron/contract";
import { asIsbn13s, badIsbn, clip, leadingIsbn, shortList, webLink } from "../cleaning";
import { MAX_NAME_LENGTH } from "../limits";
import type { Problem } from "../problems";
import type { Description } from "../records";
import {
  type Field,
  fieldOf,
  fieldsAmong,
  fieldsOf,
  firstValue,
  type MarcRecord,
  secondIndicator,
  values,
  valuesInAll,
} from "./marcRecord";
import { nameOf, subjectOf, titleOf } from "./punctuation";

/** The title proper, then what can stand in for a missing one. */
const TITLE_TAGS = ["245", "246", "240", "130", "222", "210"];
const OTHER_TITLE_TAGS = new Set([...TITLE_TAGS.slice(1), "440", "490", "730", "740", "830"]);
const MAIN_NAME_TAGS = new Set(["100", "110", "111"]);
const ADDED_NAME_TAGS = new Set(["700", "710", "711"]);
const SUBJECT_TAGS = new Set(["600", "610", "611", "630", "648", "650", "651", "653", "655"]);
const IMPRINT_TAGS = new Set(["260", "264"]);

function firstTitle(record: MarcRecord): string {
  for (const tag of TITLE_TAGS) {
    const field = fieldOf(record, tag);
    const title = field && titleOf(field);
    if (title) return title;
  }
  return "";
}

/** The 880 fields, each under the tag of the field that it gives in the original script. */
const inOriginalScript = (record: MarcRecord): MarcRecord => ({
  leader: record.leader,
  fields: fieldsOf(record, "880").map((field) => ({
    tag: firstValue(field, "6").slice(0, 3),
    text: field.text,
  })),
});

function formatOf(record: MarcRecord, fixed: string): ItemFormat {
  const [type = " ", level = " "] = record.leader.slice(6, 8);
  const medium = firstValue(fieldOf(record, "245"), "h");
  if ("cdefgijkor".includes(type) || /recording|motion picture/i.test(medium)) return "media";
  if (level === "s" || level === "b") return "journal";
  const online =
    fieldsOf(record, "007").some(({ text }) => text.startsWith("cr")) ||
    fieldsOf(record, "338").some((field) => firstValue(field, "b") === "cr") ||
    fixed[23] === "o";
  if (online) return "ebook";
  if (type === "m") return "media";
  const electronic =
    /[sq]/.test(fixed.charAt(23)) || /electronic|computer file|e-?book/i.test(medium);
  return electronic ? "ebook" : "book";
}

function yearOf(record: MarcRecord, fixed: string): number | null {
  const coded = fixed.slice(7, 11);
  if (/^(?:1\d|20)\d\d$/.test(coded)) return Number(coded);
  const stated = valuesInAll(fieldsAmong(record, IMPRINT_TAGS), "c");
  const year = /(?<!\d)(?:1\d|20)\d\d(?!\d)/.exec(stated.join(" "));
  return year ? Number(year[0]) : null;
}

const ABOUT_THE_WORK =
  /contents|description|sample|cover|review|biograph|abstract|summary|excerpt|image|inhalt|klappentext|rezension/i;

/** "Open online" must open the work itself, not its table of contents or its blurb. */
function opensTheWork(link: Field): boolean {
  const label = values(link, "3yz").join(" ");
  if (/full[ -]?text|volltext|text available/i.test(label)) return true;
  const about = ABOUT_THE_WORK.test(label) || firstValue(link, "u").includes("loc.gov/catdir/");
  return secondIndicator(link) !== "2" && !about;
}

function onlineUrlOf(record: MarcRecord, problems: Problem[]): string | null {
  for (const link of fieldsOf(record, "856").filter(opensTheWork)) {
    for (const address of values(link, "u")) {
      const url = webLink(address, problems);
      if (url) return url;
    }
  }
  return null;
}

function isbnsOf(record: MarcRecord, problems: Problem[]) {
  const fields = fieldsOf(record, "020");
  const own: string[] = [];
  for (const value of valuesInAll(fields, "a")) {
    const isbn = leadingIsbn(value);
    if (isbn) own.push(isbn);
    else problems.push(badIsbn(value));
  }
  // $z has the ISBNs of other bindings, such as the printed book's in the record of an e-book.
  const others = valuesInAll(fields, "z").flatMap((z) => leadingIsbn(z) ?? []);
  return { isbn: own[0] ?? null, isbns: asIsbn13s([...own, ...others]) };
}

const namesOf = (record: MarcRecord) =>
  fieldsAmong(record, MAIN_NAME_TAGS).concat(fieldsAmong(record, ADDED_NAME_TAGS)).map(nameOf);

const otherTitlesOf = (record: MarcRecord) => fieldsAmong(record, OTHER_TITLE_TAGS).map(titleOf);

/** What a bibliographic record says of its title; undefined if it has none. */
export function describeMarc(
  record: MarcRecord,
  sourceId: string | null,
  problems: Problem[],
): Description | undefined {
  const original = inOriginalScript(record);
  const originalTitle = firstTitle(original);
  const title = firstTitle(record) || originalTitle;
  if (!title) return undefined;
  const fixed = fieldOf(record, "008")?.text ?? "";
  const otherText = [
    firstValue(fieldOf(record, "245"), "c"),
    ...otherTitlesOf(record),
    ...otherTitlesOf(original),
    ...namesOf(original),
    ...valuesInAll(fieldsOf(record, "022"), "a"),
  ];
  return {
    sourceId,
    title,
    originalTitle: originalTitle && originalTitle !== title ? originalTitle : null,
    authors: shortList(namesOf(record)),
    ...isbnsOf(record, problems),
    format: formatOf(record, fixed),
    year: yearOf(record, fixed),
    subjects: shortList(fieldsAmong(record, SUBJECT_TAGS).map(subjectOf)),
    onlineUrl: onlineUrlOf(record, problems),
    otherText: shortList(otherText).map((text) => clip(text, MAX_NAME_LENGTH)),
  };
}
