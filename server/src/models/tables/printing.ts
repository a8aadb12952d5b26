export type PrintTables = object;
