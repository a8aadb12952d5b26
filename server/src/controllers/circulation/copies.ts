import { cleanIsbn, type CopyStatus } from "@library-patron/contract";
import { prebuilt } from "../../models/prebuilt";
import type { Db } from "../../models/store";
import type { CopyRow } from "../../models/tables/catalogue";
import { scanKeys } from "../../rules/barcodes";
import { Refusal } from "../../rules/refusal";
import type { Scope } from "../library";

export type TitledCopyRow = CopyRow & { title: string; authors: string };

const titledCopies = (db: Db) =>
  db
    .selectFrom("copies")
    .innerJoin("items", "items.id", "copies.itemId")
    .selectAll("copies")
    .select(["items.title", "items.authors"]);

const copiesWithBarcode = prebuilt((db, barcode: string) =>
  titledCopies(db).where("barcode", "=", barcode),
);

/** The one way in which every channel turns a scan into a copy. */
export async function findCopy({ db }: Scope, scanned: string): Promise<TitledCopyRow> {
  const [exact] = await copiesWithBarcode(db, scanned.trim());
  if (exact) return exact;

  const keys = scanKeys(scanned);
  const [match, another] = await titledCopies(db)
    .where((eb) => eb.or([eb("barcode", "in", keys), eb("barcodeKey", "in", keys)]))
    .limit(2)
    .execute();
  if (match && !another) return match;
  throw new Refusal(cleanIsbn(scanned) ? "barcode_is_isbn" : "unknown_barcode");
}

export const loadCopies = ({ db }: Scope, itemId: string): Promise<CopyRow[]> =>
  db.selectFrom("copies").selectAll().where("itemId", "=", itemId).execute();

const updateCopy = prebuilt((db, barcode: string, change: Pick<CopyRow, "status" | "writtenOff">) =>
  db.updateTable("copies").set(change).where("barcode", "=", barcode),
);

export const setCopyStatus = (
  { db }: Scope,
  barcode: string,
  status: CopyStatus,
  writtenOff: 0 | 1 = 0,
) => updateCopy(db, barcode, { status, writtenOff });
