export const conditionRefusals = {} as const;
export const conditionsAtHome = {};
