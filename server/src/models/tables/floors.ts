export type FloorTables = object;
