import { spawnSync } from "node:child_process";
import { existsSync } from "node:fs";
import { fileURLToPath } from "node:url";
import { expect, it } from "vitest";
import { fileWith } from "../../catalogue/testing/files";

const MAIN = fileURLToPath(new URL("../main.ts", import.meta.url));
const runImport = (file: string, ...options: string[]) =>
  spawnSync(
    process.execPath,
    ["--import", "tsx", MAIN, "import", file, "--data", `${file}-data`, ...options],
    { encoding: "utf8" },
  );

it("exits with 0 and a report when a file can be read, problems or not", () => {
  const file = fileWith("title,barcode\nEmma,A\n,B\n");
  const { status, stdout } = runImport(file, "--json", "--dry-run");
  expect(status).toBe(0);
  expect(JSON.parse(stdout)).toMatchObject({ items: 1, copies: 1, problems: [{ record: 3 }] });
  expect(existsSync(`${file}-data`)).toBe(false);
});

it("exits with 1 and the cause when it cannot", () => {
  expect(runImport(fileWith("Dear librarian"))).toMatchObject({
    status: 1,
    stderr: expect.stringContaining("no catalogue"),
  });
});
