import * as z from "zod";
import { call } from "../call";
import { instant } from "../primitives";
import { userSchema } from "./accounts";
import { ownBookingSchema } from "./bookings";
import { areaSchema } from "./conditions";
import { consultSlotSchema } from "./consultations";
import { eventSchema } from "./events";
import { loanSchema } from "./loans";
import { reservationSchema } from "./reservations";
import { settingsSchema } from "./settings";

const homeSchema = z.object({
  now: instant.describe("The server's time"),
  user: userSchema,
  settings: settingsSchema,
  loans: z.array(loanSchema),
  reservations: z.array(reservationSchema),
  unreadNotices: z.number(),
  bookings: z.array(ownBookingSchema),
  consultations: z.array(consultSlotSchema),
  nextEvent: eventSchema.nullable().describe("The next one at which you have a seat"),
  favouriteAreas: z.array(areaSchema),
});
export type Home = z.output<typeof homeSchema>;

export const homeCalls = {
  read: call({
    method: "GET",
    path: "/home",
    summary: "Everything of yours that is current, in one round trip",
    access: "signed_in",
    answer: homeSchema,
  }),
};
