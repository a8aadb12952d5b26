import { homeCalls } from "@library-patron/contract";
import { expect, test } from "vitest";
import { testLibrary } from "../testing/testLibrary";
import { seedBookings } from "./bookings";

test("the demo's first patron has a booking, a consultation and an event coming up", async () => {
  const { library, patron, staff } = await testLibrary();
  const [first, second] = [await patron(), await patron()];
  await seedBookings(library, { staff: staff.user, patrons: [first.user, second.user] });
  expect(await first.call(homeCalls.read)).toMatchObject({
    bookings: [{ status: "booked" }],
    consultations: [{ status: "booked" }],
    nextEvent: { ownStatus: "registered" },
  });
});
