import { searchCalls, type SearchQuery } from "@library-patron/contract";
import { expect, it } from "vitest";
import { testCatalogue } from "../testing/testCatalogue";

async function catalogueOf(...rows: string[]) {
  const kit = await testCatalogue();
  await kit.importCsv(["title|authors|year|format|isbn|barcode|status", ...rows]);
  return kit;
}

it("filters and pages rightly when long runs of matches do not pass", async () => {
  const rows = Array.from({ length: 2400 }, (_, i) => ({
    title: `Report ${"on ".repeat(i % 3)}${i}`,
    year: 1900 + (i % 100),
    status: i % 400 === 7 ? "available" : "missing",
  }));
  const { search } = await catalogueOf(
    ...rows.map(({ title, year, status }, i) => `${title}||${year}|book||B${i}|${status}`),
  );
  for (const q of ["", "report"]) {
    for (const filters of [
      { yearFrom: 1900, yearTo: 1900 },
      { yearFrom: 1999 },
      { yearFrom: 1500, yearTo: 1899 },
      { yearFrom: 1950, yearTo: 1940 },
      { available: "true" },
      { available: "true", yearTo: 1907 },
    ] satisfies Partial<SearchQuery>[]) {
      const { yearFrom = 0, yearTo = 9999, available } = { available: "", ...filters };
      const expected = rows.filter(
        ({ year, status }) =>
          year >= yearFrom && year <= yearTo && (!available || status === "available"),
      );
      const first = await search(q, filters);
      const second = first.next ? await search(q, { ...filters, cursor: first.next }) : undefined;
      const found = [...first.results, ...(second?.results ?? [])].map(({ title }) => title);
      expect(first.total).toBe(expected.length);
      expect(found.sort()).toEqual(expected.map(({ title }) => title).sort());
    }
  }
});

it("finds titles however their words are typed", async () => {
  const typings = {
    "L'été à Łódź|Søren Müller": ["ete lodz", "lete", "l’été", "soren ete", "mueller", "MULLER lo"],
    "The Sorcerer's Spider-Man|J.K. Rowling": [
      "sorcerers",
      "sorcerer s",
      "spiderman",
      "spider man",
      "jk rowling",
      "j. k. rowl",
    ],
    "Email & Jean Paul": ["e-mail", "jean-paul", "email and jean"],
    中国古代文学史: ["古代文学", "史", "文学 中国"],
    "아직도 그럭 저럭": ["아직도그럭", "저럭"],
    "Straße|||book|0-306-40615-2": ["strasse", "9780306406157", "0306406152", "978-0-306-40615-7"],
  };
  const { titles } = await catalogueOf(...Object.keys(typings));
  for (const [row, queries] of Object.entries(typings)) {
    for (const query of queries) expect(await titles(query), query).toEqual([row.split("|")[0]]);
  }
  expect(await titles("sorc rowling")).toEqual([]);
  expect(await titles("文中")).toEqual([]);
});

it("puts an exact title first, then title words, then other fields", async () => {
  const { titles } = await catalogueOf(
    "Essays|It Press",
    "Italy||2020",
    "Do it||2020",
    "It: a novel of the deep||1986",
    "It (Derry, #1)||1980",
  );
  expect(await titles("it")).toEqual([
    "It (Derry, #1)",
    "It: a novel of the deep",
    "Do it",
    "Italy",
    "Essays",
  ]);
});

it("knows an exact title with or without its article", async () => {
  const { titles } = await catalogueOf(
    "Road||2000",
    "The Road||2000",
    "Road maps||2020",
    "Or not to be||2020",
    "To be or not to be",
  );
  expect(await titles("road")).toEqual(["Road", "The Road", "Road maps"]);
  expect(await titles("the road")).toEqual(["The Road", "Road"]);
  expect((await titles("to be or not to be"))[0]).toBe("To be or not to be");
});

it("completes a prefix of any length, to few words or to many", async () => {
  const { search } = await catalogueOf(
    "Histo",
    "Historia",
    ...Array.from({ length: 40 }, (_, i) => `History${i}`),
  );
  const totals = {
    h: 42,
    hist: 42,
    histo: 42,
    histori: 1,
    history3: 11,
    history39: 1,
    history40: 0,
  };
  for (const [query, total] of Object.entries(totals))
    expect((await search(query)).total, query).toBe(total);
});

it("tells C, C++ and C# apart", async () => {
  const { titles } = await catalogueOf("Learn C++ now", "Learn C# now", "Learn C now");
  expect(await titles("c++")).toEqual(["Learn C++ now"]);
  expect((await titles("c"))[0]).toBe("Learn C now");
});

it("takes query syntax as text", async () => {
  const { titles } = await catalogueOf("War and peace", "Near or not");
  for (const query of ['"war', "war AND", "(war*", "-war", "war:* & !peace", "'war\\", "^war %"]) {
    expect(await titles(query), query).toEqual(["War and peace"]);
  }
  expect(await titles("NEAR OR NOT")).toEqual(["Near or not"]);
  expect(await titles("*")).toEqual([]);
  expect(await titles("x-y ".repeat(250))).toEqual([]);
});

it("filters by format, years and availability", async () => {
  const { titles, patron } = await catalogueOf(
    "Art 1||1999|book||A",
    "Art 2||2000|book||B|missing",
    "Art 3||2001|ebook",
    "Art 4",
  );
  expect(await titles("art", { format: "ebook" })).toEqual(["Art 3"]);
  expect(await titles("art", { yearFrom: 2000 })).toEqual(["Art 3", "Art 2"]);
  expect(await titles("", { yearFrom: 1999, yearTo: 2000 })).toEqual(["Art 2", "Art 1"]);
  expect(await titles("art", { available: "true" })).toEqual(["Art 1"]);
  await (await patron()).borrow("A");
  expect(await titles("art", { available: "true" })).toEqual([]);
});

it("pages through every match once, past the end of counting and while titles are added", async () => {
  const rows = Array.from(
    { length: 1100 },
    (_, i) => [`Art ${i}`, `Artist ${i}`, `Notes ${i}|Art`][i % 3]!,
  );
  const { search, importCsv, staff } = await catalogueOf("Art", ...rows);
  let page = await search("art", { limit: 200 });
  const ids = page.results.map(({ id }) => id);
  await importCsv(["title,year", "Art,2030"]);
  while (page.next) {
    page = await search("art", { limit: 200, cursor: page.next });
    expect(page).toMatchObject({ total: 1000, totalCapped: true });
    ids.push(...page.results.map(({ id }) => id));
  }
  expect([ids.length, new Set(ids).size]).toEqual([1101, 1101]);
  expect(await search("notes")).toMatchObject({ total: 366, totalCapped: false });
  expect(await staff.refusal(searchCalls.search, { query: { cursor: "x" } })).toBe("invalid_input");
});
