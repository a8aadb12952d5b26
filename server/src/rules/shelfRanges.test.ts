import { expect, test } from "vitest";
import { rangeFinder, shelfKey } from "./shelfRanges";

test.each([
  [["5.1 ABC", "005.133 KER", "92 CUR", "823 AUS", "823.7 AUS", "823.912 WOO", "823.92 ATK"]],
  [["Q180 .A1", "QA9 .B45", "qa9.b5", "QA76 .Z9", "QA 76.73 .C15", "QA76.9", "QB1"]],
])("%j is in shelf order", (marks) => {
  const keys = marks.map(shelfKey);
  expect([...new Set(keys)].sort()).toEqual(keys);
});

const find = rangeFinder([
  { name: "science", location: "", firstMark: "500", lastMark: "599" },
  { name: "maths", location: "", firstMark: "510", lastMark: "519" },
  { name: "short loan", location: "Short loan", firstMark: "", lastMark: "" },
  { name: "fiction", location: "Fiction", firstMark: "A", lastMark: "F" },
]);

test.each([
  ["Main", "500", "science"],
  ["Main", "599.938 DAR", "science"],
  ["Main", "600", undefined],
  ["Main", "5990", undefined],
  ["Main", "519.5 FIS", "maths"],
  ["SHORT  LOAN", "519.5 FIS", "short loan"],
  ["Short loan", "", "short loan"],
  ["Fiction", "Fitzgerald", "fiction"],
  ["Fiction", "Émile", "fiction"],
  ["Fiction", "Gaskell", undefined],
  ["Fiction", "", undefined],
])("%s %s stands at %s", (location, shelfMark, name) => {
  expect(find({ location, shelfMark })?.name).toBe(name);
});
