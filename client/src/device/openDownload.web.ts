import { MINUTE } from "@library-patron/contract";
import type { Download } from "./openDownload";

export async function openDownload({ url, headers, name }: Download): Promise<void> {
  const response = await fetch(url, { headers });
  if (!response.ok) throw new Error(`HTTP ${response.status}`);
  const href = URL.createObjectURL(await response.blob());
  Object.assign(document.createElement("a"), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), MINUTE);
}
