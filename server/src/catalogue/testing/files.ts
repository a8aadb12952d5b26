import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { onTestFinished } from "vitest";
import { openCatalogueFile, type ReadOptions } from "../openCatalogueFile";
import type { ExportedRecord } from "../records";

/** A file that lasts as long as the test. Its name says nothing of its format. */
export function fileWith(...parts: (string | Uint8Array)[]): string {
  const folder = mkdtempSync(join(tmpdir(), "catalogue-"));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const path = join(folder, "export");
  writeFileSync(path, Buffer.concat(parts.map((part) => Buffer.from(part))));
  return path;
}

export async function recordsIn(path: string, options: ReadOptions = {}) {
  const file = await openCatalogueFile(path, options);
  await file.check?.();
  const records: ExportedRecord[] = [];
  for await (const entry of file.entries(() => undefined)) records.push(entry.read());
  return records;
}

export const titlesIn = async (path: string, options?: ReadOptions) =>
  (await recordsIn(path, options)).map(
    ({ description, problems }) => description?.title ?? problems[0]?.code,
  );
