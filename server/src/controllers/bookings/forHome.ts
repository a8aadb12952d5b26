import type { CallerScope } from "../library";
import { listLiveBookings } from "./booking";

export const bookingsForHome = async (scope: CallerScope) => ({
  bookings: await listLiveBookings(scope),
});
