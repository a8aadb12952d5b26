import { rm } from "node:fs/promises";
import { build } from "esbuild";
import { dependencies } from "../package.json";

// config/paths.ts relies on the depth of this folder.
const outdir = "server/dist/cli";

await rm(outdir, { recursive: true, force: true });
await build({
  entryPoints: {
    main: "server/src/cli/main.ts",
    readerThread: "server/src/catalogue/reading/readerThread.ts",
  },
  outdir,
  bundle: true,
  platform: "node",
  target: "node20",
  format: "esm",
  // Installed beside the bundle, where they can be audited and updated.
  external: Object.keys(dependencies),
  logLevel: "warning",
});
