import type { Migration } from "../schemaTools";

export const conditions: Migration = async () => {};
