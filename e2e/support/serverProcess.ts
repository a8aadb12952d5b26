import { existsSync } from "node:fs";
import { join } from "node:path";
import { WEB_BUILD } from "../../server/src/config/paths";
import { startCommand } from "../../server/src/testing/command";

/** Runs a command of the CLI on a free port until the test ends, and gives its origin. */
export async function startServer(args: string[]): Promise<string> {
  if (!existsSync(join(WEB_BUILD, "index.html")))
    throw new Error("Build the web app first: npm run build");
  return (await startCommand(args)).origin;
}
