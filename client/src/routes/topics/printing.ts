import { PrintScreen } from "../../screens/printing/PrintScreen";
import { PrintQueueScreen } from "../../screens/printing/PrintQueueScreen";
import { PrintRatesScreen } from "../../screens/printing/PrintRatesScreen";
import type { ScreenTable } from "../screenTable";

export type PrintParams = {
  Print: undefined;
  PrintQueue: undefined;
  PrintRates: undefined;
};

export const printScreens: ScreenTable<PrintParams> = {
  Print: { component: PrintScreen, title: "printing.title", path: "print" },
  PrintQueue: {
    component: PrintQueueScreen,
    title: "printing.queue",
    path: "staff/print-queue",
    staffRow: "print",
  },
  PrintRates: {
    component: PrintRatesScreen,
    title: "printing.editRates",
    path: "staff/print-rates",
    staffRow: "payments",
  },
};
