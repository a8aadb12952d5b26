import { execFile } from "node:child_process";
import { existsSync } from "node:fs";
import { mkdir, open, rename, rm } from "node:fs/promises";
import { dirname } from "node:path";
import { promisify } from "node:util";
import Database from "better-sqlite3";
import { DEFAULT_MIGRATION_TABLE, sql } from "kysely";
import { appliedMigrations } from "./migrate";
import { connect, databaseFile, makeDataFolder, type StoreLocation } from "./openStore";
import { errorCode, type Store } from "./store";

/** Makes a file that only its owner can read, and that is either whole or absent. */
async function writeWhole(file: string, write: (partial: string) => Promise<unknown>) {
  if (existsSync(file)) throw new Error(`${file} exists, and was left as it is.`);
  await mkdir(dirname(file), { recursive: true, mode: 0o700 });
  const partial = `${file}.${process.pid}.partial`;
  const handle = await open(partial, "wx", 0o600);
  try {
    await write(partial);
    await handle.sync();
    await handle.close();
    await rename(partial, file);
  } finally {
    await handle.close();
    await rm(partial, { force: true });
  }
}

/** Writes an SQLite database as it is at one moment, while others go on writing to it. */
export const snapshot = ({ db }: Store, file: string) =>
  writeWhole(file, (partial) => sql`vacuum into ${partial}`.execute(db));

async function runPostgresTool(tool: string, databaseUrl: string, args: string[]) {
  // Every user of the machine can read a command's arguments, so the password goes another way.
  const url = new URL(databaseUrl);
  const password = url.password && { PGPASSWORD: decodeURIComponent(url.password) };
  url.password = "";
  const env = { ...process.env, ...password };
  const common = ["--no-password", "--no-owner", "--no-privileges", `--dbname=${url.href}`];
  await promisify(execFile)(tool, [...common, ...args], { env }).catch((error: unknown) => {
    if (errorCode(error) !== "ENOENT") throw error;
    throw new Error(`${tool} is not installed. It comes with PostgreSQL's client programs.`);
  });
}

/** Does not migrate, so that a backup before an upgrade still suits the older release. */
export async function backUp(location: StoreLocation, file: string): Promise<void> {
  const { data = "", databaseUrl } = location;
  const noLibrary = new Error(`There is no library in ${databaseUrl ? "that database" : data}.`);
  if (!databaseUrl && !existsSync(databaseFile(data))) throw noLibrary;
  const store = await connect(location);
  try {
    if ((await appliedMigrations(store.db)).length === 0) throw noLibrary;
    if (!databaseUrl) return await snapshot(store, file);
    await writeWhole(file, (partial) =>
      runPostgresTool("pg_dump", databaseUrl, ["--format=custom", `--file=${partial}`]),
    );
  } finally {
    await store.close();
  }
}

const OCCUPIED = "A library is there already. Restore into a new folder or an empty database.";

async function restoreSqlite(data: string, file: string) {
  const target = databaseFile(data);
  // A journal left behind by another database would be replayed into this one.
  if (existsSync(target) || existsSync(`${target}-wal`)) throw new Error(OCCUPIED);
  const backup = new Database(file, { readonly: true });
  try {
    const isLibrary = backup.prepare("select 1 from sqlite_schema where name = ?");
    const whole = backup.pragma("quick_check", { simple: true }) === "ok";
    if (!whole || !isLibrary.get(DEFAULT_MIGRATION_TABLE)) {
      throw new Error(`${file} is damaged, or is not a library's backup.`);
    }
    makeDataFolder(data);
    await writeWhole(target, (partial) => backup.backup(partial));
  } finally {
    backup.close();
  }
}

/** Never replaces a library, so a slip of the hand loses nothing. */
export async function restore(location: StoreLocation, file: string): Promise<void> {
  const { data = "", databaseUrl } = location;
  if (!existsSync(file)) throw new Error(`There is no file ${file}.`);
  if (!databaseUrl) return restoreSqlite(data, file);
  const store = await connect(location);
  const applied = await appliedMigrations(store.db).finally(() => store.close());
  if (applied.length > 0) throw new Error(OCCUPIED);
  await runPostgresTool("pg_restore", databaseUrl, ["--single-transaction", "--", file]);
}
