import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import bwipjs from "bwip-js/node";
import type { AppOptions } from "./app";
import { scratchFolder } from "./scratch";

const WIDTH = 640;
const HEIGHT = 480;
const [BLACK, WHITE, NO_COLOUR] = [16, 235, 128];

type Symbology = "code39" | "code128" | "rationalizedCodabar" | "ean13";

/** Options for `openApp` that give the browser a camera with no barcode in view. */
export const BLANK_CAMERA = {
  permissions: ["camera"],
  flags: ["--use-fake-device-for-media-stream"],
};

/** One line of pixels across the barcode, with a margin on both sides. */
function scanLine(symbology: Symbology, text: string): Buffer {
  const [symbol] = bwipjs.raw({ bcid: symbology, text });
  if (!symbol || !("sbs" in symbol)) throw new Error(`${symbology} is not a linear barcode`);
  const modules = symbol.sbs.reduce((sum, width) => sum + width);
  const scale = Math.floor((WIDTH * 0.85) / modules);
  const line = Buffer.alloc(WIDTH, WHITE);
  let x = Math.floor((WIDTH - modules * scale) / 2);
  for (const [index, width] of symbol.sbs.entries()) {
    if (index % 2 === 0) line.fill(BLACK, x, x + width * scale);
    x += width * scale;
  }
  return line;
}

/** Options for `openApp` that give the browser a camera with this barcode in front of it. */
export async function cameraShowing(
  symbology: Symbology,
  text: string,
): Promise<Pick<AppOptions, "flags" | "permissions">> {
  const file = join(await scratchFolder(), "camera.y4m");
  await writeFile(file, [
    `YUV4MPEG2 W${WIDTH} H${HEIGHT} F5:1 Ip A1:1 C420jpeg\nFRAME\n`,
    Buffer.alloc(WIDTH * HEIGHT, scanLine(symbology, text)),
    Buffer.alloc((WIDTH * HEIGHT) / 2, NO_COLOUR),
  ]);
  return {
    ...BLANK_CAMERA,
    flags: [...BLANK_CAMERA.flags, `--use-file-for-fake-video-capture=${file}`],
  };
}
