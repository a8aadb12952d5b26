import type { Migration } from "../schemaTools";

export const consultations: Migration = async () => {};
