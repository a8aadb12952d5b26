export type MessageTables = object;
