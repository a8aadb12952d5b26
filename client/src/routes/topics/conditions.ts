import type { ScreenTable } from "../screenTable";

export type ConditionParams = {
  Conditions: undefined;
  Area: { id: string };
};

export const conditionScreens: ScreenTable<ConditionParams> = {};
