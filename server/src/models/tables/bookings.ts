export type BookingTables = object;
