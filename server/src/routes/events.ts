import { eventCalls as calls } from "@library-patron/contract";
import { addEvent, cancelEvent, changeEvent } from "../controllers/events/editing";
import { listEvents, readEvent } from "../controllers/events/events";
import {
  listGuests,
  readRegistration,
  register,
  unregister,
} from "../controllers/events/registrations";
import type { Routes } from "./http/api";

export const eventRoutes: Routes = (api) => {
  api.read(calls.list, (scope, { query }) => listEvents(scope, query));
  api.read(calls.read, (scope, { params }) => readEvent(scope, params.id));
  api.action(calls.register, (scope, { params }) => register(scope, params.id));
  api.read(calls.registration, (scope, { params }) => readRegistration(scope, params.id));
  api.action(calls.unregister, (scope, { params }) => unregister(scope, params.id));

  api.action(calls.add, (scope, { body }) => addEvent(scope, body));
  api.action(calls.change, (scope, { params, body }) => changeEvent(scope, params.id, body));
  api.action(calls.cancel, (scope, { params }) => cancelEvent(scope, params.id));
  api.read(calls.guests, (scope, { params, query }) => listGuests(scope, params.id, query));
};
