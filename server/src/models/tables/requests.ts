import type { ItemRequest } from "@library-patron/contract";

export type RequestRow = Omit<ItemRequest, "createdAt"> & { createdAt: number };

export interface RequestTables {
  requests: RequestRow;
}
