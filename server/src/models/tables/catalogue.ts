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
}
export type CopyRow = Selectable<Copies>;

export interface CatalogueTables {
  items: Items;
  copies: Copies;
}
