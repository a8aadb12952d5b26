import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { accountCalls } from "@library-patron/contract";
import { onTestFinished } from "vitest";
import type { Credentials } from "../controllers/accounts/sessions";
import { Client, overHttp } from "./client";
import { Person } from "./person";

/** An empty folder that is removed when the test ends. */
export function emptyFolder(): string {
  const folder = mkdtempSync(join(tmpdir(), "library-patron-"));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

interface Setting {
  /** What goes before the arguments; by default, the command line run from its source. */
  program?: string[];
  cwd?: string;
  env?: NodeJS.ProcessEnv;
  input?: string;
}

const FROM_SOURCE = [process.execPath, "--import", "tsx", "server/src/cli/main.ts"];
const ROOT = join(import.meta.dirname, "../../..");

function launch(args: string[], { program = FROM_SOURCE, cwd = ROOT, env, input }: Setting) {
  const [file = "", ...leading] = program;
  const child = spawn(file, [...leading, ...args], { cwd, env: { ...process.env, ...env } });
  const printed = { stdout: "", stderr: "" };
  child.stdout.on("data", (chunk: Buffer) => (printed.stdout += chunk.toString()));
  child.stderr.on("data", (chunk: Buffer) => (printed.stderr += chunk.toString()));
  child.stdin.end(input);
  const ended = once(child, "close").then(() => ({ status: child.exitCode, ...printed }));
  onTestFinished(async () => {
    child.kill("SIGKILL");
    await ended;
  });
  return { child, printed, ended };
}

/** Runs a command to its end. */
export const runCommand = (args: string[], setting: Setting = {}) => launch(args, setting).ended;

/** The output of a command that must succeed. */
export async function outputOf(args: string[], setting?: Setting): Promise<string> {
  const { status, stdout, stderr } = await runCommand(args, setting);
  if (status !== 0) throw new Error(`${args.join(" ")} failed:\n${stdout}${stderr}`);
  return stdout;
}

/** Starts a command that serves, on a free port, until it is stopped or the test ends. */
export async function startCommand(args: string[], setting: Setting = {}) {
  const { child, printed, ended } = launch([...args, "--port", "0"], setting);
  const origin = await new Promise<string>((resolve, reject) => {
    child.stdout.on("data", () => {
      const address = /Listening on (\S+)\n/.exec(printed.stdout)?.[1];
      if (address) resolve(address);
    });
    void ended.then(({ stderr }) => reject(new Error(`The server did not start:\n${stderr}`)));
  });
  const transport = overHttp(`${origin}/api`);
  const nobody = new Client(transport);
  const enter =
    (call: typeof accountCalls.signIn | typeof accountCalls.register) =>
    async ({ email, password }: Credentials) =>
      new Person(transport, await nobody.call(call, { body: { email, password } }));
  return {
    origin,
    pid: child.pid,
    printed,
    transport,
    nobody,
    signIn: enter(accountCalls.signIn),
    register: enter(accountCalls.register),
    stop(signal: NodeJS.Signals = "SIGTERM") {
      child.kill(signal);
      return ended;
    },
  };
}
