import { isUnspaced, type ItemFormat, wordGroups } from "@library-patron/contract";
import { fingerprint } from "../fingerprint";
import type { Description } from "../records";
import { exactKeys, withoutSeriesNote } from "./titleKeys";

/** A token's first letter says where its word stands, so one plain index serves every tier. */
export const IN_TITLE = "t";
export const ANYWHERE = "a";
export type Place = typeof IN_TITLE | typeof ANYWHERE;

const MAX_WORD_LENGTH = 60;
/** Keeps a record within what PostgreSQL's tsvector holds. Title words come first. */
const MAX_TOKENS = 4000;

export const wordToken = (place: Place, word: string) =>
  place + (word.length > MAX_WORD_LENGTH ? [...word].slice(0, MAX_WORD_LENGTH).join("") : word);
export const exactToken = (key: string) => `x${fingerprint(key)}`;
export const isbnToken = (isbn13: string) => `i${isbn13}`;
export const formatToken = (format: ItemFormat) => `f${format}`;

/** Text without spaces is found by its pairs of neighbouring signs. */
export const pairsOf = (signs: string[]) => signs.slice(1).map((sign, i) => signs[i] + sign);

function addWords(words: Set<string>, groups: string[][]) {
  // Pairs reach across spaces, which Korean has in some places and patrons type in others.
  let signBefore: string[] = [];
  for (const parts of groups) {
    if (isUnspaced(parts[0] ?? "")) {
      const signs = [...parts.join("")];
      for (const word of [...signs, ...pairsOf([...signBefore, ...signs])]) words.add(word);
      signBefore = signs.slice(-1);
    } else {
      for (const part of parts) words.add(part);
      if (parts.length > 1) words.add(parts.join(""));
      signBefore = [];
    }
  }
}

/** Müller is also typed Mueller, and "&" as a word. */
function addOtherSpellings(words: Set<string>, text: string) {
  if (text.includes("&")) words.add("and");
  if (/[äöü]/i.test(text)) addWords(words, wordGroups(text.replace(/[äöü]/gi, "$&e")));
}

export interface IndexEntry {
  /** Separated by spaces. */
  tokens: string;
  titleWordCount: number;
}

export function indexEntryOf(description: Description): IndexEntry {
  const { title, originalTitle, authors, subjects, otherText, year } = description;
  const tokens = new Set([formatToken(description.format), ...description.isbns.map(isbnToken)]);
  const words = new Set<string>();
  const titleGroups = wordGroups(title);
  for (const form of originalTitle ? [title, originalTitle] : [title]) {
    const groups = form === title ? titleGroups : wordGroups(form);
    for (const key of exactKeys(form, groups)) tokens.add(exactToken(key));
    addWords(words, groups);
    addOtherSpellings(words, form);
  }
  const listed = [...tokens];
  for (const word of words) listed.push(wordToken(IN_TITLE, word));

  const elsewhere = [...authors, ...subjects, ...otherText].join(" ").replaceAll(" – ", " ");
  addWords(words, wordGroups(elsewhere));
  addOtherSpellings(words, elsewhere);
  if (year) words.add(String(Math.abs(year)));
  for (const word of words) listed.push(wordToken(ANYWHERE, word));

  const plain = withoutSeriesNote(title);
  return {
    tokens: listed.slice(0, MAX_TOKENS).join(" "),
    titleWordCount: (plain === title ? titleGroups : wordGroups(plain)).reduce(
      (count, parts) => count + parts.length,
      0,
    ),
  };
}
