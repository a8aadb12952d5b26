import type { ItemFormat } from "@library-patron/contract";

export interface Filters {
  format?: ItemFormat;
  yearFrom?: number;
  yearTo?: number;
  available?: "true";
}

/** The range of years counts as one. */
export const countFilters = ({ format, yearFrom, yearTo, available }: Filters): number =>
  [format, yearFrom ?? yearTo, available].filter((value) => value !== undefined).length;
