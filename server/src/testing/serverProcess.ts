import { onTestFinished } from "vitest";
import { systemClock } from "../config/clock";
import type { Library } from "../controllers/library";
import { openStore, type StoreLocation } from "../models/openStore";
import type { Engine } from "../models/store";
import { emptyFolder, startCommand } from "./command";
import { scratchDatabase, TEST_DATABASE_URL } from "./databases";

/** An empty data folder or database, removed when the test ends. */
export async function scratchLocation(engine: Engine): Promise<StoreLocation> {
  if (engine === "sqlite") return { data: emptyFolder() };
  if (!TEST_DATABASE_URL) throw new Error("Set TEST_DATABASE_URL to a PostgreSQL server");
  const { databaseUrl, drop } = await scratchDatabase();
  onTestFinished(drop);
  return { databaseUrl };
}

/** Opens a library beside its servers, briefly, so that recovery after a crash is left to them. */
export async function visit<Result>(
  location: StoreLocation,
  work: (library: Library) => Promise<Result>,
): Promise<Result> {
  const store = await openStore(location);
  try {
    return await work({ store, clock: systemClock });
  } finally {
    await store.close();
  }
}

/** `library-patron serve` in a process of its own, killed when the test ends. */
export async function serverProcess({ data = "", databaseUrl }: StoreLocation) {
  const location = databaseUrl ? ["--database-url", databaseUrl] : ["--data", data];
  const { transport, pid, printed, stop } = await startCommand(["serve", ...location]);
  return { transport, pid, kill: () => stop("SIGKILL"), log: () => printed.stderr };
}
