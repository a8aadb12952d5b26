import { BorrowScreen } from "../../screens/borrow/BorrowScreen";
import { ItemScreen } from "../../screens/item/ItemScreen";
import { LoanScreen } from "../../screens/loans/LoanScreen";
import { RenewAllScreen } from "../../screens/loans/RenewAllScreen";
import { ReservationScreen } from "../../screens/reservations/ReservationScreen";
import type { ScreenTable } from "../screenTable";

export type LoanParams = {
  Item: { id: string };
  Loan: { id: string };
  Reservation: { id: string };
  Borrow: { itemId?: string } | undefined;
  RenewAll: undefined;
};

export const loanScreens: ScreenTable<LoanParams> = {
  Item: { component: ItemScreen, title: "item.title", path: "items/:id" },
  Loan: { component: LoanScreen, title: "loans.title", path: "loans/:id" },
  Reservation: {
    component: ReservationScreen,
    title: "reservations.title",
    path: "reservations/:id",
  },
  Borrow: { component: BorrowScreen, title: "borrow.borrow", path: "borrow" },
  RenewAll: { component: RenewAllScreen, title: "loans.renewAll", path: "renew" },
};
