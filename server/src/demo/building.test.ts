import { fileURLToPath } from "node:url";
import { areaCalls, HOUR } from "@library-patron/contract";
import { expect, test } from "vitest";
import { importCatalogue } from "../catalogue/importCatalogue";
import { copyLocator } from "../controllers/floors/locateCopies";
import { readScope } from "../controllers/library";
import { testLibrary } from "../testing/testLibrary";
import { demoReadingsJob, seedBuilding } from "./building";

test("every copy of the demo's catalogue has a shelf", async () => {
  const { library, db } = await testLibrary();
  await seedBuilding(library);
  await importCatalogue(library, fileURLToPath(new URL("catalogue.csv", import.meta.url)), {});
  const locate = await copyLocator(await readScope(library));
  const copies = await db.selectFrom("copies").select(["location", "shelfMark"]).execute();
  expect(copies.length).toBeGreaterThan(100);
  expect(copies.filter((copy) => locate(copy).pinId === null)).toEqual([]);
});

test("the demo's readings catch up after a pause", async () => {
  const { library, staff, advance } = await testLibrary();
  await seedBuilding(library);
  advance(5 * HOUR);
  await demoReadingsJob.run(library);
  const { results } = await staff.call(areaCalls.list);
  expect(results.map((area) => area.stale)).toEqual([false, false, false, false, false]);
  const { history } = await staff.call(areaCalls.read, { params: results[0]! });
  expect(history.length).toBeGreaterThanOrEqual(24 * 6);
});
