import { searchWords } from "@library-patron/contract";
import { fingerprint } from "../fingerprint";
import type { Description } from "../records";
import { pairsOf } from "../search/tokens";

const bare = (text = "") => text.toLowerCase().replace(/[\s.,:;/'’"()[\]-]+/g, "");

/** Equal for two records of the same edition, whatever their ids, subjects and copies. */
export const descriptionKeyOf = ({ title, authors, year, format, isbns }: Description) =>
  fingerprint([bare(title), bare(authors[0]), year, format, isbns[0]].join("\n"));

/** Equal for two records, or rows, of one file that are the same title. */
export function identityOf(description: Description, descriptionKey: number, isRow: boolean) {
  const { sourceId, title, onlineUrl } = description;
  // Two records without ids may be catalogued alike and still be two things.
  if (!isRow) return sourceId && `${sourceId}\n${descriptionKey}`;
  return sourceId ? `${sourceId}\n${bare(title)}` : `${descriptionKey}\n${onlineUrl}`;
}

const LEAST_LIKENESS = 0.6;

/** Whether one title could be a correction of the other. "Part 2" never corrects "Part 1". */
export function titlesAlike(one: string, other: string): boolean {
  const [a = "", b = ""] = [one, other].map((title) => searchWords(title).join(" "));
  if (`${a} `.startsWith(`${b} `) || `${b} `.startsWith(`${a} `)) return true;
  if (a.replace(/\D/g, "") !== b.replace(/\D/g, "")) return false;
  const [pairsOfA, pairsOfB] = [new Set(pairsOf([...a])), new Set(pairsOf([...b]))];
  const shared = [...pairsOfA].filter((pair) => pairsOfB.has(pair)).length;
  return (2 * shared) / (pairsOfA.size + pairsOfB.size) >= LEAST_LIKENESS;
}
