import { areaCalls, readingCalls } from "@library-patron/contract";
import {
  createArea,
  listAreas,
  readAreaHistory,
  removeArea,
  replaceArea,
} from "../controllers/conditions/areas";
import { setFavourite } from "../controllers/conditions/favourites";
import { recordReadings } from "../controllers/conditions/readings";
import type { Routes } from "./http/api";

export const conditionRoutes: Routes = (api) => {
  api.read(areaCalls.list, async (scope) => ({ results: await listAreas(scope) }));
  api.read(areaCalls.read, (scope, { params }) => readAreaHistory(scope, params.id));
  api.action(areaCalls.create, (scope, { body }) => createArea(scope, body));
  api.action(areaCalls.replace, (scope, { params, body }) => replaceArea(scope, params.id, body));
  api.action(areaCalls.remove, (scope, { params }) => removeArea(scope, params.id));
  api.action(areaCalls.addFavourite, (scope, { params }) => setFavourite(scope, params.id, true));
  api.action(areaCalls.removeFavourite, (scope, { params }) =>
    setFavourite(scope, params.id, false),
  );

  api.action(readingCalls.post, (scope, { body }) => recordReadings(scope, body));
};
