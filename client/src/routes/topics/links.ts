import type { ScreenTable } from "../screenTable";

export type LinkParams = {
  EResources: undefined;
  Support: undefined;
};

export const linkScreens: ScreenTable<LinkParams> = {};
