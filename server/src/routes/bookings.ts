import { bookingCalls, resourceCalls } from "@library-patron/contract";
import { listResourceBookings, readAvailability } from "../controllers/bookings/availability";
import {
  book,
  checkInToBooking,
  extendBooking,
  listLiveBookings,
  readBooking,
  releaseBooking,
} from "../controllers/bookings/booking";
import { commandRoom } from "../controllers/bookings/commands";
import {
  addResource,
  changeResource,
  listResources,
  removeResource,
} from "../controllers/bookings/resources";
import type { Routes } from "./http/api";

export const bookingRoutes: Routes = (api) => {
  api.read(bookingCalls.availability, (scope, { query }) => readAvailability(scope, query));
  api.action(bookingCalls.book, (scope, { body }) => book(scope, body));
  api.read(bookingCalls.list, async (scope) => ({ results: await listLiveBookings(scope) }));
  api.read(bookingCalls.read, (scope, { params }) => readBooking(scope, params.id));
  api.action(bookingCalls.checkIn, (scope, { params }) => checkInToBooking(scope, params.id));
  api.action(bookingCalls.extend, (scope, { params }) => extendBooking(scope, params.id));
  api.action(bookingCalls.release, (scope, { params }) => releaseBooking(scope, params.id));
  api.custom(bookingCalls.command, ({ caller, params, body, request }) =>
    commandRoom(api.library, caller, { bookingId: params.id, order: body }, (err) =>
      request.log.warn({ err }, "A room did not respond"),
    ),
  );

  api.read(resourceCalls.list, async (scope) => ({ results: await listResources(scope) }));
  api.action(resourceCalls.add, (scope, { body }) => addResource(scope, body));
  api.action(resourceCalls.change, (scope, { params, body }) =>
    changeResource(scope, params.id, body),
  );
  api.action(resourceCalls.remove, (scope, { params }) => removeResource(scope, params.id));
  api.read(bookingCalls.ofResource, async (scope, { params }) => ({
    results: await listResourceBookings(scope, params.id),
  }));
};
