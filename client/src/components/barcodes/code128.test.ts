import { readFileSync } from "node:fs";
import { TextDecoder } from "node:util";
import { prepareZXingModule, readBarcodes } from "zxing-wasm/reader";
import { code128 } from "./code128";

const SCALE = 3;
const HEIGHT = 20;

/** Paints the path's bars into a greyscale PGM picture. */
function paint({ path, width }: ReturnType<typeof code128>): Uint8Array {
  const line = Buffer.alloc(width * SCALE, 255);
  for (const [, x, length] of path.matchAll(/M(\d+) 0h(\d+)/g)) {
    line.fill(0, Number(x) * SCALE, (Number(x) + Number(length)) * SCALE);
  }
  const header = Buffer.from(`P5 ${line.length} ${HEIGHT} 255\n`);
  return Uint8Array.from(Buffer.concat([header, ...Array<Buffer>(HEIGHT).fill(line)]));
}

beforeAll(() => {
  // Expo's own decoder knows only UTF-8.
  Object.assign(globalThis, { TextDecoder });
  const wasm = readFileSync(require.resolve("zxing-wasm/reader/zxing_reader.wasm"));
  prepareZXingModule({ overrides: { wasmBinary: Uint8Array.from(wasm).buffer } });
});

it.each(["P123456789012", "0012345", "39999000001310", "ab-12 X"])(
  "draws %s so that ZXing reads it back",
  async (value) => {
    const found = await readBarcodes(paint(code128(value)), { formats: ["Code128"] });
    expect(found.map(({ text }) => text)).toEqual([value]);
  },
);
