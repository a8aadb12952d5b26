import {
  demoCalls,
  itemCalls,
  loanCalls,
  reservationCalls,
  searchCalls,
  type Loan,
  type Reservation,
} from "@library-patron/contract";
import { api } from "./api";
import { act, read, readPages } from "./endpoints";
import { updateHome } from "./home";

// One action can change a loan, a queue and a count at once, so every read reloads with Home.
export const loansApi = api.injectEndpoints({
  endpoints: (build) => ({
    searchCatalogue: readPages(build, searchCalls.search, ["Home"]),
    item: read(build, itemCalls.read, ["Home"]),
    loan: read(build, loanCalls.read, ["Home"]),
    loanHistory: readPages(build, loanCalls.history, ["Home"]),
    reservation: read(build, reservationCalls.read, ["Home"]),
    demoCopies: read(build, demoCalls.copies, ["Home"]),
    borrow: act(build, loanCalls.borrow),
    renew: act(build, loanCalls.renew),
    requestReturn: act(build, loanCalls.requestReturn),
    withdrawReturn: act(build, loanCalls.withdrawReturn),
    reserve: act(build, reservationCalls.place),
    cancelReservation: act(build, reservationCalls.cancel),
    moveLibrary: act(build, demoCalls.moveLibrary),
  }),
});

/** Puts an action's answer on screen and in the saved copy, even if the reload never arrives. */
export const keepLoan = (loan: Loan) =>
  updateHome((home) => {
    home.loans = [...home.loans.filter(({ id }) => id !== loan.id), loan].sort(
      (a, b) => Date.parse(a.dueAt) - Date.parse(b.dueAt),
    );
  });

/** Like `keepLoan`. Home holds only the reservations that are waiting or ready. */
export const keepReservation = (reservation: Reservation) =>
  updateHome((home) => {
    home.reservations = home.reservations.filter(({ id }) => id !== reservation.id);
    if (reservation.status === "waiting" || reservation.status === "ready")
      home.reservations.push(reservation);
  });
