import type { ScreenTable } from "../screenTable";

export type AccountParams = {
  Profile: undefined;
  LibraryCard: undefined;
  Notices: undefined;
};

export const accountScreens: ScreenTable<AccountParams> = {};
