import fc from "fast-check";
import { expect, it } from "vitest";
import { searchWords, wordGroups } from "./searchWords";

it.each([
  ["Émile ZOLA", "emile zola"],
  ["Søren Łukasz Straße Æsop İstanbul", "soren lukasz strasse aesop istanbul"],
  ["O’Brien's zhiznʹ", "obriens zhizn"],
  ["Jean-Paul", "jean paul"],
  ["ubiĭt͡sa", "ubiitsa"],
  ["ΟΔΌΣ Ёлка", "οδοσ елка"],
  ["كِتَاب", "كتاب"],
  ["हिन्दी", "हिन्दी"],
  ["ｶﾞｲﾄﾞ2", "ガ イ ド 2"],
  ["한국 史", "한 국 史"],
  ['"*(^', ""],
])("folds %s", (text, words) => expect(searchWords(text).join(" ")).toBe(words));

it("keeps the parts of a compound together", () => {
  expect(wordGroups("L'été e-mail C++")).toEqual([
    ["l", "ete"],
    ["e", "mail"],
    ["c", "plusplus"],
  ]);
});

it("lets nothing through that a query language could take for syntax", () => {
  const onlyLetters = (text: string) =>
    wordGroups(text)
      .flat()
      .every((word) => /^[\p{L}\p{N}\p{M}]+$/u.test(word));
  fc.assert(fc.property(fc.string({ unit: "binary" }), onlyLetters), { seed: 1 });
});
