import { checkInCalls, itemCalls, loanCalls, reservationCalls } from "@library-patron/contract";
import { checkIn } from "../controllers/circulation/checkIn";
import { readCopy, readItem } from "../controllers/circulation/items";
import { borrow } from "../controllers/circulation/lending";
import { listLoanHistory, listOpenLoans, readOwnLoan } from "../controllers/circulation/loans";
import { renewOwnLoan } from "../controllers/circulation/renewing";
import { listLiveReservations, readOwnReservation } from "../controllers/circulation/reservations";
import { cancelReservation, placeReservation } from "../controllers/circulation/reserving";
import { setReturnRequest } from "../controllers/circulation/returnRequests";
import type { Routes } from "./http/api";

export const circulationRoutes: Routes = (api) => {
  api.read(itemCalls.read, (scope, { params }) => readItem(scope, params.id));
  api.read(itemCalls.readCopy, (scope, { params }) => readCopy(scope, params.barcode));

  api.action(loanCalls.borrow, (scope, { body }) => borrow(scope, body));
  api.read(loanCalls.list, async (scope) => ({
    results: await listOpenLoans(scope, scope.caller.id),
  }));
  api.read(loanCalls.history, (scope, { query }) => listLoanHistory(scope, query));
  api.read(loanCalls.read, (scope, { params }) => readOwnLoan(scope, params.id));
  api.action(loanCalls.renew, (scope, { params }) => renewOwnLoan(scope, params.id));
  api.action(loanCalls.requestReturn, (scope, { params }) =>
    setReturnRequest(scope, params.id, true),
  );
  api.action(loanCalls.withdrawReturn, (scope, { params }) =>
    setReturnRequest(scope, params.id, false),
  );

  api.action(reservationCalls.place, (scope, { body }) => placeReservation(scope, body));
  api.read(reservationCalls.list, async (scope) => ({
    results: await listLiveReservations(scope, scope.caller.id),
  }));
  api.read(reservationCalls.read, (scope, { params }) => readOwnReservation(scope, params.id));
  api.action(reservationCalls.cancel, (scope, { params }) => cancelReservation(scope, params.id));

  api.action(checkInCalls.checkIn, (scope, { body }) => checkIn(scope, body));
};
