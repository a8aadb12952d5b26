import { EditEventScreen } from "../../screens/events/EditEventScreen";
import { EventGuestsScreen } from "../../screens/events/EventGuestsScreen";
import { EventScreen } from "../../screens/events/EventScreen";
import { EventsScreen } from "../../screens/events/EventsScreen";
import type { ScreenTable } from "../screenTable";

export type EventParams = {
  Events: undefined;
  Event: { id: string };
  ManageEvents: undefined;
  EditEvent: { id?: string } | undefined;
  EventGuests: { id: string };
};

export const eventScreens: ScreenTable<EventParams> = {
  Events: { component: EventsScreen, title: "events.title", path: "events" },
  Event: { component: EventScreen, title: "events.event", path: "events/:id" },
  ManageEvents: {
    component: EventsScreen,
    title: "events.manage",
    path: "staff/events",
    staffRow: "event",
  },
  EditEvent: {
    component: EditEventScreen,
    title: "events.event",
    path: "staff/event/:id?",
    staff: true,
  },
  EventGuests: {
    component: EventGuestsScreen,
    title: "events.whoIsComing",
    path: "staff/guests/:id",
    staff: true,
  },
};
