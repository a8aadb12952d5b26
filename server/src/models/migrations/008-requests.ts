import type { Migration } from "../schemaTools";

export const requests: Migration = async () => {};
