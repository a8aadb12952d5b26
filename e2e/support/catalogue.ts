import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import { scratchFolder } from "./scratch";

/** A row of the catalogue CSV, keyed by its columns. */
export type CatalogueRow = { title: string } & Record<string, string | number | boolean>;

const quoted = (value: unknown = "") => `"${String(value).replaceAll('"', '""')}"`;

export async function writeCatalogue(rows: CatalogueRow[]): Promise<string> {
  const columns = [...new Set(rows.flatMap(Object.keys))];
  const lines = rows.map((row) => columns.map((column) => quoted(row[column])).join(","));
  const file = join(await scratchFolder(), "catalogue.csv");
  await writeFile(file, [columns.join(","), ...lines].join("\n"));
  return file;
}
