import { execFile } from "node:child_process";
import { mkdtemp, readdir, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { promisify } from "node:util";
import { onTestFinished } from "vitest";
import { freePort } from "./freePort";

const run = promisify(execFile);
const DEBIAN_VERSIONS = "/usr/lib/postgresql";

/** A PostgreSQL server from Debian's package, for a test that has to stop it. */
export async function ownPostgres() {
  const [version = ""] = await readdir(DEBIAN_VERSIONS);
  const folder = await mkdtemp(join(tmpdir(), "postgres-"));
  const asRoot = process.getuid?.() === 0;
  if (asRoot) await run("chown", ["postgres", folder]);
  const tool = (name: string, ...args: string[]) => {
    const path = join(DEBIAN_VERSIONS, version, "bin", name);
    const command = [path, "-D", folder, ...args];
    // PostgreSQL refuses to run as root.
    return asRoot
      ? run("runuser", ["-u", "postgres", "--", ...command], { cwd: folder })
      : run(path, command.slice(1));
  };

  await tool(
    "initdb",
    "--auth=trust",
    "--username=postgres",
    "--encoding=UTF8",
    "--no-locale",
    "--no-sync",
  );
  const port = await freePort();
  const options = `-h 127.0.0.1 -p ${port} -k ${folder}`;
  const start = () => tool("pg_ctl", "-l", join(folder, "log"), "-o", options, "start");
  /** "fast" says goodbye to each connection; "immediate" is a crash. */
  const stop = (mode: "fast" | "immediate") => tool("pg_ctl", "-m", mode, "stop");
  await start();
  onTestFinished(async () => {
    // It is already down if the test failed during an outage.
    await stop("immediate").catch(() => {});
    await rm(folder, { recursive: true });
  });
  return { databaseUrl: `postgres://postgres@127.0.0.1:${port}/postgres`, start, stop };
}
