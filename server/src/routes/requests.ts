import { requestCalls } from "@library-patron/contract";
import {
  decideRequest,
  listOwnRequests,
  listRequestQueue,
  submitRequest,
} from "../controllers/requests";
import type { Routes } from "./http/api";

export const requestRoutes: Routes = (api) => {
  api.action(requestCalls.submit, (scope, { body }) => submitRequest(scope, body));
  api.read(requestCalls.list, (scope, { query }) => listOwnRequests(scope, query));
  api.read(requestCalls.queue, (scope, { query }) => listRequestQueue(scope, query));
  api.action(requestCalls.decide, (scope, { params, body }) =>
    decideRequest(scope, params.id, body),
  );
};
