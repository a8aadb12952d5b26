export type ConditionTables = object;
