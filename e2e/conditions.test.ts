import { areaCalls, HOUR, MINUTE, readingCalls, toIso } from "@library-patron/contract";
import { expect, test } from "vitest";
import { button, card, field, inspect, openApp, see, START, startLibrary, tab } from "./support";

const reading = (areaId: string, age: number, noiseDb = 35) => ({
  areaId,
  at: toIso(Date.parse(START) - age),
  aqi: 72,
  noiseDb,
  humidityPct: 45,
  tempC: 28.5,
});

test("acceptance 11: an area whose latest reading is 45 minutes old shows Stale", async () => {
  const library = await startLibrary();
  const add = (name: string) => library.staff.call(areaCalls.create, { body: { name } });
  const [attic, hall] = [await add("Attic"), await add("Hall")];
  const day = Array.from({ length: 96 }, (_, step) =>
    reading(hall.id, (step * HOUR) / 4, 35 + Math.abs(24 - ((step + 24) % 48))),
  );
  const sensor = await library.machine("sensor");
  await sensor.call(readingCalls.post, { body: [reading(attic.id, 45 * MINUTE), ...day] });

  const page = await openApp(library, { as: await library.patron(), path: "/more" });
  await button(page, "Conditions").click();
  await see(card(page, "Attic"), "Stale");
  for (const band of ["Moderate", "Quiet", "Comfortable", "Hot"])
    await see(card(page, "Hall"), band);
  expect(await card(page, "Hall").innerText()).not.toContain("Stale");
  await inspect(page, "conditions-list");

  await card(page, "Hall").getByText("Humidity").click();
  await see(page, "Noise: from 35 to 59 dB");
  await inspect(page, "conditions-area");
  await tab(page, "Temperature").click();
  await see(page, "Temperature: from 28.5 to 28.5 °C");
  await button(page, "Add to favourites").click();
  await see(page, "Remove from favourites");

  await page.goto("/");
  await see(card(page, "Hall"), "Quiet · 35 dB");
  await inspect(page, "conditions-home");
  await button(page, "Hall").click();
  await see(page, "Last 24 hours");
});

test("staff add an area, learn its id and delete it", async () => {
  const library = await startLibrary();
  const page = await openApp(library, { as: library.staff, path: "/staff" });
  await button(page, "Sensor areas").click();
  await button(page, "Add an area").click();
  await field(page, "Name").fill("Map room");
  await button(page, "Save").click();
  await see(page, "Area ID for the sensor gateway");
  await see(page, (await library.staff.call(areaCalls.list)).results[0]!.id);
  await inspect(page, "conditions-editor");

  await button(page, "Delete").click();
  await button(page.getByRole("dialog"), "Delete").click();
  await see(page, "No areas yet");
  await inspect(page, "conditions-staff");
});
