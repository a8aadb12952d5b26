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

export function keyWithoutArticle([first = [], ...rest]: string[][]): string | undefined {
  const [article = "", ...joined] = first;
  // "L'été" and "al-Kitāb" begin with an article; "A.I." and "De-escalation" do not.
  const isArticle = ARTICLES.has(article) && (!joined.length || ["l", "al"].includes(article));
  return (isArticle && keyOf([joined, ...rest])) || undefined;
}

/** The ways in which someone who knows the title may type it, given its words. */
export function exactKeys(title: string, groups: string[][]): string[] {
  const plain = withoutSeriesNote(title);
  const main = plain.slice(0, SUBTITLE_MARK.exec(plain)?.index);
  const forms = [groups];
  if (plain !== title) forms.push(wordGroups(plain));
  if (main !== plain) forms.push(wordGroups(main));
  return forms.flatMap((form) => [keyOf(form), keyWithoutArticle(form) ?? ""]).filter(Boolean);
}
