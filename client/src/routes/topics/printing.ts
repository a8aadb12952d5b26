import type { ScreenTable } from "../screenTable";

export type PrintParams = {
  Print: undefined;
};

export const printScreens: ScreenTable<PrintParams> = {};
