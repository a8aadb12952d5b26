import { CONDITION_LIMITS, type User } from "@library-patron/contract";
import { Refusal } from "../../rules/refusal";
import { readUser, updateUser } from "../accounts/profile";
import type { CallerScope } from "../library";
import { listAreas, readArea } from "./areas";

/** Also forgets favourites whose areas have been deleted. */
export async function setFavourite(scope: CallerScope, id: string, wanted: boolean): Promise<User> {
  const { favouriteAreaIds } = await readUser(scope, scope.caller.id);
  const ids = new Set((await listAreas(scope, favouriteAreaIds)).map((area) => area.id));
  if (wanted) ids.add((await readArea(scope, id)).id);
  else ids.delete(id);
  const limit = CONDITION_LIMITS.favourites;
  if (ids.size > limit) throw new Refusal("favourite_limit", { limit });
  return updateUser(scope, scope.caller.id, { favouriteAreaIds: JSON.stringify([...ids]) });
}
