export const ROW_HEIGHT = 48;
/** The grid and its text grow no further, so that a phone still shows more than one column. */
export const MAX_GRID_SCALE = 1.4;

/** Positions are in rows from the top of the day, and may be fractional. */
export interface GridBlock {
  row: number;
  rows: number;
  look: "free" | "offered" | "taken" | "own";
  text?: string;
  spoken: string;
  onPress?: () => void;
}

export interface GridColumn {
  key: string;
  label: string;
  detail?: string;
  /** Where the present lies: below zero on a later day, past the last row on an earlier one. */
  nowRow: number;
  /** Called only for the columns in view. */
  blocks: () => GridBlock[];
}
