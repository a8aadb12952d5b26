import { existsSync, statSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { expect, onTestFinished, test } from "vitest";
import { backUp, restore } from "../../models/backup";
import { databaseFile } from "../../models/openStore";
import { emptyFolder, outputOf, runCommand, startCommand } from "../../testing/command";
import { scratchDatabase } from "../../testing/databases";

async function emptyPlace() {
  const { databaseUrl, drop } = await scratchDatabase();
  onTestFinished(drop);
  return databaseUrl ? ["--database-url", databaseUrl] : ["--data", join(emptyFolder(), "data")];
}

const reader = (name: string) => ({ email: `${name}@example.org`, password: "a long password" });

test("a backup taken while serving restores the library as it was then", async () => {
  const [first, second] = [await emptyPlace(), await emptyPlace()];
  const file = join(emptyFolder(), "backup");
  const server = await startCommand(["serve", ...first]);
  const early = await server.register(reader("early"));
  await outputOf(["backup", file, ...first]);
  await server.register(reader("late"));
  expect(statSync(file).mode & 0o777).toBe(0o600);

  expect((await runCommand(["restore", file, ...first])).stderr).toContain("there already");
  expect((await runCommand(["backup", file, ...first])).stderr).toContain("left as it is");
  await outputOf(["restore", file, ...second]);

  const restored = await startCommand(["serve", ...second]);
  expect((await restored.signIn(reader("early"))).id).toBe(early.id);
  await expect(restored.signIn(reader("late"))).rejects.toThrow("wrong_credentials");
}, 180_000);

test("a mistyped folder is not backed up as an empty library", async () => {
  const data = join(emptyFolder(), "typo");
  await expect(backUp({ data }, join(emptyFolder(), "backup"))).rejects.toThrow("no library");
  expect(existsSync(data)).toBe(false);
});

test.each(["", "not a database"])("a file holding %j is not restored", async (content) => {
  const [data, file] = [emptyFolder(), join(emptyFolder(), "backup")];
  writeFileSync(file, content);
  await expect(restore({ data }, file)).rejects.toThrow(/not a (library's backup|database)/);
  expect(existsSync(databaseFile(data))).toBe(false);
});
