import { bookingCalls, resourceCalls, type ResourceKind } from "@library-patron/contract";
import type { Person } from "./person";
import { testLibrary } from "./testLibrary";

/** A time on the Monday that test libraries start on, unless it names its own date. */
export const at = (time: string) =>
  new Date(time.includes("T") ? time : `2030-01-07T${time}Z`).toISOString();

/** A test library with one smart room, two patrons and shorthands for booking. */
export async function bookingLibrary(options?: Parameters<typeof testLibrary>[0]) {
  const library = await testLibrary(options);
  const resource = (kind: ResourceKind, name: string, capacity = 1) =>
    library.staff.call(resourceCalls.add, {
      body: { kind, name, capacity, smart: kind === "room" },
    });
  const room = await resource("room", "Oak", 4);
  const request = (start: string, end: string, { id } = room) => ({
    body: { resourceId: id, start: at(start), end: at(end) },
  });
  type Wanted = Parameters<typeof request>;
  return {
    ...library,
    room,
    resource,
    request,
    ana: await library.patron(),
    ben: await library.patron(),
    setTime: (time: string) => library.clock.set(at(time)),
    book: (who: Person, ...wanted: Wanted) => who.call(bookingCalls.book, request(...wanted)),
    refused: (who: Person, ...wanted: Wanted) => who.refusal(bookingCalls.book, request(...wanted)),
    day: (who: Person, date = "2030-01-07") =>
      who.call(bookingCalls.availability, { query: { kind: "room", date } }),
  };
}
