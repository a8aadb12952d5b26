export type ColumnWidth = "narrow" | "normal" | "wide";

const MAX_WIDTHS = { narrow: "max-w-md", normal: "max-w-2xl", wide: "max-w-7xl" };

/** The classes of the centred column that a screen's content stands in. */
export const column = (width: ColumnWidth = "normal"): string =>
  `w-full self-center px-4 ${MAX_WIDTHS[width]}`;
