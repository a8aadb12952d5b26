import type { ScreenTable } from "../screenTable";

export type EventParams = {
  Events: undefined;
  Event: { id: string };
};

export const eventScreens: ScreenTable<EventParams> = {};
