import type { Copy } from "@library-patron/contract";
import { rangeFinder } from "../../rules/shelfRanges";
import type { Scope } from "../library";

type Locate = (copy: Pick<Copy, "location" | "shelfMark">) => Pick<Copy, "floorId" | "pinId">;

/** Gives a function that finds a copy's shelf pin. Nothing is stored, so imports need no step. */
export async function copyLocator({ db }: Scope): Promise<Locate> {
  const find = rangeFinder(
    await db
      .selectFrom("shelfRanges")
      .innerJoin("pins", "pins.id", "shelfRanges.pinId")
      .select(["pinId", "floorId", "location", "firstMark", "lastMark"])
      .orderBy("shelfRanges.id")
      .execute(),
  );
  return (copy) => {
    const range = find(copy);
    return { floorId: range?.floorId ?? null, pinId: range?.pinId ?? null };
  };
}
