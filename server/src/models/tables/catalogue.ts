import type { CopyStatus, ItemFormat } from "@library-patron/contract";
import type { Generated, Selectable } from "kysely";
import type { Flag } from "../flags";

interface Items {
  id: string;
  title: string;
  originalTitle: string | null;
  /** JSON arrays. */
  authors: string;
  subjects: string;
  isbn: string | null;
  format: ItemFormat;
  year: number | null;
  onlineUrl: string | null;
}
export type ItemRow = Selectable<Items>;

interface Copies {
  barcode: string;
  /** The barcode as lenient lookups see it; null when that is the barcode itself. */
  barcodeKey: string | null;
  itemId: string;
  /** Empty for a copy without a volume label. */
  volume: Generated<string>;
  status: CopyStatus;
  loanable: Flag;
  shelfMark: Generated<string>;
  location: Generated<string>;
  /** Lost by a borrower here, so no import may revive it. */
  writtenOff: Generated<Flag>;
  /** What the last export said. A status is applied only when the export changes its mind. */
  exportedStatus: Generated<Exclude<CopyStatus, "on_hold">>;
}
export type CopyRow = Selectable<Copies>;

/** How import and search know an item. The item's id is `serial` as text. */
export interface ListingRow {
  serial: number;
  /** The exporting system's own id. */
  sourceId: string | null;
  /** Fingerprints of the edition, and of the whole description. */
  descriptionKey: number;
  contentKey: number;
  rank: number;
  tokens: string;
}

export interface CatalogueTables {
  listings: ListingRow;
  items: Items;
  copies: Copies;
}
