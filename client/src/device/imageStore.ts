import { Directory, File, Paths } from "expo-file-system";
import type { ImageStore } from "./imageStoreShape";

function folder(): Directory {
  const directory = new Directory(Paths.document, "plans");
  directory.create({ idempotent: true });
  return directory;
}

export const imageStore: ImageStore = {
  async open(name, { url, headers }) {
    const kept = new File(folder(), name);
    if (!kept.exists) {
      // Android leaves half a file behind when a download breaks off.
      const arriving = new File(Paths.cache, name);
      await File.downloadFileAsync(url, arriving, { headers, idempotent: true });
      await arriving.move(kept);
    }
    return kept.uri;
  },
  async keepOnly(names) {
    for (const file of folder().list()) if (!names.includes(file.name)) file.delete();
  },
};
