import { readFileSync } from "node:fs";
import { sql } from "kysely";
import { expect, onTestFinished, test } from "vitest";
import { emptyFolder } from "../testing/command";
import { scratchDatabase } from "../testing/databases";
import { appliedMigrations } from "./migrate";
import { MIGRATIONS } from "./migrations";
import { databaseFile, openStore } from "./openStore";

test("a database from a newer release is refused and left as it is", async () => {
  const { databaseUrl, drop } = await scratchDatabase();
  onTestFinished(drop);
  const location = { data: emptyFolder(), databaseUrl };
  const store = await openStore(location);
  await sql`insert into kysely_migration values ('999-future', '2099-01-01')`.execute(store.db);
  await store.close();
  const bytes = () => (databaseUrl ? "" : readFileSync(databaseFile(location.data), "base64"));
  const before = bytes();

  await expect(openStore(location)).rejects.toThrow("newer release");
  expect(bytes() === before).toBe(true);
});

test("commands that open a new library together all get the whole schema", async () => {
  const { databaseUrl, drop } = await scratchDatabase();
  onTestFinished(drop);
  const location = { data: emptyFolder(), databaseUrl };

  const stores = await Promise.all([1, 2, 3].map(() => openStore(location)));

  for (const { db, close } of stores) {
    onTestFinished(close);
    expect((await appliedMigrations(db)).sort()).toEqual(Object.keys(MIGRATIONS));
  }
});
