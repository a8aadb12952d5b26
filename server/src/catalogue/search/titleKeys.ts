import { wordGroups } from "@library-patron/contract";

const ARTICLES = new Set(
  "the a an der die das ein eine le la les l un une el los las il lo gli het de al".split(" "),
);
const SUBTITLE_MARK = /[:;：]| [=–—-] |--|—/;

/** "Dune (Dune Chronicles, #1)" without its note; a title that is all in brackets stays. */
export function withoutSeriesNote(title: string): string {
  return /[)\]]$/.test(title) ? title.replace(/(?<=\S) ?[([].*$/, "") : title;
}

/** One spelling for a title however it is spaced and punctuated, and whether it has "&" or "and". */
export function keyOf(groups: string[][]): string {
  let key = "";
  for (const parts of groups) for (const part of parts) if (part !== "and") key += part;
  return key || groups.flat().join("");
}

export function keyWithoutArticle(groups: string[][]): string | undefined {
  const first = groups[0] ?? [];
  const article = first[0] ?? "";
  // "L'été" and "al-Kitāb" begin with an article; "A.I." and "De-escalation" do not.
  const isArticle = ARTICLES.has(article) && (first.length === 1 || ["l", "al"].includes(article));
  return (isArticle && keyOf([first.slice(1), ...groups.slice(1)])) || undefined;
}

/** The ways in which someone who knows the title may type it, given its words. */
export function exactKeys(title: string, groups: string[][]): string[] {
  const plain = withoutSeriesNote(title);
  const main = plain.slice(0, SUBTITLE_MARK.exec(plain)?.index);
  const forms = [groups];
  if (plain !== title) forms.push(wordGroups(plain));
  if (main !== plain) forms.push(wordGroups(main));
  const keys: string[] = [];
  for (const form of forms) keys.push(keyOf(form), keyWithoutArticle(form) ?? "");
  return keys.filter(Boolean);
}
