import type { ScreenTable } from "../screenTable";

export type DeskParams = {
  Patron: { id: string };
};

export const deskScreens: ScreenTable<DeskParams> = {};
