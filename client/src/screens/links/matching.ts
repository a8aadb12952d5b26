import { searchWords, type EResource } from "@library-patron/contract";

const wordsOf = new WeakMap<EResource, string>();

function searchText(resource: EResource): string {
  const { name, description, subjects } = resource;
  const text =
    wordsOf.get(resource) ?? searchWords([name, description, ...subjects].join(" ")).join(" ");
  wordsOf.set(resource, text);
  return text;
}

/** The e-resources that contain every typed word, whatever its case and accents. */
export function matching(resources: EResource[], typed: string): EResource[] {
  const words = searchWords(typed);
  return resources.filter((resource) => words.every((word) => searchText(resource).includes(word)));
}
