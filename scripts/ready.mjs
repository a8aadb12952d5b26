// Installs, and with `build` also builds, whatever is missing or stale. It runs before anything is
// installed, so it is JavaScript and imports nothing but Node.
import { spawnSync } from "node:child_process";
import { existsSync, readdirSync, readFileSync, realpathSync, statSync } from "node:fs";
import { join } from "node:path";
import { fileURLToPath } from "node:url";

const root = realpathSync(fileURLToPath(new URL("..", import.meta.url)));
process.chdir(root);

const WEB_INPUTS = [
  "package-lock.json",
  "contract/src",
  ...readdirSync("client")
    .filter((name) => !/^(\.|dist$|node_modules$|ios$|android$)|\.tsbuildinfo$/.test(name))
    .map((name) => join("client", name)),
];

/** @param {string} path */
const readJson = (path) => JSON.parse(readFileSync(path, "utf8"));

/** @param {string[]} args */
function npm(...args) {
  // These would reach us from an outer `npm install --global` or `npm pack --dry-run`.
  const local = ["--global=false", "--location=project", "--dry-run=false", `--prefix=${root}`];
  const cli = process.env.npm_execpath;
  if (!cli) throw new Error("Run this through npm, for example as `npm run build`.");
  // Standard output stays free for the answer of `npm pack`.
  const { status } = spawnSync(process.execPath, [cli, ...local, ...args], { stdio: [0, 2, 2] });
  if (status !== 0) process.exit(status ?? 1);
}

function isInstalled() {
  /** @type {Record<string, { version?: string, optional?: boolean, devOptional?: boolean }>} */
  const locked = readJson("package-lock.json").packages;
  return Object.entries(locked).every(([path, { version, optional, devOptional }]) => {
    if (optional || devOptional || !version || !path.includes("node_modules/")) return true;
    const manifest = join(path, "package.json");
    return existsSync(manifest) && readJson(manifest).version.endsWith(version);
  });
}

/** @type {(path: string) => number} */
function lastChange(path) {
  const stats = statSync(path, { throwIfNoEntry: false });
  if (!stats?.isDirectory()) return stats?.mtimeMs ?? 0;
  return Math.max(stats.mtimeMs, ...readdirSync(path).map((name) => lastChange(join(path, name))));
}

function build() {
  // The compressed page is written last, so an interrupted build counts as none.
  if (lastChange("client/dist/web/index.html.gz") < Math.max(...WEB_INPUTS.map(lastChange))) {
    console.error("Building the web app, which takes about a minute");
    npm("run", "--silent", "build:web");
  }
  npm("run", "--silent", "build:server");
}

// npm runs `prepare` after every install in a checkout, which must stay quick. It is also the only
// script that npm runs on a package from a git URL, and there npm's own prefix is elsewhere.
const { npm_lifecycle_event: event, npm_config_local_prefix: prefix = root } = process.env;
if (event === "prepare" && existsSync(prefix) && realpathSync(prefix) === root) process.exit(0);

if (!isInstalled()) {
  console.error("Installing the libraries, which takes a few minutes");
  npm("ci", "--include=dev", "--no-audit", "--no-fund");
}
if (process.argv[2] === "build") build();
