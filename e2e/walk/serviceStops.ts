import {
  areaCalls,
  bookingCalls,
  eventCalls,
  floorCalls,
  patronCalls,
} from "@library-patron/contract";
import { first, type Stop, type Stops } from "./stops";

const staff = (path: Stop["path"]): Stop[] => [{ as: "staff", path }];

/** The library's other services, and everything on the Staff tab. */
export const SERVICE_STOPS: Stops = {
  Rooms: "/rooms",
  Pcs: "/pcs",
  Booking: async (me) => `/bookings/${first(await me.call(bookingCalls.list)).id}`,
  Conditions: "/conditions",
  Area: async (me) => `/conditions/${first(await me.call(areaCalls.list)).id}`,
  Consultations: "/consultations",
  ConsultWeek: "/consultations/Research data",
  Events: "/events",
  Event: async (me) => `/events/${first(await me.call(eventCalls.list)).id}`,
  FloorPlan: "/floor-plans",
  EResources: "/e-resources",
  Support: "/support",
  Browser: "/browser",
  Contact: "/contact",
  Print: "/print",
  Requests: "/requests",

  Staff: staff("/staff"),
  Patrons: staff("/desk/patrons"),
  Patron: staff(async (me) => {
    const { id } = first(await me.call(patronCalls.find, { query: { q: "Alex" } }));
    return `/desk/patrons/${id}`;
  }),
  Copy: staff("/desk/copy"),
  PendingReturns: staff("/desk/returns"),
  OverdueLoans: staff("/desk/overdue"),
  HoldShelf: staff("/desk/holds"),
  HoldTasks: staff("/desk/hold-tasks"),
  ReshelveTasks: staff("/desk/reshelve"),
  DropPointTasks: staff("/desk/drop-points"),
  DeskActivity: staff("/desk/activity"),
  DeskSettings: staff("/desk/settings"),
  MachineTokens: staff("/desk/tokens"),
  CatalogueImport: staff("/desk/import"),
  ManageResources: staff("/staff/resources"),
  EditResource: staff("/staff/resource"),
  ManageAreas: staff("/staff/areas"),
  EditArea: staff("/staff/area"),
  ManageSlots: staff("/staff/slots"),
  OfferSlot: staff("/staff/slot"),
  ManageEvents: staff("/staff/events"),
  EditEvent: staff("/staff/event"),
  EventGuests: staff(async (me) => `/staff/guests/${first(await me.call(eventCalls.list)).id}`),
  ManageFloors: staff("/staff/floors"),
  EditFloor: staff("/staff/floor"),
  EditPin: staff(async (me) => `/staff/floors/${first(await me.call(floorCalls.list)).id}/pin`),
  ManageEResources: staff("/staff/e-resources"),
  EditEResource: staff("/staff/e-resource"),
  ManageGuides: staff("/staff/guides"),
  EditGuide: staff("/staff/guide"),
  Inbox: staff("/staff/messages"),
  ContactSettings: staff("/staff/contact"),
  PrintQueue: staff("/staff/print-queue"),
  PrintRates: staff("/staff/print-rates"),
  RequestQueue: staff("/staff/requests"),
};
