import type { Settings } from "../topics/settings";

interface PrintOrder {
  pages: number;
  copies: number;
  colour: boolean;
  duplex: boolean;
}

type PrintRates = Pick<Settings, "printCentsMono" | "printCentsColour">;

/** Each copy starts on a new sheet, so an odd last page is rounded up in every copy. */
const printSheets = ({ pages, copies, duplex }: PrintOrder): number =>
  (duplex ? Math.ceil(pages / 2) : pages) * copies;

/** In cents. */
export const printCost = (order: PrintOrder, rates: PrintRates): number =>
  printSheets(order) * (order.colour ? rates.printCentsColour : rates.printCentsMono);
