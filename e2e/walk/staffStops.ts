import {
  areaCalls,
  checkInCalls,
  deskCalls,
  eventCalls,
  floorCalls,
  itemCalls,
  machineTokenCalls,
  patronCalls,
  reservationCalls,
  resourceCalls,
  searchCalls,
} from "@library-patron/contract";
import type { Page } from "playwright-core";
import { button, field, type Person } from "../support";
import { first, type Stops } from "./stops";

const patron = (q: string) => async (me: Person) =>
  `/desk/patrons/${first(await me.call(patronCalls.find, { query: { q } })).id}`;

const heldCopy = async (me: Person) => first(await me.call(deskCalls.holds)).copyBarcode ?? "";

async function shelfPin(me: Person) {
  const { id, pins } = first(await me.call(floorCalls.list));
  return `/staff/floors/${id}/pin?id=${first(pins.filter(({ kind }) => kind === "shelf")).id}`;
}

/** Leaves a copy on the hold shelf that nobody wants. */
async function cancelledHold(me: Person) {
  const { id: itemId } = first(
    await me.call(searchCalls.search, { query: { q: "Der Zauberberg" } }),
  );
  const { barcode } = first((await me.call(itemCalls.read, { params: { id: itemId } })).copies);
  const { id } = await me.reserve(itemId);
  await me.call(checkInCalls.checkIn, { body: { barcode } });
  await me.call(reservationCalls.cancel, { params: { id } });
  return "/desk/hold-tasks";
}

async function scan(page: Page, label: string, ...barcodes: string[]) {
  for (const barcode of barcodes) {
    await field(page, label).fill(barcode);
    await page.keyboard.press("Enter");
  }
}

const press = (page: Page, name: string) => button(page, name).first().click();

/** The Staff tab, and all that opens from it. */
export const STAFF_STOPS: Stops = {
  Patrons: "/desk/patrons",
  Patron: [
    { path: patron("Alex") },
    {
      name: "override",
      path: patron("Sam"),
      async act(page, { desk }) {
        await press(page, desk.loan.renew);
        await press(page, desk.override.open);
      },
    },
    { name: "code", path: patron("Sam"), act: (page, { desk }) => press(page, desk.reset.issue) },
  ],
  Copy: [
    { name: "empty", path: "/desk/copy" },
    { path: async (me) => `/desk/copy?barcode=${await heldCopy(me)}` },
  ],
  PendingReturns: "/desk/returns",
  OverdueLoans: "/desk/overdue",
  HoldShelf: [
    { path: "/desk/holds" },
    {
      name: "extend",
      path: "/desk/holds",
      act: (page, { desk }) => press(page, desk.holds.extend),
    },
  ],
  HoldTasks: cancelledHold,
  ReshelveTasks: "/desk/reshelve",
  DropPointTasks: "/desk/drop-points",
  DeskActivity: "/desk/activity",
  DeskSettings: "/desk/settings",
  MachineTokens: [
    { name: "new", path: "/desk/tokens", act: (page, { desk }) => press(page, desk.tokens.new) },
    {
      async path(me) {
        await me.call(machineTokenCalls.issue, {
          body: { name: "North door", role: "drop_point" },
        });
        return "/desk/tokens";
      },
    },
  ],
  CatalogueImport: "/desk/import",
  ManageResources: "/staff/resources",
  EditResource: async (me) => {
    const { results } = await me.call(resourceCalls.list);
    return `/staff/resource/${first(results.filter(({ kind }) => kind === "room")).id}`;
  },
  ManageAreas: "/staff/areas",
  EditArea: async (me) => `/staff/area?id=${first(await me.call(areaCalls.list)).id}`,
  ManageSlots: "/staff/slots",
  OfferSlot: [{ path: "/staff/slot", act: (page, { common }) => press(page, common.save) }],
  ManageEvents: "/staff/events",
  EditEvent: async (me) => `/staff/event/${first(await me.call(eventCalls.list)).id}`,
  EventGuests: async (me) => `/staff/guests/${first(await me.call(eventCalls.list)).id}`,
  ManageFloors: "/staff/floors",
  EditFloor: async (me) => `/staff/floor?id=${first(await me.call(floorCalls.list)).id}`,
  EditPin: [
    { path: shelfPin },
    { name: "marks", path: shelfPin, act: (page, { floors }) => press(page, floors.addRange) },
  ],
  ManageEResources: "/staff/e-resources",
  EditEResource: "/staff/e-resource",
  ManageGuides: "/staff/guides",
  EditGuide: "/staff/guide",
  Inbox: [
    { path: "/staff/messages" },
    {
      name: "reply",
      path: "/staff/messages",
      act: (page, { messages }) => press(page, messages.reply),
    },
  ],
  ContactSettings: "/staff/contact",
  PrintQueue: "/staff/print-queue",
  PrintRates: "/staff/print-rates",
  RequestQueue: [
    { path: "/staff/requests" },
    {
      name: "decision",
      path: "/staff/requests",
      act: (page, { requests }) => press(page, requests.decide.approved),
    },
  ],
  Staff: [
    { path: "/staff" },
    {
      name: "scanned",
      path: "/desk/holds",
      async act(page, { desk }) {
        const held = /\d{6,}/.exec(await page.getByRole("group").first().innerText());
        await page.goto("/staff");
        await scan(page, desk.checkIn.title, "nonsense", held?.[0] ?? "");
      },
    },
  ],
};
