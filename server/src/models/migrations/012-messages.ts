import type { Migration } from "../schemaTools";

export const messages: Migration = async () => {};
