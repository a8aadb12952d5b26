import { v7 } from "uuid";

/** Ids sort in order of creation, which keeps inserts at the end of an index. */
export const newId = (): string => v7();
