import type { ScreenTable } from "../screenTable";

export type LoanParams = {
  Item: { id: string };
  Loan: { id: string };
  Reservation: { id: string };
  Borrow: { itemId?: string } | undefined;
};

export const loanScreens: ScreenTable<LoanParams> = {};
