import type { Migration } from "../schemaTools";

export const events: Migration = async () => {};
