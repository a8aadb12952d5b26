import {
  areaCalls,
  DAY,
  homeCalls,
  HOUR,
  MINUTE,
  readingCalls,
  toIso,
} from "@library-patron/contract";
import { expect, test } from "vitest";
import { pruneReadings } from "../controllers/conditions/readings";
import { testLibrary } from "../testing/testLibrary";

async function measuredLibrary() {
  const world = await testLibrary();
  const { id } = await world.staff.call(areaCalls.create, { body: { name: "Reading room" } });
  const sensor = await world.machine("sensor");
  const reading = (age: number, values = {}) => ({
    areaId: id,
    at: toIso(world.clock.now() - age),
    aqi: 20,
    noiseDb: 35.5,
    humidityPct: 45,
    tempC: 21,
    ...values,
  });
  return {
    ...world,
    params: { id },
    sensor,
    reading,
    post: (body: unknown) => sensor.call(readingCalls.post, { body }),
    area: () => world.staff.call(areaCalls.read, { params: { id } }),
  };
}

test("a reading is stale once it is more than 30 minutes old", async () => {
  const { staff, post, reading, area, advance } = await measuredLibrary();
  expect(await area()).toMatchObject({ latest: null, stale: true, history: [] });
  await post(reading(30 * MINUTE));
  expect((await staff.call(areaCalls.list)).results).toMatchObject([
    { latest: reading(30 * MINUTE), stale: false },
  ]);
  advance(1);
  expect((await area()).stale).toBe(true);
});

test("a late reading does not displace a newer one, and a repeated one counts once", async () => {
  const { post, reading, area } = await measuredLibrary();
  await post(reading(0, { aqi: 1 }));
  await post([reading(HOUR, { aqi: 10 }), reading(HOUR, { aqi: 10 }), reading(DAY + 1)]);
  await post([reading(HOUR, { aqi: 10 }), reading(HOUR - MINUTE, { aqi: 20 })]);
  expect(await area()).toMatchObject({ latest: { aqi: 1 }, history: [{ aqi: 15 }, { aqi: 1 }] });
});

test("a batch with an impossible value, a future time or an unknown area is refused whole", async () => {
  const { sensor, reading, area } = await measuredLibrary();
  const errorOf = (bad: object) => sensor.error(readingCalls.post, { body: [reading(0), bad] });
  expect((await errorOf(reading(0, { humidityPct: 101 }))).message).toContain("1.humidityPct");
  expect((await errorOf(reading(0, { tempC: -127 }))).message).toContain("1.tempC");
  expect((await errorOf(reading(-MINUTE))).message).toContain("1.at");
  expect((await errorOf(reading(0, { areaId: "nowhere" }))).code).toBe("unknown_area");
  expect((await area()).latest).toBeNull();
});

test("a batch may hold 1,000 readings and no more", async () => {
  const { sensor, post, reading } = await measuredLibrary();
  const batch = Array.from({ length: 1001 }, (_, index) => reading(index * MINUTE));
  expect(await sensor.refusal(readingCalls.post, { body: batch })).toBe("invalid_input");
  expect(await post(batch.slice(1))).toEqual({ accepted: 1000 });
});

test("only a sensor posts readings, and it can do nothing else", async () => {
  const { sensor, staff, reading } = await measuredLibrary();
  expect(await staff.refusal(readingCalls.post, { body: reading(0) })).toBe("forbidden");
  expect(await sensor.refusal(areaCalls.list)).toBe("forbidden");
});

test("readings go after a week, except an area's last", async () => {
  const { library, db, post, reading, advance } = await measuredLibrary();
  const kept = async () => {
    await pruneReadings(library);
    return (await db.selectFrom("readings").select("at").execute()).length;
  };
  await post([reading(7 * DAY + 1), reading(7 * DAY), reading(0)]);
  expect(await kept()).toBe(2);
  advance(30 * DAY);
  expect(await kept()).toBe(1);
});

test("a favourite is on Home until it is dropped or its area is deleted", async () => {
  const { patron, staff, params } = await measuredLibrary();
  const ana = await patron();
  const favourites = async () => (await ana.call(homeCalls.read)).favouriteAreas;
  await ana.call(areaCalls.addFavourite, { params });
  await ana.call(areaCalls.addFavourite, { params });
  expect(await favourites()).toMatchObject([params]);
  await ana.call(areaCalls.removeFavourite, { params });
  expect(await favourites()).toEqual([]);
  await ana.call(areaCalls.addFavourite, { params });
  await staff.call(areaCalls.remove, { params });
  expect(await favourites()).toEqual([]);
  expect(await ana.refusal(areaCalls.addFavourite, { params })).toBe("not_found");
});
