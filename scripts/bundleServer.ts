import { rm } from "node:fs/promises";
import { build, type BuildOptions } from "esbuild";
import { dependencies } from "../package.json";

// config/paths.ts relies on the depth of this folder.
const outdir = "server/dist/cli";

const options: BuildOptions = {
  outdir,
  bundle: true,
  platform: "node",
  target: "node20",
  format: "esm",
  // Installed beside the bundle, where they can be audited and updated.
  external: Object.keys(dependencies),
  logLevel: "warning",
};

await rm(outdir, { recursive: true, force: true });
await build({ ...options, entryPoints: ["server/src/cli/main.ts"], splitting: true });
// By itself, so that each reading thread loads no more than it needs.
await build({ ...options, entryPoints: ["server/src/catalogue/reading/readerThread.ts"] });
