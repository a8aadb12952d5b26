import { truncateSync } from "node:fs";
import fc from "fast-check";
import { describe, expect, it, onTestFinished, vi } from "vitest";
import { THREADED_FROM_BYTES } from "./importCatalogue";
import { MAX_FILE_BYTES } from "./limits";
import { RECORDS_PER_TURN } from "./reading/readBatches";
import { reportText } from "./reportText";
import { fileWith } from "./testing/files";
import { iso2709Of } from "./testing/marcWriter";
import { testCatalogue } from "./testing/testCatalogue";

const HEADER = "record_id,title,barcode";
const NOTHING = { added: 0, changed: 0, removed: 0 };

it("joins a title's rows wherever they stand, and gives a repeated barcode to the first", async () => {
  const { importCsv, search } = await testCatalogue();
  const report = await importCsv([HEADER, "1,Emma,A", ",Dune,B", "1,Emma,C", ",Dune,A", ",Dune,D"]);
  expect(report).toMatchObject({
    items: 2,
    copies: 4,
    problems: [{ code: "repeated_barcode", record: 5, barcode: "A" }],
  });
  expect(reportText(report, false)).toContain('#5 "Dune": Barcode "A" is already in row 2');
  expect((await search("emma")).results).toMatchObject([{ copyCount: 2 }]);
});

it("changes nothing the second time, whatever ids, titles and barcodes repeat", async () => {
  const { importCsv, contents } = await testCatalogue();
  const row = fc
    .tuple(
      fc.constantFrom("", "1", "2"),
      fc.constantFrom("Emma", "Emmas", "Dune"),
      fc.constantFrom("", "A", "B", "C"),
    )
    .map(String);
  // One catalogue for all runs, so that each file meets whatever the earlier ones left.
  const settles = fc.asyncProperty(fc.array(row, { minLength: 1, maxLength: 6 }), async (rows) => {
    const foreseen = await importCsv([HEADER, ...rows], { dryRun: true });
    const first = await importCsv([HEADER, ...rows]);
    expect(foreseen).toEqual(first);
    const before = await contents();
    const second = await importCsv([HEADER, ...rows]);
    expect(second).toMatchObject({
      items: first.items,
      itemChanges: NOTHING,
      copyChanges: NOTHING,
    });
    expect(await contents()).toEqual(before);
  });
  await fc.assert(settles, { seed: 6, numRuns: 150, endOnFailure: true });
});

describe("recognising a record again", () => {
  async function sameItem(
    before: string[],
    after: string[],
    [oldTitle, newTitle]: [string, string],
  ) {
    const { importCsv, search } = await testCatalogue();
    const idOf = async (title: string) => (await search(title)).results[0]!.id;
    await importCsv([HEADER, ...before]);
    const id = await idOf(oldTitle);
    await importCsv([HEADER, ...after]);
    return id === (await idOf(newTitle));
  }

  it.each([
    ["its id", ["1,The Hobit,"], ["1,The Hobbit,"]],
    ["its id and a barcode", ["1,The Hobit,A"], ["1,The Hobbit,A", "1,The Hobbit,B"]],
    ["a barcode", [",The Hobit,A"], [",The Hobbit,A"]],
    ["a barcode in a later row", [",The Hobit,A"], [",The Hobbit,B", ",The Hobbit,A"]],
    ["a barcode, after renumbering", ["1,The Hobit,A"], ["9,The Hobbit,A"]],
    [
      "a barcode, when a newcomer has its id too",
      ["1,The Hobit,A"],
      ["1,The Habit,B", "1,The Hobbit,A"],
    ],
  ])("keeps a corrected title by %s", async (_, before, after) => {
    expect(await sameItem(before, after, ["hobit", "hobbit"])).toBe(true);
  });

  it.each([
    ["an id", ["1,Emma,A"], ["1,Dune,B"]],
    ["an id within one file", ["1,Emma,A"], ["1,Dune,B", "1,Emma,A"]],
    ["a barcode that was used again", ["1,Emma,A"], ["2,Dune,A"]],
    ["a copy that was moved", [",Emma,A", ",Emma,B"], [",Dune,A"]],
  ])("never merges two titles that share %s", async (_, before, after) => {
    expect(await sameItem(before, after, ["emma", "dune"])).toBe(false);
  });

  it("keeps apart records that are catalogued alike and have no ids", async () => {
    const { importFile, copy } = await testCatalogue();
    const poems = (...barcodes: string[]) =>
      fileWith(
        ...barcodes.map((barcode) => iso2709Of(["245 00 $a Poems", `952    $p ${barcode}`])),
      );
    await importFile(poems("A", "B"));
    expect(await importFile(poems("C", "B", "A"))).toMatchObject({
      items: 3,
      copyChanges: { added: 1, changed: 0 },
    });
    expect((await copy("C")).itemId).toBe("3");
  });
});

it("finds a changed title by its new words only", async () => {
  const { importCsv, titles } = await testCatalogue();
  await importCsv([HEADER, "1,Wrong words,A"]);
  await importCsv([HEADER, "1,Right words entirely,A"]);
  expect([await titles("wrong"), await titles("words")]).toEqual([[], ["Right words entirely"]]);
});

it("writes nothing in a dry run", async () => {
  const { importCsv, contents } = await testCatalogue();
  expect(await importCsv([HEADER, "1,Emma,A"], { dryRun: true })).toMatchObject({
    items: 1,
    copies: 1,
  });
  expect(await contents()).toEqual({ items: [], copies: [] });
});

it("names the preset that finds a file's copies", async () => {
  const { importFile } = await testCatalogue();
  const { problems } = await importFile(fileWith(iso2709Of(["245 00 $a Emma", "949    $i A"])));
  expect(problems).toMatchObject([{ message: expect.stringContaining("--holdings sirsi-949") }]);
});

it("can be run again after an interruption, and compacts its index", async () => {
  const { importFile, search } = await testCatalogue();
  const rows = Array.from({ length: 4000 }, (_, i) =>
    iso2709Of([`245 00 $a Report ${i}`, `952    $p B${i}`]),
  );
  const file = fileWith(...rows);
  vi.useFakeTimers({ toFake: ["performance"] });
  onTestFinished(() => void vi.useRealTimers());
  const onProgress = ({ bytesRead, size }: { bytesRead: number; size: number }) => {
    // So slow that no transaction stays open from one portion to the next.
    vi.advanceTimersByTime(2000);
    if (bytesRead === size) throw new Error("Interrupted");
  };
  await expect(importFile(file, { onProgress })).rejects.toThrow("Interrupted");
  const report = await importFile(file);
  expect(report).toMatchObject({ items: 4000, copies: 4000, itemChanges: { changed: 0 } });
  expect(report.itemChanges.added).toBeGreaterThanOrEqual(1000);
  expect(report.itemChanges.added).toBeLessThan(2000);
  expect((await search("report 1")).results[0]).toMatchObject({ title: "Report 1" });
  expect((await search("report 3999")).results).toMatchObject([{ copyCount: 1 }]);
});

it("reads a large file in threads, with the same results and refusals", async () => {
  const { importFile, titles } = await testCatalogue();
  const padding = "x".repeat(THREADED_FROM_BYTES);
  const record = (title: string) =>
    iso2709Of([`245 00 $a ${title}`, `500    $a ${padding}`, "952    $p A"]);
  await importFile(fileWith(record("Ema")));
  await importFile(fileWith(record("Emma")));
  expect(await titles("")).toEqual(["Emma"]);
  await expect(importFile(fileWith(padding))).rejects.toThrow("no catalogue");
});

it("keeps a large file's order, and counts its barcodes, across the readers' turns", async () => {
  const { importFile, search } = await testCatalogue();
  const count = 3 * RECORDS_PER_TURN + 1;
  const padding = "x".repeat(THREADED_FROM_BYTES / count + 1);
  const records = Array.from({ length: count }, (_, i) =>
    iso2709Of([`245 00 $a Part ${i + 1}`, `500    $a ${padding}`, `949    $i B${i}`]),
  );
  expect(await importFile(fileWith(...records))).toMatchObject({
    items: count,
    problems: [{ message: expect.stringContaining(`no barcodes in 952 $p, but ${count} in 949`) }],
  });
  for (const n of [1, RECORDS_PER_TURN, RECORDS_PER_TURN + 1, count])
    expect((await search(`part ${n}`)).results[0]).toMatchObject({ id: `${n}` });
});

it("does not import a file double when two imports overlap", async () => {
  const { importFile, titles } = await testCatalogue();
  const file = fileWith("title\nEmma\n");
  await Promise.allSettled([importFile(file), importFile(file)]);
  expect(await titles("")).toEqual(["Emma"]);
});

it("refuses a file past the size limit without reading it", async () => {
  const { importFile } = await testCatalogue();
  const file = fileWith("title\n");
  // Sparse, so it takes no room.
  truncateSync(file, MAX_FILE_BYTES + 1);
  await expect(importFile(file)).rejects.toThrow("larger than the limit");
});

describe("removing what an export no longer lists", () => {
  const FULL = [HEADER, "1,Emma,A", "1,Emma,B", "2,Dune,C"];

  it("happens only when asked for, and a title that returns is the same item", async () => {
    const { importCsv, search, titles } = await testCatalogue();
    await importCsv(FULL);
    const dune = (await search("dune")).results;
    await importCsv(FULL.slice(0, 2));
    expect(await titles("")).toEqual(["Emma", "Dune"]);
    const report = await importCsv(FULL.slice(0, 2), { removeUnlisted: true });
    expect(report).toMatchObject({ itemChanges: { removed: 1 }, copyChanges: { removed: 2 } });
    expect(await titles("")).toEqual(["Emma"]);
    await importCsv(FULL);
    expect((await search("dune")).results).toEqual(dune);
  });

  it.each([
    ["a damaged row", [HEADER, "1,Emma,A", "2,Dune, part 1,C"]],
    ["rounded barcodes", [HEADER, "1,Emma,A", "2,Dune,3.1E+13"]],
    ["no barcodes at all", ["record_id,title", "1,Emma"]],
    ["no rows", [HEADER]],
  ])("does not trust a file with %s", async (_, lines) => {
    const { importCsv, contents } = await testCatalogue();
    await importCsv(FULL);
    const before = await contents();
    expect((await importCsv(lines, { removeUnlisted: true })).problemCounts.not_removed).toBe(1);
    expect(await contents()).toEqual(before);
  });
});
