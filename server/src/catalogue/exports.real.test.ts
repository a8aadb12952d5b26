import { readFileSync } from "node:fs";
import { fileURLToPath } from "node:url";
import { parse } from "csv-parse/sync";
import { expect, it } from "vitest";
import { recordsIn } from "./testing/files";
import { testCatalogue } from "./testing/testCatalogue";

const exportFile = (name: string) =>
  fileURLToPath(new URL(`../../../../shared/catalogues/${name}`, import.meta.url));
const NOTHING = { added: 0, changed: 0, removed: 0 };

// The counts are yaz-marcdump's. Each file has one title that must be found, and come out right.
it.each([
  [
    "koha-952.mrc",
    "koha",
    179,
    126,
    "code lessig",
    { title: "Code: version 2.0", authors: ["Lessig, Lawrence"] },
  ],
  [
    "uva-2000.mrc",
    "sirsi",
    2000,
    2903,
    "princes of ha tien",
    { title: "The princes of Hà-tiên (1682-1867)", isbn: "0960764216", year: 1983 },
  ],
  [
    "evergreen-french-500.mrc",
    "sirsi-949",
    500,
    756,
    "autre monde felice",
    { title: "L'autre monde, mythes et légendes: le purgatoire de Saint Patrice", year: 1906 },
  ],
  [
    "evergreen-ebooks.mrc",
    "sirsi-949",
    42,
    5,
    "9780387685748",
    { format: "ebook", onlineUrl: expect.stringContaining("isbn/9780387685748") },
  ],
  [
    "traject-multiscript.mrc",
    "koha",
    30,
    0,
    "驟變",
    { title: "Ci an zhou bian", originalTitle: "次按驟變" },
  ],
  [
    "traject-multiscript.xml",
    "koha",
    30,
    0,
    "아직도 그럭",
    { authors: ["Kim, Hong-sin"], year: 1990 },
  ],
  [
    "marc4j-cyrillic.mrc",
    "sirsi",
    2,
    2,
    "шпион",
    { title: "Vor, shpion i ubiĭt͡sa", originalTitle: "Вор, шпион и убийца", copyCount: 1 },
  ],
  [
    "princeton-recap-876.xml",
    "marc",
    29,
    35,
    "عوائد ميزاب",
    { title: "ʻAwāʼid Mīzāb sunan lā taqālīd", availableCount: 1 },
  ],
  ["goodbooks-10k.csv", "koha", 10000, 0, "978-0-439-02348-1", { isbn: "0439023483", year: 2008 }],
])("mirrors %s", async (name, holdings, items, copies, query, sample) => {
  const { importFile, search } = await testCatalogue();
  expect(await importFile(exportFile(name), { holdings })).toMatchObject({ items, copies });
  expect((await search(query)).results).toContainEqual(expect.objectContaining(sample));
  const again = await importFile(exportFile(name), { holdings, removeUnlisted: true });
  expect(again).toMatchObject({ items, copies, itemChanges: NOTHING, copyChanges: NOTHING });
});

it.each([
  ["uva-2000.mrc", { book: 1909, journal: 59, media: 31, ebook: 1 }],
  ["evergreen-ebooks.mrc", { ebook: 14, book: 23, journal: 5 }],
  // Record 173 has no type in its leader, and counts as a book.
  ["koha-952.mrc", { book: 85, journal: 93, media: 1 }],
])("tells the formats in %s", async (name, expected) => {
  const counts: Record<string, number> = {};
  for (const { description } of await recordsIn(exportFile(name))) {
    counts[description!.format] = (counts[description!.format] ?? 0) + 1;
  }
  expect(counts).toEqual(expected);
});

it("reads the same titles from MARC 21 and from MARCXML", async () => {
  expect(await recordsIn(exportFile("traject-multiscript.xml"))).toEqual(
    await recordsIn(exportFile("traject-multiscript.mrc")),
  );
});

it("has a typed title among the first three, 99 times in 100", async () => {
  const { importFile, search } = await testCatalogue();
  const file = exportFile("goodbooks-10k.csv");
  await importFile(file);
  const books = parse<{ title: string }>(readFileSync(file), { columns: true });
  let found = 0;
  for (const [i, { title }] of books.entries()) {
    const typed = title
      .replace(/\s*\(.*\)\s*$/, "")
      .toLowerCase()
      .replace(/[^\p{L}\p{N}\s]/gu, "");
    const { results } = await search(typed, { limit: 3 });
    // Items are numbered in the order of the file.
    if (results.some(({ id }) => id === String(i + 1))) found++;
  }
  console.info(`${found} of ${books.length} typed titles are among the first three`);
  expect(found / books.length).toBeGreaterThanOrEqual(0.99);
}, 300_000);
