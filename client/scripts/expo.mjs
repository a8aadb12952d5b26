// Runs Expo's command line so that it contacts nobody, on any operating system.
import { spawnSync } from "node:child_process";
import { createRequire } from "node:module";

const cli = createRequire(import.meta.url).resolve("expo/bin/cli");
const args = process.argv.slice(2);

// Hermes ships its compiler for x64 only, outside macOS.
const lacksHermes = process.platform === "linux" && process.arch !== "x64";
if (args[0] === "export" && lacksHermes) args.push("--no-bytecode");

const env = { EXPO_OFFLINE: "1", EXPO_UNSTABLE_HEADLESS: args[0] === "export" ? "1" : "0" };
const { status } = spawnSync(process.execPath, [cli, ...args], {
  stdio: "inherit",
  env: { ...env, ...process.env, EXPO_NO_TELEMETRY: "1" },
});
process.exit(status ?? 1);
