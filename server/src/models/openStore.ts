import { mkdirSync } from "node:fs";
import { join } from "node:path";
import { migrate } from "./migrate";
import { connectPostgres } from "./postgres";
import { connectSqlite } from "./sqlite";
import type { Store } from "./store";

/** Where the library is kept. With neither given, it lives in memory. */
export interface StoreLocation {
  data?: string;
  databaseUrl?: string;
}

export const databaseFile = (dataFolder: string) => join(dataFolder, "library.sqlite");

function connect({ data, databaseUrl }: StoreLocation): Store {
  if (databaseUrl) return connectPostgres(databaseUrl);
  if (!data) return connectSqlite(":memory:");
  mkdirSync(data, { recursive: true, mode: 0o700 });
  return connectSqlite(databaseFile(data));
}

/** Connects and brings the schema up to date. */
export async function openStore(location: StoreLocation): Promise<Store> {
  const store = connect(location);
  try {
    await migrate(store);
    return store;
  } catch (error) {
    await store.close();
    throw error;
  }
}
