import { cleanIsbn, type CopyStatus } from "@library-patron/contract";
import type { CopyRow } from "../../models/tables/catalogue";
import { scanKeys } from "../../rules/barcodes";
import { Refusal } from "../../rules/refusal";
import type { Scope } from "../library";

export type TitledCopyRow = CopyRow & { title: string; authors: string };

/** The one way in which every channel turns a scan into a copy. */
export async function findCopy({ db }: Scope, scanned: string): Promise<TitledCopyRow> {
  const copies = db
    .selectFrom("copies")
    .innerJoin("items", "items.id", "copies.itemId")
    .selectAll("copies")
    .select(["items.title", "items.authors"]);
  const exact = await copies.where("barcode", "=", scanned.trim()).executeTakeFirst();
  if (exact) return exact;

  const keys = scanKeys(scanned);
  const [match, another] = await copies
    .where((eb) => eb.or([eb("barcode", "in", keys), eb("barcodeKey", "in", keys)]))
    .limit(2)
    .execute();
  if (match && !another) return match;
  throw new Refusal(cleanIsbn(scanned) ? "barcode_is_isbn" : "unknown_barcode");
}

export const loadCopies = ({ db }: Scope, itemId: string): Promise<CopyRow[]> =>
  db.selectFrom("copies").selectAll().where("itemId", "=", itemId).execute();

export async function setCopyStatus(
  { db }: Scope,
  barcode: string,
  status: CopyStatus,
  writtenOff: 0 | 1 = 0,
) {
  await db
    .updateTable("copies")
    .set({ status, writtenOff })
    .where("barcode", "=", barcode)
    .execute();
}
