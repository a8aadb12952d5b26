import { hash } from "node:crypto";
import { PLAN_LIMITS, PLAN_TYPES, type Floor } from "@library-patron/contract";
import { fileTypeFromBuffer } from "file-type";
import { imageSize } from "image-size";
import { notFound, Refusal } from "../../rules/refusal";
import type { Scope } from "../library";
import { readFloor } from "./floors";

interface PlanImage {
  content: Buffer;
  mediaType: string;
  width: number;
  height: number;
  planHash: string;
}

/** EXIF orientations from here on turn the picture on its side. */
const FIRST_SIDEWAYS = 5;

function shownSizeOf(content: Buffer) {
  try {
    const { width, height, orientation = 1 } = imageSize(content);
    return orientation >= FIRST_SIDEWAYS ? { width: height, height: width } : { width, height };
  } catch {
    throw new Refusal("not_a_plan_image");
  }
}

export async function inspectPlanImage(content: Buffer): Promise<PlanImage> {
  const mediaType = (await fileTypeFromBuffer(content))?.mime ?? "";
  if (!PLAN_TYPES.includes(mediaType)) throw new Refusal("not_a_plan_image");
  const { width, height } = shownSizeOf(content);
  if (!(width > 0 && height > 0)) throw new Refusal("not_a_plan_image");
  if (Math.max(width, height) > PLAN_LIMITS.imageSide) throw new Refusal("plan_too_large");
  return { content, mediaType, width, height, planHash: hash("sha256", content).slice(0, 32) };
}

export async function setPlanImage(
  scope: Scope,
  floorId: string,
  image: PlanImage,
): Promise<Floor> {
  const { db } = scope;
  const { content, mediaType, width, height, planHash } = image;
  const before = await readFloor(scope, floorId);
  for (const pin of before.pins) {
    const x = Math.round((pin.x * width) / before.width);
    const y = Math.round((pin.y * height) / before.height);
    await db.updateTable("pins").set({ x, y }).where("id", "=", pin.id).execute();
  }
  await db.deleteFrom("planImages").where("floorId", "=", floorId).execute();
  await db.insertInto("planImages").values({ floorId, mediaType, content }).execute();
  await db
    .updateTable("floors")
    .set({ width, height, planHash })
    .where("id", "=", floorId)
    .execute();
  return readFloor(scope, floorId);
}

export const loadPlanImage = ({ db }: Scope, floorId: string) =>
  db
    .selectFrom("planImages")
    .select(["mediaType", "content"])
    .where("floorId", "=", floorId)
    .executeTakeFirstOrThrow(notFound);
