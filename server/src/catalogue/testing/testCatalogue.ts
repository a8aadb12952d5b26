import { searchCalls, type SearchQuery } from "@library-patron/contract";
import { testLibrary } from "../../testing/testLibrary";
import { importCatalogue, type ImportOptions } from "../importCatalogue";
import { fileWith } from "./files";

/** A test library, with shorthands for importing into it and searching it. */
export async function testCatalogue() {
  const kit = await testLibrary();
  const importFile = (path: string, options?: ImportOptions) =>
    importCatalogue(kit.library, path, options);
  const search = (q: string, filters: Partial<SearchQuery> = {}) =>
    kit.staff.call(searchCalls.search, { query: { q, ...filters } });
  return {
    ...kit,
    importFile,
    importCsv: (lines: string[], options?: ImportOptions) =>
      importFile(fileWith(lines.join("\n"), "\n"), options),
    search,
    titles: async (q: string, filters?: Partial<SearchQuery>) =>
      (await search(q, filters)).results.map(({ title }) => title),
    copy: (barcode: string) =>
      kit.db
        .selectFrom("copies")
        .selectAll()
        .where("barcode", "=", barcode)
        .executeTakeFirstOrThrow(),
    /** Everything that an import writes. */
    contents: async () => ({
      items: await kit.db.selectFrom("items").selectAll().orderBy("id").execute(),
      copies: await kit.db.selectFrom("copies").selectAll().orderBy("barcode").execute(),
    }),
  };
}
