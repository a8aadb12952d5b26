import { AvailabilityScreen } from "../../screens/bookings/AvailabilityScreen";
import { BookingScreen } from "../../screens/bookings/BookingScreen";
import { EditResourceScreen } from "../../screens/bookings/EditResourceScreen";
import { ManageResourcesScreen } from "../../screens/bookings/ManageResourcesScreen";
import type { ScreenTable } from "../screenTable";

export type BookingParams = {
  Rooms: undefined;
  Pcs: undefined;
  Booking: { id: string };
  ManageResources: undefined;
  EditResource: { id?: string } | undefined;
};

export const bookingScreens: ScreenTable<BookingParams> = {
  Rooms: { component: AvailabilityScreen, title: "more.rows.Rooms", path: "rooms", width: "wide" },
  Pcs: { component: AvailabilityScreen, title: "more.rows.Pcs", path: "pcs", width: "wide" },
  Booking: { component: BookingScreen, title: "bookings.booking", path: "bookings/:id" },
  ManageResources: {
    component: ManageResourcesScreen,
    title: "bookings.manage",
    path: "staff/resources",
    staffRow: "meeting-room",
  },
  EditResource: {
    component: EditResourceScreen,
    title: "bookings.resource",
    path: "staff/resource/:id?",
    staff: true,
  },
};
