import { toIso, type ConsultSlot } from "@library-patron/contract";
import { groupSlots } from "./slotGroups";

/** Each slot is written as its hours, with a star if it is the patron's own. */
function blocksOf(...written: string[]): string[] {
  const at = (time = "") => `2030-01-08T${time}:00.000Z`;
  const slots = written.map((id) => {
    const [start, end] = id.split(/[-*]/);
    return { id, start: at(start), end: at(end), status: id.endsWith("*") ? "booked" : "open" };
  });
  const time = (instant: number) => toIso(instant).slice(11, 16);
  return groupSlots(slots as ConsultSlot[]).map(
    ({ start, end, slots }) => `${time(start)}-${time(end)} has ${slots.length}`,
  );
}

it.each([
  ["slots in a run", ["10:30-11:00", "10:00-10:30"], ["10:00-10:30 has 1", "10:30-11:00 has 1"]],
  ["two advisers at one time", ["10:00-11:00", "10:00-10:30"], ["10:00-11:00 has 2"]],
  ["staggered hours", ["10:00-11:00", "10:30-11:30"], ["10:00-10:30 has 1", "10:30-11:30 has 1"]],
  [
    "slots shorter than a row",
    ["10:00-10:15", "10:15-10:30", "10:30-10:45"],
    ["10:00-10:30 has 2", "10:30-10:45 has 1"],
  ],
  [
    "a clash with one's own",
    ["10:00-11:00", "10:30-11:00*", "11:00-11:30"],
    ["10:30-11:00 has 1", "11:00-11:30 has 1"],
  ],
])("draws %s without overlap", (_, slots, blocks) => expect(blocksOf(...slots)).toEqual(blocks));
