import { spawn } from "node:child_process";
import { once } from "node:events";
import { existsSync } from "node:fs";
import { join } from "node:path";
import { onTestFinished } from "vitest";

const ROOT = join(import.meta.dirname, "../..");

/** Runs a command of the CLI on a free port until the test ends, and gives its origin. */
export async function startServer(args: string[]): Promise<string> {
  if (!existsSync(join(ROOT, "client/dist/web/index.html")))
    throw new Error("Build the web app first: npm run -w client build:web");

  const command = ["--import", "tsx", "server/src/cli/main.ts", ...args, "--port", "0"];
  const server = spawn(process.execPath, command, { cwd: ROOT });
  const ended = once(server, "close");
  onTestFinished(async () => {
    server.kill("SIGKILL");
    await ended;
  });

  let output = "";
  return new Promise((resolve, reject) => {
    for (const stream of [server.stdout, server.stderr])
      stream.on("data", (chunk: Buffer) => {
        output += chunk.toString();
        const origin = /http:\/\/127\.0\.0\.1:\d+/.exec(output);
        if (origin) resolve(origin[0]);
      });
    void ended.then(() => reject(new Error(`The server did not start:\n${output}`)));
  });
}
