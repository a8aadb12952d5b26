import {
  accountCalls,
  bookingCalls,
  homeCalls,
  noticeCalls,
  resourceCalls,
} from "@library-patron/contract";
import { expect, test } from "vitest";
import { JOBS } from "../jobs/jobs";
import { at, bookingLibrary } from "../testing/bookingLibrary";

const { checkIn, extend, read, release } = bookingCalls;

test("rooms allow two hours a day and PCs three, counted apart", async () => {
  const { ana, book, refused, resource } = await bookingLibrary();
  const pc = await resource("pc", "PC 1");
  await book(ana, "11:00", "12:30");
  expect(await refused(ana, "14:00", "15:00")).toBe("daily_limit");
  expect(await book(ana, "14:00", "14:30")).toMatchObject({ extendRefusal: "daily_limit" });
  expect(await refused(ana, "11:00", "14:30", pc)).toBe("daily_limit");
  const params = await book(ana, "11:00", "14:00", pc);
  expect(await ana.error(extend, { params })).toMatchObject({
    code: "daily_limit",
    details: { limit: 3 },
  });
});

test("bookings are whole slots that touch but never overlap", async () => {
  const { ana, ben, book, refused, resource } = await bookingLibrary();
  const params = await book(ana, "11:00", "12:00");
  expect(await refused(ben, "11:30", "12:30")).toBe("slot_taken");
  expect(await refused(ana, "11:30", "12:00", await resource("room", "Elm"))).toBe("own_overlap");
  expect(await refused(ben, "13:15", "13:45")).toBe("not_whole_slots");
  expect(await refused(ben, "13:00", "13:00")).toBe("invalid_input");
  expect(await refused(ben, "09:30", "10:30")).toBe("slot_passed");
  await book(ben, "12:30", "13:00");
  expect(await ana.call(extend, { params })).toMatchObject({ end: at("12:30") });
  expect(await ana.refusal(extend, { params })).toBe("slot_taken");
  expect(await ben.refusal(release, { params })).toBe("not_found");
});

test.each([
  ["10:49:59.999", "check_in_too_early"],
  ["10:50", "checked_in"],
  ["11:15", "checked_in"],
  ["11:15:00.001", "booking_closed"],
])("checking in at %s for 11:00 gives %s", async (time, outcome) => {
  const { ana, book, setTime } = await bookingLibrary();
  const params = await book(ana, "11:00", "12:00");
  setTime(time);
  const { body } = await ana.send(checkIn, { params });
  expect(body).toMatchObject(
    outcome === "checked_in" ? { status: outcome } : { error: { code: outcome } },
  );
});

test("a no-show frees the slot in progress, and still counts for the day", async () => {
  const { ana, ben, book, day, setTime } = await bookingLibrary({ now: at("09:00") });
  const params = await book(ana, "10:00", "11:00");
  setTime("10:16");
  expect(await ana.call(read, { params })).toMatchObject({ status: "no_show" });
  expect(await day(ana)).toMatchObject({ minutesLeft: 60, resources: [{ taken: [] }] });
  const late = await book(ben, "10:00", "11:00");
  expect(late.checkInBy).toBe(at("10:31"));
  setTime("10:15");
  expect(await ana.refusal(checkIn, { params })).toBe("booking_closed");
  setTime("10:31");
  await ben.call(checkIn, { params: late });
  setTime("11:00");
  expect(await ben.call(read, { params: late })).toMatchObject({ status: "completed" });
});

test("the job writes down no-shows and nothing else", async () => {
  const { ana, ben, book, db, library, setTime } = await bookingLibrary();
  await ana.call(checkIn, { params: await book(ana, "10:00", "10:30") });
  await book(ben, "10:30", "11:00");
  await book(ben, "11:00", "11:30");
  setTime("11:15");
  for (const job of JOBS) await job.run(library);
  const rows = await db.selectFrom("bookings").select("outcome").orderBy("start").execute();
  expect(rows.map(({ outcome }) => outcome)).toEqual([null, "no_show", null]);
});

test.each([
  ["10:59", 120],
  ["11:00", 90],
  ["11:31", 60],
])("releasing 11:00 to 13:00 at %s leaves %i minutes", async (time, minutesLeft) => {
  const { ana, book, day, setTime } = await bookingLibrary();
  const params = await book(ana, "11:00", "13:00");
  setTime("10:55");
  await ana.call(checkIn, { params });
  setTime(time);
  expect(await ana.call(release, { params })).toMatchObject({ status: "released" });
  expect(await day(ana)).toMatchObject({ minutesLeft, resources: [{ taken: [] }] });
});

test("the seventh day ahead is open to its last slot, by the library's calendar", async () => {
  const { ana, book, refused } = await bookingLibrary({
    settings: { timeZone: "Pacific/Auckland" },
  });
  const params = await book(ana, "2030-01-14T23:30+13:00", "2030-01-15T00:00+13:00");
  expect(await refused(ana, "2030-01-15T00:00+13:00", "2030-01-15T00:30+13:00")).toBe(
    "too_far_ahead",
  );
  expect(await ana.refusal(extend, { params })).toBe("too_far_ahead");
});

test("a booking across local midnight counts on both days", async () => {
  const { ana, book, day } = await bookingLibrary({ settings: { timeZone: "Asia/Kathmandu" } });
  await book(ana, "2030-01-07T22:00+05:45", "2030-01-08T00:30+05:45");
  expect((await day(ana)).minutesLeft).toBe(0);
  expect((await day(ana, "2030-01-08")).minutesLeft).toBe(90);
});

test.each([
  ["2030-03-31", "01:00+01:00", "04:00+02:00", "23:30+02:00", "2030-04-01T00:00+02:00"],
  ["2030-10-27", "02:00+02:00", "03:00+01:00", "23:30+01:00", "2030-10-28T00:00+01:00"],
])("when the clocks change on %s, real time counts", async (date, start, end, last, midnight) => {
  const { ana, book, day, refused } = await bookingLibrary({
    now: `${date}T00:00+02:00`,
    settings: { timeZone: "Europe/Berlin" },
  });
  await book(ana, `${date}T${start}`, `${date}T${end}`);
  expect((await day(ana, date)).minutesLeft).toBe(0);
  expect(await refused(ana, `${date}T${last}`, midnight)).toBe("daily_limit");
  await book(ana, midnight, midnight.replace("T00", "T02"));
});

test("of 50 patrons racing for overlapping slots, one wins", async () => {
  const { patron, request } = await bookingLibrary();
  const racers = [];
  while (racers.length < 50) racers.push(await patron());
  const replies = await Promise.all(
    racers.map((racer, index) =>
      racer.send(bookingCalls.book, request(index % 2 ? "11:00" : "11:30", "12:00")),
    ),
  );
  expect(replies.map(({ status }) => status).sort()).toEqual([200, ...Array(49).fill(409)]);
});

test("the grid filters by people and says only which bookings are your own", async () => {
  const { ana, ben, book, day, resource, room, staff } = await bookingLibrary();
  await resource("room", "Booth", 3);
  const { id, start, end } = await book(ana, "11:00", "12:00");
  const query = { kind: "room", date: "2030-01-07", people: 4 } as const;
  expect((await ben.call(bookingCalls.availability, { query })).resources).toEqual([
    { ...room, taken: [{ start, end, bookingId: null }] },
  ]);
  expect((await day(ana)).resources[1]?.taken).toEqual([{ start, end, bookingId: id }]);
  expect(await ben.refusal(bookingCalls.ofResource, { params: room })).toBe("forbidden");
  expect((await staff.call(bookingCalls.ofResource, { params: room })).results).toMatchObject([
    { attendee: { id: ana.id } },
  ]);
});

test("a change to a room keeps the fields that it does not name", async () => {
  const { room, staff } = await bookingLibrary();
  const change = (body: object) => staff.send(resourceCalls.change, { params: room, body });
  expect((await change({ name: "Ash" })).body).toEqual({ ...room, name: "Ash" });
  expect((await change({ pinId: "nowhere" })).status).toBe(400);
});

test("removing a room tells those who booked it, and costs them nothing", async () => {
  const { ana, book, day, refused, room, staff } = await bookingLibrary();
  const params = await book(ana, "10:00", "12:00");
  expect((await ana.call(homeCalls.read)).bookings).toEqual([params]);
  await staff.call(resourceCalls.remove, { params: room });
  expect((await ana.call(noticeCalls.list)).results).toMatchObject([
    { kind: "booking_cancelled", subjectId: params.id, title: "Oak" },
  ]);
  expect(await ana.call(read, { params })).toMatchObject({ status: "released", cancelled: true });
  expect(await day(ana)).toMatchObject({ minutesLeft: 120, resources: [] });
  expect(await refused(ana, "13:00", "14:00")).toBe("not_found");
});

test("deleting an account frees its slots", async () => {
  const { ana, ben, book } = await bookingLibrary();
  await book(ana, "11:00", "12:00");
  await ana.call(accountCalls.remove);
  expect(await book(ben, "11:00", "12:00")).toMatchObject({ status: "booked" });
});
