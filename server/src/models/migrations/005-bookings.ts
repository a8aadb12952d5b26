import type { Migration } from "../schemaTools";

export const bookings: Migration = async () => {};
