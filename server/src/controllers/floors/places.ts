import { Refusal } from "../../rules/refusal";
import type { Scope } from "../library";

interface Place {
  floorId: string | null;
  pinId: string | null;
}

/** Checks where staff have put an area, a room or a PC. A pin alone implies its floor. */
export async function placeOf({ db }: Scope, { floorId, pinId }: Partial<Place>): Promise<Place> {
  if (pinId) {
    const pin = await db
      .selectFrom("pins")
      .select("floorId")
      .where("id", "=", pinId)
      .executeTakeFirstOrThrow(() => Refusal.ofField("pinId", "No pin has that id"));
    if (floorId && floorId !== pin.floorId) throw Refusal.ofField("pinId", "Not on that floor");
    return { floorId: pin.floorId, pinId };
  }
  if (!floorId) return { floorId: null, pinId: null };
  await db
    .selectFrom("floors")
    .select("id")
    .where("id", "=", floorId)
    .executeTakeFirstOrThrow(() => Refusal.ofField("floorId", "No floor has that id"));
  return { floorId, pinId: null };
}
