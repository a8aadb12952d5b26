import { toIso, type Home } from "@library-patron/contract";
import { readUser } from "./accounts/profile";
import { bookingsForHome } from "./bookings/forHome";
import { listOpenLoans } from "./circulation/loans";
import { listLiveReservations } from "./circulation/reservations";
import { conditionsForHome } from "./conditions/forHome";
import { consultationsForHome } from "./consultations/forHome";
import { eventsForHome } from "./events/forHome";
import type { CallerScope } from "./library";
import { listNotices } from "./notices";

export async function readHome(scope: CallerScope): Promise<Home> {
  const { now, settings, caller } = scope;
  return {
    now: toIso(now),
    settings,
    user: await readUser(scope, caller.id),
    loans: await listOpenLoans(scope, caller.id),
    reservations: await listLiveReservations(scope, caller.id),
    unreadNotices: (await listNotices(scope)).filter((notice) => !notice.read).length,
    ...(await bookingsForHome(scope)),
    ...(await consultationsForHome(scope)),
    ...(await eventsForHome(scope)),
    ...(await conditionsForHome(scope)),
  };
}
