import {
  accountCalls,
  eventCalls as calls,
  homeCalls,
  noticeCalls,
} from "@library-patron/contract";
import { expect, test } from "vitest";
import { at, bookingLibrary } from "../testing/bookingLibrary";
import type { Person } from "../testing/person";

const TOUR = { title: "Tour", capacity: 1, start: at("15:00"), end: at("16:00") };

/** Ana has the one seat; Ben waits, and then Cem. */
async function fullEvent() {
  const library = await bookingLibrary();
  const cem = await library.patron();
  const params = await library.staff.call(calls.add, { body: TOUR });
  const people = [library.ana, library.ben, cem];
  for (const person of people) await person.call(calls.register, { params });
  const statuses = (some = people) =>
    Promise.all(
      some.map(async (person) => (await person.call(calls.registration, { params })).status),
    );
  return { ...library, cem, params, statuses };
}

const noticesOf = async (person: Person) =>
  (await person.call(noticeCalls.list)).results.map(({ kind }) => kind);

test("a cancellation promotes the oldest waitlisted, and coming back joins the end", async () => {
  const { ana, ben, cem, params, staff, statuses } = await fullEvent();
  await ben.call(calls.register, { params });
  expect(await statuses()).toEqual(["registered", "waitlisted", "waitlisted"]);
  expect((await ben.call(homeCalls.read)).nextEvent).toBeNull();
  await ana.call(calls.unregister, { params });
  expect(await statuses()).toEqual(["cancelled", "registered", "waitlisted"]);
  expect([await noticesOf(ben), await noticesOf(cem)]).toEqual([["event_seat"], []]);
  expect((await ben.call(homeCalls.read)).nextEvent).toMatchObject({ id: params.id });
  await ana.call(calls.register, { params });
  expect((await ana.call(calls.list)).results).toMatchObject([
    { registeredCount: 1, waitlistedCount: 2, waitlistPosition: 2 },
  ]);
  const { results } = await staff.call(calls.guests, { params });
  expect(results.map(({ attendee }) => attendee.id)).toEqual([ben.id, cem.id, ana.id]);
});

test("leaving the waitlist promotes nobody", async () => {
  const { ben, params, statuses } = await fullEvent();
  await ben.call(calls.unregister, { params });
  expect(await statuses()).toEqual(["registered", "cancelled", "waitlisted"]);
});

test("added seats go to the waitlist, and taken seats cannot be removed", async () => {
  const { params, staff, statuses } = await fullEvent();
  await staff.call(calls.change, { params, body: { capacity: 2 } });
  expect(await statuses()).toEqual(["registered", "registered", "waitlisted"]);
  expect(await staff.refusal(calls.change, { params, body: { capacity: 1 } })).toBe("seats_taken");
  expect(await staff.refusal(calls.change, { params, body: { end: TOUR.start } })).toBe(
    "invalid_input",
  );
});

test("a deleted account's seat goes to the next in line", async () => {
  const { ana, ben, cem, statuses } = await fullEvent();
  await ana.call(accountCalls.remove);
  expect(await statuses([ben, cem])).toEqual(["registered", "waitlisted"]);
});

test("cancelling an event tells the registered and the waiting", async () => {
  const { ana, cem, params, staff } = await fullEvent();
  await staff.call(calls.cancel, { params });
  for (const person of [ana, cem]) expect(await noticesOf(person)).toEqual(["event_cancelled"]);
  expect(await ana.call(calls.read, { params })).toMatchObject({ cancelled: true });
  expect((await ana.call(calls.list)).results).toEqual([]);
  expect(await ana.refusal(calls.register, { params })).toBe("event_cancelled");
});

test.each([{ start: at("14:00") }, { end: at("17:00") }, { location: "Annex" }])(
  "changing an event to %o tells the registered and the waiting",
  async (body) => {
    const { ana, ben, cem, params, staff } = await fullEvent();
    await ben.call(calls.unregister, { params });
    const { start } = await staff.call(calls.change, { params, body });
    expect((await ana.call(noticeCalls.list)).results).toMatchObject([
      { kind: "event_changed", subjectId: params.id, at: start },
    ]);
    expect([await noticesOf(ben), await noticesOf(cem)]).toEqual([[], ["event_changed"]]);
  },
);

test("saving an event with its time and place as they were tells nobody", async () => {
  const { ana, params, staff } = await fullEvent();
  await staff.call(calls.change, { params, body: { ...TOUR, title: "Grand tour", location: "" } });
  expect(await noticesOf(ana)).toEqual([]);
});

test("an event closes at its end", async () => {
  const { ana, params, setTime, staff } = await fullEvent();
  setTime("16:00");
  expect(await staff.refusal(calls.register, { params })).toBe("event_over");
  expect((await ana.call(homeCalls.read)).nextEvent).toBeNull();
});

test("of 50 patrons racing for one seat, one wins and the others wait", async () => {
  const { patron, staff } = await bookingLibrary();
  const params = await staff.call(calls.add, { body: TOUR });
  const racers = [];
  while (racers.length < 50) racers.push(await patron());
  const answers = await Promise.all(racers.map((racer) => racer.call(calls.register, { params })));
  expect(answers.map(({ status }) => status).sort()).toEqual([
    "registered",
    ...Array(49).fill("waitlisted"),
  ]);
});
