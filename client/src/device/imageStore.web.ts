import { delMany, get, keys, set } from "idb-keyval";
import type { ImageSource, ImageStore } from "./imageStoreShape";

const PREFIX = "plan:";
const DOWNLOAD_TIMEOUT_MS = 60_000;

async function download({ url, headers }: ImageSource): Promise<Blob> {
  const response = await fetch(url, { headers, signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS) });
  const image = await response.blob();
  if (!response.ok || !image.type.startsWith("image/")) throw new Error("Not an image");
  return image;
}

// A browser that denies storage still shows the image, only not offline.
const without = () => undefined;

export const imageStore: ImageStore = {
  async open(name, source) {
    const kept = await get<Blob>(PREFIX + name).catch(without);
    const image = kept ?? (await download(source));
    if (!kept) await set(PREFIX + name, image).catch(without);
    return URL.createObjectURL(image);
  },
  async keepOnly(names) {
    const own = (await keys<string>()).filter((key) => key.startsWith(PREFIX));
    await delMany(own.filter((key) => !names.includes(key.slice(PREFIX.length))));
  },
};
