import { cleanIsbn, toIsbn13 } from "@library-patron/contract";
import { MAX_LABEL_LENGTH, MAX_LIST_LENGTH, MAX_URL_LENGTH } from "./limits";
import { type Problem, quoted } from "./problems";

const UNTIDY = /[^ -~]| {2}/;
/** Direction marks, byte-order marks, and the controls that fence off an article from sorting. */
const INVISIBLE = /[\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff\u0088\u0089\u0098\u009c]/g;

/** Text on one line, with composed accents and no control characters. */
export function tidy(text: string): string {
  if (!UNTIDY.test(text)) return text.trim();
  return text
    .replace(INVISIBLE, "")
    .replace(/[\s\p{Cc}\p{Cs}]+/gu, " ")
    .normalize("NFC")
    .trim();
}

export const clip = (text: string, maxLength: number) =>
  text.length > maxLength ? `${tidy(text.slice(0, maxLength - 1))}…` : text;

/** Without blanks and repeats. */
export const shortList = (values: string[]) =>
  (values.length > 1 ? [...new Set(values)] : values).filter(Boolean).slice(0, MAX_LIST_LENGTH);

/** A spreadsheet took the value for a number and rounded it: 3.1234E+13. */
export const isRounded = (value: string) => /^\d(?:[.,]\d+e\+?|e\+)\d+$/i.test(value);

const ROUNDED_ADVICE = "was rounded by a spreadsheet; export the column as text";

export function usableBarcode(barcode: string, problems: Problem[]): boolean {
  const fault =
    (isRounded(barcode) && ROUNDED_ADVICE) ||
    (barcode.length > MAX_LABEL_LENGTH && `is longer than ${MAX_LABEL_LENGTH} characters`);
  if (fault) problems.push({ code: "bad_barcode", message: `Barcode ${quoted(barcode)} ${fault}` });
  return !fault;
}

/** The ISBN at the start of a value such as "0-309-03444-2 (pbk.) :". */
export function leadingIsbn(value: string): string | undefined {
  const digits = /^(?:ISBN(?:-1[03])?:? ?)?(\d[\d \p{Pd}]*X?)/iu.exec(value)?.[1] ?? "";
  const [firstWord = ""] = digits.split(" ");
  // A Standard Book Number, used until 1974, is an ISBN without its leading zero.
  return cleanIsbn(digits) ?? cleanIsbn(firstWord) ?? cleanIsbn(`0${firstWord}`);
}

export const badIsbn = (value: string): Problem => ({
  code: "bad_isbn",
  message: `ISBN ${quoted(value)} ${isRounded(value) ? ROUNDED_ADVICE : "is not valid"}`,
});

export const asIsbn13s = (isbns: string[]) => shortList(isbns.map((isbn) => toIsbn13(isbn) ?? ""));

/** Other schemes could run a script or open another app on the patron's phone. */
export function webLink(value: string, problems: Problem[]): string | null {
  const link = value.replaceAll(" ", "%20");
  if (/^https?:\/\//i.test(link) && link.length <= MAX_URL_LENGTH && URL.canParse(link))
    return link;
  problems.push({ code: "bad_url", message: `${quoted(value)} is not an http or https address` });
  return null;
}
