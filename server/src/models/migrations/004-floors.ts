import type { Migration } from "../schemaTools";

export const floors: Migration = async () => {};
