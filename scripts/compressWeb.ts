// Compresses the web build once, so that the server never has to.
import { readdir, readFile, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { brotliCompressSync, constants, gzipSync } from "node:zlib";
import { WEB_BUILD } from "../server/src/config/paths";

const PAGE = "index.html";
// The highest quality takes ten times as long, for a few per cent.
const brotli = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };

const assets = (await readdir(WEB_BUILD, { recursive: true })).filter((name) =>
  /\.(js|css|wasm|ttf|ico|svg)$/.test(name),
);
// ready.mjs takes the compressed page as the sign of a finished build.
for (const name of [...assets, PAGE]) {
  const file = join(WEB_BUILD, name);
  const bytes = await readFile(file);
  await writeFile(`${file}.br`, brotliCompressSync(bytes, brotli));
  await writeFile(`${file}.gz`, gzipSync(bytes, { level: 9 }));
}
