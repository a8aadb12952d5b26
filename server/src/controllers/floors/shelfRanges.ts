import {
  DONE,
  PLAN_LIMITS,
  type ShelfRange,
  type ShelfRangeFields,
} from "@library-patron/contract";
import { newId } from "../../models/ids";
import { notFound, Refusal } from "../../rules/refusal";
import { isReversed } from "../../rules/shelfRanges";
import type { Scope } from "../library";
import { ensureRoomForOneMore } from "../counting";
import { loadPin } from "./pins";

export async function listShelfRanges(scope: Scope, pinId: string): Promise<ShelfRange[]> {
  await loadPin(scope, pinId);
  return scope.db
    .selectFrom("shelfRanges")
    .selectAll()
    .where("pinId", "=", pinId)
    .orderBy("id")
    .execute();
}

export async function createShelfRange(
  scope: Scope,
  pinId: string,
  fields: ShelfRangeFields,
): Promise<ShelfRange> {
  if ((await loadPin(scope, pinId)).kind !== "shelf") throw new Refusal("not_a_shelf");
  if (isReversed(fields)) throw new Refusal("marks_reversed");
  await ensureRoomForOneMore(
    scope.db.selectFrom("shelfRanges"),
    PLAN_LIMITS.shelfRanges,
    "building_limit",
  );
  const range = { id: newId(), pinId, ...fields };
  await scope.db.insertInto("shelfRanges").values(range).execute();
  return range;
}

export async function removeShelfRange({ db }: Scope, id: string) {
  await db
    .deleteFrom("shelfRanges")
    .where("id", "=", id)
    .returning("id")
    .executeTakeFirstOrThrow(notFound);
  return DONE;
}
