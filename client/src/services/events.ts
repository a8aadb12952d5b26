import { eventCalls } from "@library-patron/contract";
import { api } from "./api";
import { act, read, readPages } from "./endpoints";

export const eventsApi = api.enhanceEndpoints({ addTagTypes: ["Events"] }).injectEndpoints({
  endpoints: (build) => ({
    events: readPages(build, eventCalls.list, ["Events"]),
    event: read(build, eventCalls.read, ["Events"]),
    joinEvent: act(build, eventCalls.register, ["Events"]),
    leaveEvent: act(build, eventCalls.unregister, ["Events"]),
    addEvent: act(build, eventCalls.add, ["Events"]),
    changeEvent: act(build, eventCalls.change, ["Events"]),
    cancelEvent: act(build, eventCalls.cancel, ["Events"]),
    eventGuests: readPages(build, eventCalls.guests, ["Events"]),
  }),
});
