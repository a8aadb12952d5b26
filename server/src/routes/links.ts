import { eResourceCalls, guideCalls } from "@library-patron/contract";
import { eResources, guides } from "../controllers/links";
import type { Routes } from "./http/api";

export const linkRoutes: Routes = (api) => {
  api.read(eResourceCalls.list, eResources.list);
  api.action(eResourceCalls.add, (scope, { body }) => eResources.add(scope, body));
  api.action(eResourceCalls.change, (scope, { params, body }) =>
    eResources.change(scope, params.id, body),
  );
  api.action(eResourceCalls.remove, (scope, { params }) => eResources.remove(scope, params.id));

  api.read(guideCalls.list, guides.list);
  api.action(guideCalls.add, (scope, { body }) => guides.add(scope, body));
  api.action(guideCalls.change, (scope, { params, body }) => guides.change(scope, params.id, body));
  api.action(guideCalls.remove, (scope, { params }) => guides.remove(scope, params.id));
};
