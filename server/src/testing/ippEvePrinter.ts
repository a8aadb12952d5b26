import { spawn } from "node:child_process";
import { once } from "node:events";
import { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from "node:fs";
import { delimiter, join } from "node:path";
import { onTestFinished, vi } from "vitest";
import { ippPrinter } from "../adapters/ippPrinter";
import { emptyFolder } from "./command";
import { freePort } from "./freePort";

export const PATIENTLY = { timeout: 50_000, interval: 100 };

function keepRunning(program: string, args: string[], env: NodeJS.ProcessEnv = {}) {
  const PATH = [process.env.PATH, "/usr/sbin"].join(delimiter);
  const child = spawn(program, args, { env: { ...process.env, PATH, ...env }, stdio: "ignore" });
  const ended = once(child, "close");
  onTestFinished(async () => {
    child.kill("SIGKILL");
    await ended;
  });
}

/** CUPS's test printer on loopback. It takes PDF and JPEG, and prints until `finish` is called. */
export async function ippEvePrinter({ duplex }: { duplex: boolean }) {
  const folder = emptyFolder();
  const at = (name: string) => join(folder, name);
  mkdirSync(at("printed"));
  const script = `#!/bin/sh
cd "${folder}"
cp "$1" "printed/$IPP_JOB_ID-$IPP_COPIES-$IPP_SIDES-$IPP_PRINT_COLOR_MODE"
while [ -d printed ] && [ ! -s exit-code ]; do sleep 0.1; done
exit "$(cat exit-code)"
`;
  writeFileSync(at("print.sh"), script, { mode: 0o700 });

  // It will not start without a message bus, and a private one keeps it from announcing itself.
  const bus = `unix:path=${at("bus")}`;
  keepRunning("dbus-daemon", ["--session", "--nofork", `--address=${bus}`]);
  await vi.waitUntil(() => existsSync(at("bus")), PATIENTLY);
  const port = await freePort();
  const options = `-n localhost -r off -p ${port} -s 10,5 -f application/pdf,image/jpeg`.split(" ");
  keepRunning(
    "ippeveprinter",
    [...options, ...(duplex ? ["-2"] : []), "-d", folder, "-c", at("print.sh"), "Test"],
    { DBUS_SYSTEM_BUS_ADDRESS: bus },
  );
  const url = `ipp://localhost:${port}/ipp/print`;
  await vi.waitFor(() => ippPrinter(url).jobs(), PATIENTLY);

  return {
    url,
    finish: (how: "well" | "badly") => writeFileSync(at("exit-code"), how === "well" ? "0" : "1"),
    printed: () =>
      readdirSync(at("printed")).map((name) => ({
        ticket: name.replace(/^\d+-/, ""),
        bytes: readFileSync(join(at("printed"), name)),
      })),
  };
}
