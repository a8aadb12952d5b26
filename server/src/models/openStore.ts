import { appendFileSync, chmodSync, existsSync, mkdirSync, readdirSync } from "node:fs";
import { join } from "node:path";
import { migrate } from "./migrate";
import { connectPostgres } from "./postgres";
import { connectSqlite, whenUnlocked } from "./sqlite";
import type { Store } from "./store";

/** Where the library is kept. With neither given, it lives in memory. */
export interface StoreLocation {
  data?: string;
  databaseUrl?: string;
}

export const databaseFile = (dataFolder: string) => join(dataFolder, "library.sqlite");

/** A folder that already holds other things keeps its mode: it may be shared, such as /tmp. */
export function makeDataFolder(folder: string): void {
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  if (readdirSync(folder).length === 0) chmodSync(folder, 0o700);
}

/** Connects, and leaves the schema as it is. */
export async function connect({ data, databaseUrl }: StoreLocation): Promise<Store> {
  if (databaseUrl) {
    if (/^postgres(ql)?:\/\//.test(databaseUrl)) return connectPostgres(databaseUrl);
    throw new Error("A database URL starts with postgres:// or postgresql://.");
  }
  if (!data) return connectSqlite(":memory:");
  const file = databaseFile(data);
  if (!existsSync(file)) {
    makeDataFolder(data);
    // SQLite would make it readable by all. Its journal files take the mode of this one.
    appendFileSync(file, "", { mode: 0o600 });
  }
  return whenUnlocked(async () => connectSqlite(file));
}

/** Connects and brings the schema up to date. */
export async function openStore(location: StoreLocation): Promise<Store> {
  const store = await connect(location);
  try {
    await whenUnlocked(() => migrate(store));
    return store;
  } catch (error) {
    await store.close();
    throw error;
  }
}
