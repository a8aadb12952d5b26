import { searchCalls } from "@library-patron/contract";
import { searchCatalogue } from "../catalogue/search/searchCatalogue";
import type { Routes } from "./http/api";

export const searchRoutes: Routes = (api) => {
  api.read(searchCalls.search, (scope, { query }) => searchCatalogue(scope, query));
};
