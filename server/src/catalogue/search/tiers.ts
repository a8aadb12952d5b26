import { isUnspaced, ITEM_FORMATS, toIsbn13, wordGroups } from "@library-patron/contract";
import type { Match } from "../../models/catalogue/match";
import { keyOf, keyWithoutArticle } from "./titleKeys";
import {
  ANYWHERE,
  exactToken,
  formatToken,
  IN_TITLE,
  isbnToken,
  pairsOf,
  type Place,
  wordToken,
} from "./tokens";

/** More words than these narrow nothing down; an exact title is still matched in full. */
const MAX_WORDS = 24;
const MAX_PARTS = 12;

function groupMatch(parts: string[], place: Place, prefix: boolean): Match {
  const joined = parts.join("");
  const word = (text: string, isEnd = false) => ({
    token: wordToken(place, text),
    prefix: prefix && isEnd,
  });
  if (isUnspaced(joined)) {
    const pairs = pairsOf([...joined]).slice(0, MAX_PARTS);
    return pairs.length ? { all: pairs.map((pair) => word(pair)) } : word(joined);
  }
  if (parts.length === 1) return word(joined, true);
  const apart = parts.slice(0, MAX_PARTS).map((part, i) => word(part, i === parts.length - 1));
  return { any: [word(joined, true), { all: apart }] };
}

interface Matches {
  /** Best first. A title counts in the first tier that it is in. */
  tiers: Match[];
  /** The same titles in the parts that are quickest to count. */
  everyMatch: Match[];
}

const plainly = (...tiers: Match[]): Matches => ({ tiers, everyMatch: tiers });

export function matchesOf(query: string): Matches {
  if (!query)
    return plainly({ any: ITEM_FORMATS.map((format) => ({ token: formatToken(format) })) });
  const isbn = toIsbn13(query);
  if (isbn) return plainly({ token: isbnToken(isbn) });
  const groups = wordGroups(query);
  if (!groups.length) return plainly();

  const keys = [keyOf(groups), keyWithoutArticle(groups)].filter((key) => key !== undefined);
  const allWords = (place: Place, prefix: boolean): Match => ({
    all: groups
      .slice(0, MAX_WORDS)
      .map((parts, i) => groupMatch(parts, place, prefix && i === groups.length - 1)),
  });
  // Whole words come before prefixes: "art" means art rather than artillery, and a common word
  // then fills the page without the cost of gathering every word that begins with it.
  const exact = keys.map((key) => ({ token: exactToken(key) }));
  const anywhere = [allWords(ANYWHERE, false), allWords(ANYWHERE, true)];
  return {
    tiers: [...exact, allWords(IN_TITLE, false), allWords(IN_TITLE, true), ...anywhere],
    everyMatch: [...anywhere, ...exact],
  };
}
