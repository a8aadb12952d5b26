import type { Migration } from "../schemaTools";

export const printing: Migration = async () => {};
