export type LinkTables = object;
