import {
  areaCalls,
  bookingCalls,
  eventCalls,
  floorCalls,
  resourceCalls,
  SLOT,
  toIso,
} from "@library-patron/contract";
import { pdfOf } from "../../server/src/testing/documents";
import { button, tab, type Person } from "../support";
import { first, type Stops } from "./stops";

async function roomInUse(me: Person) {
  const { results } = await me.call(resourceCalls.list);
  const start = Math.floor(Date.now() / SLOT) * SLOT;
  const resourceId = first(results.filter(({ smart }) => smart)).id;
  const body = { resourceId, start: toIso(start), end: toIso(start + 2 * SLOT) };
  const { id } = await me.call(bookingCalls.book, { body });
  await me.call(bookingCalls.checkIn, { params: { id } });
  return `/bookings/${id}`;
}

/** What patrons use besides the catalogue and their loans. */
export const SERVICE_STOPS: Stops = {
  Rooms: [
    { path: "/rooms" },
    {
      name: "book",
      path: "/rooms",
      async act(page, { bookings }) {
        await page.getByRole("tab").last().click();
        await button(page, `00:00, ${bookings.free}`).first().click();
      },
    },
  ],
  Pcs: "/pcs",
  Booking: [
    { path: async (me) => `/bookings/${first(await me.call(bookingCalls.list)).id}` },
    { name: "controls", as: "staff", path: roomInUse },
  ],
  Conditions: "/conditions",
  Area: async (me) => `/conditions/${first(await me.call(areaCalls.list)).id}`,
  Consultations: "/consultations",
  ConsultWeek: [
    { path: "/consultations/Research data" },
    {
      name: "book",
      path: "/consultations/Research data",
      act: (page, { bookings }) => button(page, `, ${bookings.free}`).first().click(),
    },
  ],
  Events: "/events",
  Event: async (me) => `/events/${first(await me.call(eventCalls.list)).id}`,
  FloorPlan: [
    { path: "/floor-plans" },
    {
      name: "directions",
      async path(me) {
        const pins = (await me.call(floorCalls.list)).results.flatMap((floor) => floor.pins);
        const upstairs = first(pins.filter(({ label }) => label === "Study room 3"));
        return `/floor-plans?pinId=${upstairs.id}`;
      },
    },
  ],
  EResources: "/e-resources",
  Support: "/support",
  Browser: "/browser",
  Contact: [{ path: "/contact" }, { name: "empty", as: "staff", path: "/contact" }],
  Print: [
    { path: "/print" },
    {
      name: "options",
      as: "staff",
      path: "/print",
      async act(page, { printing }) {
        const choosing = page.waitForEvent("filechooser");
        await button(page, printing.choose).click();
        const file = { name: "Thesis_chapter_3_final.pdf", mimeType: "application/pdf" };
        await (await choosing).setFiles({ ...file, buffer: await pdfOf(12) });
        await button(page, printing.send).waitFor();
      },
    },
  ],
  Requests: [
    { path: "/requests" },
    {
      name: "purchase",
      as: "staff",
      path: "/requests",
      act: (page, { requests }) => tab(page, requests.form.purchase).click(),
    },
  ],
};
