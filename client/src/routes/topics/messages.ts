import type { ScreenTable } from "../screenTable";

export type MessageParams = {
  Contact: undefined;
};

export const messageScreens: ScreenTable<MessageParams> = {};
