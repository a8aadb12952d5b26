import * as z from "zod";
import { call } from "../call";
import { instant } from "../primitives";
import { userSchema } from "./accounts";
import { bookingsAtHome } from "./bookings";
import { conditionsAtHome } from "./conditions";
import { consultationsAtHome } from "./consultations";
import { eventsAtHome } from "./events";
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
  ...bookingsAtHome,
  ...consultationsAtHome,
  ...eventsAtHome,
  ...conditionsAtHome,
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
