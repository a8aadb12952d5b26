import type { Offer } from "@library-patron/contract";
import type { CopyRow } from "../../models/tables/catalogue";
import { limitRefusal, selfCheckoutRefusal } from "../../rules/borrowing";
import { isLendable, reserveRefusal, sameTitle } from "../../rules/reserving";
import { loadUser } from "../accounts/profile";
import type { CallerScope } from "../library";
import { loadOpenLoans } from "./loans";
import { isWaiting } from "./reservations";

/** What the caller may do with each volume, by the same rules that the actions enforce. */
export async function offersOn(
  scope: CallerScope,
  itemId: string,
  allCopies: CopyRow[],
): Promise<Offer[]> {
  const { db, now, settings, caller } = scope;
  const patron = await loadUser(scope, caller.id);
  const openLoans = await loadOpenLoans(scope, caller.id);
  const live = await db
    .selectFrom("reservations")
    .selectAll()
    .where("itemId", "=", itemId)
    .where("closedAt", "is", null)
    .execute();
  const barred =
    selfCheckoutRefusal(patron, settings) ?? limitRefusal({ patron, openLoans, settings, now });

  const volumes = new Map<string, CopyRow[]>();
  for (const copy of allCopies) {
    if (!volumes.has(copy.volume)) volumes.set(copy.volume, []);
    volumes.get(copy.volume)?.push(copy);
  }

  return [...volumes].map(([volume, copies]) => {
    const queue = live.filter((reservation) => reservation.volume === volume);
    const reservation = queue.find(({ userId }) => userId === caller.id);
    const loan = openLoans.find((open) => sameTitle(open, { itemId, volume }));
    const availableCount = copies.filter(isLendable).length;
    const absent = copies.some((copy) => copy.loanable) ? "copy_on_loan" : "not_for_loan";
    return {
      volume: volume || null,
      availableCount,
      queueLength: queue.filter(isWaiting).length,
      borrowRefusal:
        availableCount > 0 || reservation?.status === "ready" ? (barred ?? null) : absent,
      reserveRefusal:
        reserveRefusal({ copies, hasLoan: !!loan, hasReservation: !!reservation }) ?? null,
      loanId: loan?.id ?? null,
      reservationId: reservation?.id ?? null,
    };
  });
}
