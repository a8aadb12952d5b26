import { DAY, HOUR, MINUTE } from "@library-patron/contract";
import { settleNoShows } from "../controllers/bookings/records";
import { inTransaction } from "../controllers/library";
import type { Job } from "./job";

export const bookingJobs: Job[] = [
  {
    name: "settle-no-shows",
    everyMs: MINUTE,
    run: (library) => inTransaction(library, settleNoShows),
  },
  {
    name: "forget-room-commands",
    everyMs: HOUR,
    run: (library) =>
      inTransaction(library, ({ db, now }) =>
        db
          .deleteFrom("roomCommands")
          .where("sentAt", "<", now - 7 * DAY)
          .execute(),
      ),
  },
];
