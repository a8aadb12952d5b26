import { clip, tidy, usableBarcode } from "../cleaning";
import { MAX_LABEL_LENGTH } from "../limits";
import type { Problem } from "../problems";
import type { ExportedCopy } from "../records";
import type { HoldingsLayout, Sign } from "./holdingsLayouts";
import {
  type Field,
  fieldOf,
  fieldsOf,
  firstValue,
  type MarcRecord,
  subfields,
  values,
} from "./marcRecord";

/** A word counts at the start of any word of the value: "lost" is in LOST-NRO, not in CLOSTER. */
function hasAnyWord(value: string, words: string[]): boolean {
  const text = value.toLowerCase();
  return words.some((word) => {
    let at = text.indexOf(word);
    while (at > 0 && /\p{L}/u.test(text.charAt(at - 1))) at = text.indexOf(word, at + 1);
    return at >= 0;
  });
}

const shows = (field: Field, signs: Sign[]) =>
  signs.some(({ subfields: codes, words }) =>
    values(field, codes).some((value) =>
      words ? hasAnyWord(value, words) : !/^[0-]+$/.test(value),
    ),
  );

/** The subfields' values in the order of `codes`. */
function label(field: Field | undefined, codes: string, separator = " "): string {
  const parts = field ? subfields(field, codes) : [];
  if (parts.length < 2) return clip(parts[0]?.value ?? "", MAX_LABEL_LENGTH);
  parts.sort((a, b) => codes.indexOf(a.code) - codes.indexOf(b.code));
  return clip([...new Set(parts.map(({ value }) => value))].join(separator), MAX_LABEL_LENGTH);
}

/** Finds the field that says where a copy stands: the linked one, else the record's only one. */
function shelfFinder(
  record: MarcRecord,
  { field, link }: NonNullable<HoldingsLayout["shelvedBy"]>,
) {
  const shelves = fieldsOf(record, field);
  // A link of $8 "1.2" points to the field whose $8 is "1".
  const keysOf = (linked: Field) =>
    subfields(linked, link).map(({ code, value }) => code + value.split(".")[0]);
  const byKey = new Map(shelves.flatMap((shelf) => keysOf(shelf).map((key) => [key, shelf])));
  return (copy: Field) =>
    keysOf(copy)
      .map((key) => byKey.get(key))
      .find(Boolean) ?? (shelves.length === 1 ? shelves[0] : undefined);
}

const VOLUME = /(?<=^| )(?:(?:v|t|no|nr|pt|bd|jg)\.|vol\.?|tome|band|heft|reel|disc) ?\d.*/i;

/** A label that all copies share is a number in a series, and no reason for separate queues. */
function takeVolumesFromShelfMarks(copies: ExportedCopy[]) {
  const volumes = copies.map(
    ({ volume, shelfMark }) =>
      volume || (VOLUME.exec(shelfMark)?.[0].replace(/ c(?:op)?\. ?\d+$/i, "") ?? ""),
  );
  if (new Set(volumes.map((volume) => volume.toLowerCase().replaceAll(" ", ""))).size < 2) return;
  copies.forEach((copy, i) => (copy.volume = volumes[i] ?? ""));
}

export function copiesOf(record: MarcRecord, layout: HoldingsLayout, problems: Problem[]) {
  const { shelvedBy } = layout;
  const shelfOf = shelvedBy && shelfFinder(record, shelvedBy);
  const copies: ExportedCopy[] = [];
  for (const field of fieldsOf(record, layout.field)) {
    const barcode = firstValue(field, layout.barcode);
    if (!barcode) {
      const message = `A ${layout.field} field has no barcode in $${layout.barcode}`;
      problems.push({ code: "no_barcode", message });
    }
    if (!barcode || !usableBarcode(barcode, problems)) continue;
    const shelf = shelfOf?.(field);
    const onLoan = shows(field, layout.onLoan);
    copies.push({
      barcode,
      volume: label(field, layout.volume),
      shelfMark: label(field, layout.shelfMark) || label(shelf, shelvedBy?.shelfMark ?? ""),
      location:
        label(field, layout.location, ", ") || label(shelf, shelvedBy?.location ?? "", ", "),
      status: shows(field, layout.missing) ? "missing" : onLoan ? "on_loan" : "available",
      loanable: !shows(field, layout.notForLoan),
    });
  }
  if (layout.volumeInShelfMark) takeVolumesFromShelfMarks(copies);
  return copies;
}

export const countBarcodes = (record: MarcRecord, layout: HoldingsLayout) =>
  fieldsOf(record, layout.field).filter((field) => firstValue(field, layout.barcode)).length;

export function sourceIdOf(record: MarcRecord, { recordId }: HoldingsLayout): string | null {
  const idField = recordId && fieldOf(record, recordId.field);
  // Sirsi has copies where Koha has its id, and the $c beside a barcode in $i is a copy number.
  const own = idField && !firstValue(idField, "i") && firstValue(idField, recordId.subfield);
  return clip(own || tidy(fieldOf(record, "001")?.text ?? ""), MAX_LABEL_LENGTH) || null;
}
