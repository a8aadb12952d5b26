import type { ScreenTable } from "../screenTable";

export type FloorParams = {
  FloorPlan: { pinId?: string } | undefined;
};

export const floorScreens: ScreenTable<FloorParams> = {};
