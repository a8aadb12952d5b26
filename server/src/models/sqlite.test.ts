import { setTimeout as sleep } from "node:timers/promises";
import Database from "better-sqlite3";
import { sql } from "kysely";
import { expect, onTestFinished, test } from "vitest";
import { emptyFolder } from "../testing/command";
import { databaseFile, openStore } from "./openStore";

test("a full database is an outage that undoes the whole transaction, until there is room", async () => {
  const store = await openStore({});
  onTestFinished(store.close);
  const write = () =>
    store.transact(async (db) => {
      await db
        .insertInto("failedSignIns")
        .values({ emailHash: "a", count: 1, lastAt: 0 })
        .execute();
      await db
        .insertInto("settings")
        .values({ id: 1, changes: " ".repeat(100_000) })
        .execute();
    });

  // SQLite raises the limit to the present size, and reports it as it does a full disk.
  await sql`pragma max_page_count = 1`.execute(store.db);
  const error = await write().catch((thrown: unknown) => thrown);
  expect(error).toMatchObject({ code: "SQLITE_FULL" });
  expect(store.isOutage(error)).toBe(true);
  expect(await store.db.selectFrom("failedSignIns").selectAll().execute()).toEqual([]);

  await sql`pragma max_page_count = 100000`.execute(store.db);
  await write();
  expect(await store.db.selectFrom("failedSignIns").selectAll().execute()).toHaveLength(1);
});

test("while a write waits for another process's lock, reads are answered", async () => {
  const data = emptyFolder();
  const [server, importer] = [await openStore({ data }), await openStore({ data })];
  onTestFinished(server.close);
  onTestFinished(importer.close);
  const rows = () => server.db.selectFrom("settings").selectAll().execute();

  const { writing } = await importer.transact(async () => {
    const writing = server.transact((db) =>
      db.insertInto("settings").values({ id: 1, changes: "{}" }).execute(),
    );
    await sleep(5);
    expect(await rows()).toEqual([]);
    return { writing };
  });
  await writing;
  expect(await rows()).toHaveLength(1);
});

test("opening waits for another process that is setting up the same new file", async () => {
  const data = emptyFolder();
  const other = new Database(databaseFile(data));
  other.exec("begin immediate");

  const [store] = await Promise.all([openStore({ data }), sleep(5).then(() => other.close())]);

  onTestFinished(store.close);
  const { rows } = await sql`pragma journal_mode`.execute(store.db);
  expect(rows).toEqual([{ journal_mode: "wal" }]);
});
