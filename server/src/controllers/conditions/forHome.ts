import type { CallerScope } from "../library";
import { listFavourites } from "./favourites";

export const conditionsForHome = async (scope: CallerScope) => ({
  favouriteAreas: await listFavourites(scope),
});
