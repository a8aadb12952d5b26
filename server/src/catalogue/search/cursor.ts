import { Refusal } from "../../rules/refusal";

/** The last result shown, so that titles imported or borrowed meanwhile shift no page. */
export interface Cursor {
  tier: number;
  rank: number;
  /** The first page's count, which later pages repeat. */
  counted: number;
}

export const writeCursor = ({ tier, rank, counted }: Cursor) => `${tier}-${rank}-${counted}`;

export function readCursor(text: string): Cursor {
  if (!/^\d-\d{1,15}-\d{1,4}$/.test(text))
    throw Refusal.ofField("cursor", "Not a cursor of this list");
  const [tier = 0, rank = 0, counted = 0] = text.split("-").map(Number);
  return { tier, rank, counted };
}
