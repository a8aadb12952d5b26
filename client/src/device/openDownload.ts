import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

export interface Download {
  url: string;
  headers: Record<string, string>;
  name: string;
  type: string;
}

/** Fetches a file and offers it to the system's share sheet, from which it can be printed. */
export async function openDownload({ url, headers, name, type }: Download): Promise<void> {
  // The app that receives a file may read it after the sheet has closed, so it stays until the next.
  const folder = new Directory(Paths.cache, "opened");
  if (folder.exists) folder.delete();
  folder.create();
  const file = await File.downloadFileAsync(url, new File(folder, name), { headers });
  await shareAsync(file.uri, { mimeType: type });
}
