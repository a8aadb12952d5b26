import type { Migration } from "../schemaTools";

export const links: Migration = async () => {};
