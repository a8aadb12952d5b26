import { bookingCalls, resourceCalls } from "@library-patron/contract";
import { api } from "./api";
import { act, read } from "./endpoints";

export const bookingsApi = api.enhanceEndpoints({ addTagTypes: ["Bookings"] }).injectEndpoints({
  endpoints: (build) => ({
    availability: read(build, bookingCalls.availability, ["Home"]),
    booking: read(build, bookingCalls.read, ["Home"]),
    book: act(build, bookingCalls.book),
    checkInToBooking: act(build, bookingCalls.checkIn),
    extendBooking: act(build, bookingCalls.extend),
    releaseBooking: act(build, bookingCalls.release),
    commandRoom: act(build, bookingCalls.command),
    resources: read(build, resourceCalls.list, ["Bookings"]),
    resourceBookings: read(build, bookingCalls.ofResource, ["Bookings"]),
    addResource: act(build, resourceCalls.add, ["Bookings"]),
    changeResource: act(build, resourceCalls.change, ["Bookings"]),
    removeResource: act(build, resourceCalls.remove, ["Bookings"]),
  }),
});
