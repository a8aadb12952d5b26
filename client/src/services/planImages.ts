import { imageStore } from "../device/imageStore";
import { apiUrlOf, authHeaders } from "./http";

const opened = new Map<string, Promise<string>>();

/** A plan's address changes with its content, so a kept copy is never out of date. */
const nameOf = (planImageUrl: string) => planImageUrl.replace(/\W/g, "");

/** A local address of a plan image. A failed download is tried again by the next call. */
export function openPlanImage(planImageUrl: string): Promise<string> {
  const known = opened.get(planImageUrl);
  if (known) return known;
  const source = { url: apiUrlOf(planImageUrl), headers: authHeaders() };
  const opening = imageStore.open(nameOf(planImageUrl), source);
  opened.set(planImageUrl, opening);
  opening.catch(() => opened.delete(planImageUrl));
  return opening;
}

/** Makes these the plans that are kept on the phone. */
export async function keepPlanImages(planImageUrls: string[]): Promise<void> {
  for (const url of opened.keys()) if (!planImageUrls.includes(url)) opened.delete(url);
  await Promise.allSettled([
    imageStore.keepOnly(planImageUrls.map(nameOf)),
    ...planImageUrls.map(openPlanImage),
  ]);
}
