import { toIso, type Home, type Notice } from "@library-patron/contract";
import { readUser } from "./accounts/profile";
import { listLiveBookings } from "./bookings/booking";
import { raiseDueNotices } from "./circulation/dueNotices";
import { loanViewer } from "./circulation/loans";
import { listLiveReservations } from "./circulation/reservations";
import { listAreas } from "./conditions/areas";
import { listOwnConsultations } from "./consultations/slots";
import { nextRegisteredEvent } from "./events/events";
import type { CallerScope, Library } from "./library";
import { countUnreadNotices, listNotices } from "./notices";

export async function readHome(library: Library, scope: CallerScope): Promise<Home> {
  const user = await readUser(scope, scope.caller.id);
  const loans = await raiseDueNotices(library, scope, user);
  return {
    now: toIso(scope.now),
    settings: scope.settings,
    user,
    loans: loans.map(loanViewer(scope)),
    reservations: await listLiveReservations(scope, user.id),
    unreadNotices: await countUnreadNotices(scope),
    bookings: await listLiveBookings(scope),
    consultations: await listOwnConsultations(scope),
    nextEvent: await nextRegisteredEvent(scope),
    favouriteAreas: await listAreas(scope, user.favouriteAreaIds),
  };
}

export async function readNotices(library: Library, scope: CallerScope): Promise<Notice[]> {
  await raiseDueNotices(library, scope, await readUser(scope, scope.caller.id));
  return listNotices(scope);
}
