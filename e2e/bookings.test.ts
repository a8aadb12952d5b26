import {
  bookingCalls,
  resourceCalls,
  standInCalls,
  type ResourceKind,
} from "@library-patron/contract";
import { expect, test } from "vitest";
import { at } from "../server/src/testing/bookingLibrary";
import type { Person } from "../server/src/testing/person";
import { button, card, field, gone, inspect, openApp, see, startLibrary, tab } from "./support";
import { withoutApi } from "./support/shelf";

async function libraryWithRoom(now?: string) {
  const library = await startLibrary({ now });
  const add = (kind: ResourceKind, name: string, capacity = 1) =>
    library.staff.call(resourceCalls.add, {
      body: { kind, name, capacity, smart: kind === "room" },
    });
  const { id: resourceId } = await add("room", "Oak room", 6);
  const book = (who: Person, start: string, end: string) =>
    who.call(bookingCalls.book, { body: { resourceId, start: at(start), end: at(end) } });
  return { library, add, book, patron: await library.patron() };
}

test("with 1.5 hours booked today, one more hour is refused for the daily limit", async () => {
  const { library, add, book, patron } = await libraryWithRoom();
  await add("room", "Study room 2", 2);
  await add("room", "Study room 3", 4);
  await book(await library.patron(), "12:30", "13:30");
  const page = await openApp(library, { as: patron, path: "/rooms" });

  await button(page, "Oak room, 11:00, Free").click();
  await button(page, "Length: more").click();
  await button(page, "Length: more").click();
  await button(page, /^Book$/).click();
  await see(page, "Check in between 10:50 and 11:15");
  await inspect(page, "booking");
  await button(page, "Back").click();
  await button(page, "Oak room, 11:00–12:30, Yours").waitFor();
  await inspect(page, "rooms");

  await button(page, "Study room 2, 13:00, Free").click();
  await button(page, "Length: more").click();
  await button(page, /^Book$/).click();
  await see(page, "Daily limit reached");
  await inspect(page, "book-refused");
  expect((await patron.call(bookingCalls.list)).results).toHaveLength(1);

  await button(page, "Close").click();
  await field(page, "Free at").fill("13:00");
  await gone(page, "Oak room");
  await button(page, "People: more").click();
  await button(page, "People: more").click();
  await gone(page, "Study room 2");
  await see(page, "Study room 3");
  await inspect(page, "rooms-filtered");
  await tab(page, /Tue/).click();
  await see(page, "Oak room");
});

test("in large text, the filters move into a dialog", async () => {
  const { library, add, patron } = await libraryWithRoom();
  await add("room", "Booth", 1);
  const page = await openApp(library, { as: patron, path: "/rooms", textScale: 2 });
  await see(page, "Booth");
  await button(page, "Filters").click();
  await button(page, "People: more").click();
  await inspect(page, "rooms-filter-dialog");
  await button(page, "Done").click();
  await gone(page, "Booth");
  await see(page, "Oak room");
});

test("a room booked for 10:00 is a no-show at 10:16, and its slot is free", async () => {
  const { library, book, patron } = await libraryWithRoom(at("09:00"));
  await book(patron, "10:00", "11:00");
  const page = await openApp(library, { as: patron });
  await button(card(page, "Oak room"), /Check in between 09:50 and 10:15/).click();
  await button(page, "Extend").waitFor();

  await library.setClock(at("10:16"));
  await page.reload();
  await see(page, "No-show");
  expect(await button(page, "Check in").count()).toBe(0);
  await page.goto(`${library.url}/rooms`);
  await button(page, "Oak room, 10:00, Free").click();
  await button(page, /^Book$/).click();
  await see(page, "and 10:30");
});

test("a room that fails says so and the switch reverts; then extend and release", async () => {
  const { library, book, patron } = await libraryWithRoom();
  const { id } = await book(patron, "10:00", "11:00");
  const page = await openApp(library, { as: patron, path: `/bookings/${id}` });
  const lights = page.getByRole("switch", { name: "Lights" });
  await button(page, "Check in").waitFor();
  expect(await lights.count()).toBe(0);
  await button(page, "Check in").click();

  await library.nobody.call(standInCalls.setRooms, { body: { respond: "fail" } });
  await lights.click();
  await see(page, "Room didn't respond");
  await expect.poll(() => lights.isChecked()).toBe(false);
  await inspect(page, "room-controls");

  await library.nobody.call(standInCalls.setRooms, { body: { respond: "ok" } });
  await lights.click();
  await button(page, "Temperature: more").click();
  await button(page, "Extend").click();
  await see(page, "10:00–11:30");
  await page.reload();
  await see(page, "22 °C");
  expect(await lights.isChecked()).toBe(true);

  await button(page, "Release").click();
  await button(page.getByRole("dialog"), "Release").click();
  await see(page, "Released");
  expect(await lights.count()).toBe(0);
});

test("a booking can be read offline, but not changed", async () => {
  const { library, book, patron } = await libraryWithRoom();
  await book(patron, "11:00", "12:00");
  const page = await openApp(library, { as: patron });
  await see(page, "Oak room");
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain("Oak room");
  await withoutApi(page);
  await page.reload();
  await button(page, /Oak room/).click();
  await see(page, "Offline");
  expect(await button(page, "Release").isDisabled()).toBe(true);
});

test("the grid draws only the PCs in view, and scrolls to the hundredth", async () => {
  const { library, add, patron } = await libraryWithRoom();
  for (let number = 1; number <= 100; number++) await add("pc", `PC ${number}`);
  const page = await openApp(library, { as: patron, path: "/pcs" });
  const lanes = button(page, /, 11:00, Free/);
  await button(page, "PC 2, 11:00, Free").hover();
  expect(await lanes.count()).toBeLessThan(20);

  const last = button(page, "PC 100, 11:00, Free");
  await expect
    .poll(() => page.mouse.wheel(3000, 0).then(() => last.count()), { timeout: 20_000 })
    .toBe(1);
  expect(await lanes.count()).toBeLessThan(20);
  await last.hover();
  const heading = page.getByText("PC 100", { exact: true });
  const centreOf = async (target: typeof last) => {
    const box = await target.boundingBox();
    return box ? box.x + box.width / 2 : NaN;
  };
  await expect
    .poll(async () => Math.abs((await centreOf(heading)) - (await centreOf(last))))
    .toBeLessThan(3);
  await inspect(page, "pcs");
  await last.click();
  await button(page, /^Book$/).click();
  await see(page, "Check in between");
});

test("staff add a room, see who is coming to another, and remove it with a notice", async () => {
  const { library, book, patron } = await libraryWithRoom();
  await book(patron, "11:00", "12:00");
  const page = await openApp(library, { as: library.staff, path: "/staff/resources" });
  await button(page, "Add a room or PC").click();
  await field(page, "Name").fill("Elm room");
  await field(page, "Seats").fill("8");
  await button(page, "Save").click();
  await see(page, "8 seats");
  await inspect(page, "resources");

  await button(page, /Oak room/).click();
  await see(page, patron.user.name);
  await inspect(page, "resource-editor");
  await button(page, "Delete").click();
  await button(page.getByRole("dialog"), "Delete").click();
  await see(page, "Elm room");
  await gone(page, "Oak room");

  const theirs = await openApp(library, { as: patron, path: "/notices" });
  await button(theirs, /Oak room/).click();
  await see(theirs, "Cancelled by the library");
});
