import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { createInterface } from "node:readline";
import { fileURLToPath } from "node:url";
import { onTestFinished } from "vitest";
import { systemClock } from "../config/clock";
import type { Library } from "../controllers/library";
import { openStore, type StoreLocation } from "../models/openStore";
import type { Engine } from "../models/store";
import { overHttp } from "./client";
import { scratchDatabase, TEST_DATABASE_URL } from "./databases";

const CLI = fileURLToPath(new URL("../cli/main.ts", import.meta.url));

/** An empty data folder or database, removed when the test ends. */
export async function scratchLocation(engine: Engine): Promise<StoreLocation> {
  if (engine === "sqlite") {
    const data = await mkdtemp(join(tmpdir(), "library-"));
    onTestFinished(() => rm(data, { recursive: true }));
    return { data };
  }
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
  const child = spawn(process.execPath, [
    "--import",
    "tsx",
    CLI,
    "serve",
    "--port",
    "0",
    ...location,
  ]);
  const exited = once(child, "close");
  const kill = async () => {
    child.kill("SIGKILL");
    await exited;
  };
  onTestFinished(kill);
  let log = "";
  child.stderr.on("data", (chunk: Buffer) => (log += chunk.toString()));

  for await (const line of createInterface(child.stdout)) {
    const address = /http:\/\/\S+/.exec(line)?.[0];
    if (address)
      return { transport: overHttp(`${address}/api`), pid: child.pid, kill, log: () => log };
  }
  await exited;
  throw new Error(`The server did not start:\n${log}`);
}
