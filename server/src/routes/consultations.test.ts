import {
  accountCalls,
  consultationCalls as calls,
  homeCalls,
  noticeCalls,
  patronCalls,
} from "@library-patron/contract";
import { expect, test } from "vitest";
import { at, bookingLibrary } from "../testing/bookingLibrary";

const slot = (start: string, end: string) => ({
  body: { topic: "Citing", start: at(start), end: at(end) },
});

async function booked() {
  const library = await bookingLibrary();
  const adviser = await library.patron({ role: "staff" });
  const params = await adviser.call(calls.offer, slot("14:00", "14:30"));
  await library.ana.call(calls.book, { params, body: { notes: "My thesis" } });
  const open = async () => (await library.ben.call(calls.week)).results;
  return { ...library, adviser, params, open };
}

test("a booked slot is its patron's and staff's to see, and nobody else's", async () => {
  const { ana, ben, open, params, staff } = await booked();
  expect((await ana.call(homeCalls.read)).consultations).toMatchObject([
    { status: "booked", notes: "My thesis" },
  ]);
  expect((await staff.call(calls.schedule)).results).toMatchObject([{ attendee: { id: ana.id } }]);
  expect(await open()).toEqual([]);
  expect((await ben.call(calls.topics)).results).toEqual([]);
  expect(await ben.refusal(calls.book, { params, body: {} })).toBe("consultation_unavailable");
  expect(await ben.refusal(calls.cancel, { params })).toBe("not_found");
});

test("cancelling works until exactly 2 hours before, and reopens the slot", async () => {
  const { ana, ben, open, params, setTime } = await booked();
  setTime("12:00:00.001");
  expect(await ana.refusal(calls.cancel, { params })).toBe("too_late_to_cancel");
  setTime("12:00");
  await ana.call(calls.cancel, { params });
  expect(await open()).toEqual([params]);
  expect((await ben.call(calls.topics)).results).toEqual([
    { topic: "Citing", nextStart: params.start },
  ]);
  setTime("14:00");
  expect(await ben.refusal(calls.book, { params, body: {} })).toBe("consultation_unavailable");
});

test("nobody is in two consultations at once", async () => {
  const { adviser, ana, staff } = await booked();
  expect(await adviser.refusal(calls.offer, slot("14:15", "15:00"))).toBe("consultation_overlap");
  const params = await staff.call(calls.offer, slot("14:15", "15:00"));
  expect(await ana.refusal(calls.book, { params, body: {} })).toBe("consultation_overlap");
});

test.each(["withdraws the slot", "deletes their account"])(
  "the patron hears when the adviser %s",
  async (how) => {
    const { adviser, ana, open, params } = await booked();
    await (how.startsWith("withdraws")
      ? adviser.call(calls.withdraw, { params })
      : adviser.call(accountCalls.remove));
    expect((await ana.call(noticeCalls.list)).results).toMatchObject([
      { kind: "consultation_cancelled", at: params.start },
    ]);
    expect((await ana.call(calls.list)).results).toEqual([]);
    expect(await open()).toEqual([]);
  },
);

test("deleting the patron's account reopens the slot without their notes", async () => {
  const { ana, open, params } = await booked();
  await ana.call(accountCalls.remove);
  expect(await open()).toEqual([params]);
});

test("of 50 patrons racing for a slot, one wins", async () => {
  const { patron, staff } = await bookingLibrary();
  const params = await staff.call(calls.offer, slot("14:00", "14:30"));
  const racers = [];
  while (racers.length < 50) racers.push(await patron());
  const replies = await Promise.all(
    racers.map((racer) => racer.send(calls.book, { params, body: {} })),
  );
  expect(replies.map(({ status }) => status).sort()).toEqual([200, ...Array(49).fill(409)]);
});

test("an adviser who is no longer staff has no slots left to book or to keep", async () => {
  const { adviser, ana, open, staff } = await booked();
  await adviser.call(calls.offer, slot("15:00", "15:30"));
  await staff.call(patronCalls.changeStanding, { params: adviser.user, body: { role: "patron" } });
  expect(await open()).toEqual([]);
  expect((await ana.call(calls.list)).results).toEqual([]);
  expect((await ana.call(noticeCalls.list)).results).toMatchObject([
    { kind: "consultation_cancelled" },
  ]);
});
