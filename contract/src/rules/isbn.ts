function weightedSum(digits: string, weightAt: (index: number) => number): number {
  let sum = 0;
  for (let i = 0; i < digits.length; i++)
    sum += (digits[i] === "X" ? 10 : Number(digits[i])) * weightAt(i);
  return sum;
}

const ean13CheckDigit = (first12: string) =>
  (10 - (weightedSum(first12, (i) => (i % 2 ? 3 : 1)) % 10)) % 10;

const withoutMarks = (typed: string) =>
  typed
    .normalize("NFKC")
    .toUpperCase()
    .replace(/^\s*ISBN(?:[- ]?1[03](?=[:\s]))?:?/, "")
    .replace(/[\s\p{Pd}\p{Cf}]/gu, "");

/** An ISBN as people type it, without its label, spaces and dashes; undefined if not valid. */
export function cleanIsbn(typed: string): string | undefined {
  const isbn = /^\d+$/.test(typed) ? typed : withoutMarks(typed);
  if (/^\d{9}[\dX]$/.test(isbn) && weightedSum(isbn, (i) => 10 - i) % 11 === 0) return isbn;
  if (/^97[89]\d{10}$/.test(isbn) && isbn.endsWith(`${ean13CheckDigit(isbn.slice(0, 12))}`)) {
    return isbn;
  }
}

/** The 13-digit form, under which an ISBN-10 and its ISBN-13 compare equal. */
export function toIsbn13(typed: string): string | undefined {
  const isbn = cleanIsbn(typed);
  if (isbn?.length !== 10) return isbn;
  const first12 = `978${isbn.slice(0, 9)}`;
  return `${first12}${ean13CheckDigit(first12)}`;
}
