import { LANGUAGES, REFUSALS } from "@library-patron/contract";
import { textsIn } from "./i18n";
import { TOPICS } from "./topics";

const flatten = (texts: object, prefix = ""): [string, string][] =>
  Object.entries(texts).flatMap(([key, value]) =>
    typeof value === "string" ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );

const placeholdersOf = (text: string) => [...new Set(text.match(/(?<={{)\w+/g))].sort();

const shapeOf = (texts: object) =>
  Object.fromEntries(flatten(texts).map(([key, text]) => [key, placeholdersOf(text)]));

const DETAILS = ["limit", "titles", "dueAt", "retryAfterSeconds"];

it("gives each refusal code to one topic", () => {
  const codes = Object.values(TOPICS).flatMap(({ en }) =>
    "refusals" in en ? Object.keys(en.refusals) : [],
  );
  expect(codes.filter((code, index) => codes.indexOf(code) !== index)).toEqual([]);
});

it("has the same keys and placeholders in German as in English", () => {
  expect(shapeOf(textsIn("de"))).toEqual(shapeOf(textsIn("en")));
});

describe.each(LANGUAGES)("in %s", (language) => {
  const texts = textsIn(language);
  const keys = flatten(texts).map(([key]) => key);

  it("no text is blank", () => {
    expect(flatten(texts).filter(([, text]) => text.trim() === "")).toEqual([]);
  });

  it("every refusal code of the contract has a text", () => {
    expect(Object.keys(REFUSALS).filter((code) => !(code in texts.refusals))).toEqual([]);
  });

  it("every singular has its plural", () => {
    const stems = (suffix: string) =>
      keys.filter((key) => key.endsWith(suffix)).map((key) => key.slice(0, -suffix.length));
    expect(stems("_other")).toEqual(expect.arrayContaining(stems("_one")));
  });

  it("only a detailed refusal has placeholders, and only for a refusal's details", () => {
    const unfillable = flatten(texts.refusals).filter(([code, text]) =>
      placeholdersOf(text).some((name) => !code.endsWith("_detailed") || !DETAILS.includes(name)),
    );
    expect(unfillable).toEqual([]);
  });
});
