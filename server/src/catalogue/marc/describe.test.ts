import { expect, it } from "vitest";
import { fileWith, recordsIn } from "../testing/files";
import { iso2709Of } from "../testing/marcWriter";

async function described(lines: string[], type?: string) {
  const fields = lines.some((line) => line.startsWith("245")) ? lines : ["245 00 $a T", ...lines];
  return (await recordsIn(fileWith(iso2709Of(fields, { type }))))[0]!.description!;
}

it.each([
  ["$a Murder $h [videorecording] / $c by A. Hitchcock.", "Murder"],
  ["$a Soil $h [electronic resource] : $b a guide.", "Soil: a guide"],
  ["$a Code $b and other laws", "Code: and other laws"],
  ["$a Why? : $b an essay ...", "Why?: an essay ..."],
  ["$a Physics. $n Part B, $p Optics.", "Physics. Part B. Optics"],
  ["$a Dogs = $b Hunde /", "Dogs = Hunde"],
  ["$a Made in the U.S.A.", "Made in the U.S.A."],
  ["$a \u0098Die \u009cRa\u0308uber", "Die Räuber"],
])("cleans the title %s", async (field, title) => {
  expect((await described([`245 10 ${field}`])).title).toBe(title);
});

it("gives names without dates, roles and closing marks, but with their initials", async () => {
  const { authors } = await described([
    "700 1  $a Fedorov, A. V. $e editor.",
    "100 1  $a Hébert, Marcel, $d 1851-1916.",
    "710 2  $a Royal Society. $b Library.",
  ]);
  expect(authors).toEqual(["Hébert, Marcel", "Fedorov, A. V.", "Royal Society. Library"]);
});

it("keeps the title in its own script", async () => {
  expect(
    await described(["245 10 $6 880-01 $a Vor /", "880 10 $6 245-01/(N $a Вор /"]),
  ).toMatchObject({ title: "Vor", originalTitle: "Вор" });
});

it("keeps every valid ISBN, without qualifiers", async () => {
  const fields = [
    "020    $a 1234567890",
    "020    $a 0-306-40615-2 (pbk.) :",
    "020    $z 080442957X",
  ];
  expect(await described(fields)).toMatchObject({
    isbn: "0306406152",
    isbns: ["9780306406157", "9780804429573"],
  });
});

it.each([
  [["008 000101s1984", "260    $c 1985."], 1984],
  [["008 000101s19uu", "264  1 $c [c1999]"], 1999],
  [["008 000101s9999", "260    $c [198-?]"], null],
])("finds the year in %j", async (fields, year) =>
  expect((await described(fields)).year).toBe(year),
);

it.each([
  ["am", [], "book"],
  ["am", ["007 cr un"], "ebook"],
  ["mm", ["007 cr un"], "ebook"],
  ["mm", ["007 co un"], "media"],
  ["as", ["007 cr un"], "journal"],
  ["jm", [], "media"],
])("takes leader %s with %j for %s", async (type, fields, format) => {
  expect((await described(fields, type)).format).toBe(format);
});

it("links only to the work itself, and only over http", async () => {
  const { onlineUrl } = await described([
    "856 41 $3 Table of contents $u https://example.org/toc",
    "856 42 $u https://example.org/related",
    "856 40 $u javascript:alert(1)",
    "856 40 $u https://example.org/book",
  ]);
  expect(onlineUrl).toBe("https://example.org/book");
});
