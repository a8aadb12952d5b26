import type { CopyRow } from "../../models/tables/catalogue";
import { insertRows } from "../../models/catalogue/insertRows";
import { flag } from "../../models/flags";
import type { Db, Engine } from "../../models/store";
import { storedBarcodeKey } from "../../rules/barcodes";
import { type Problem, quoted } from "../problems";
import type { ExportedCopy } from "../records";
import { inChunks } from "./chunks";
import { lentAmong } from "./circulation";
import { mirrorCopy } from "./copyRules";
import type { Incoming } from "./run";

export interface PlacedCopy {
  exported: ExportedCopy;
  itemId: string;
  record: Incoming;
}

export interface CopyPlan {
  added: CopyRow[];
  changed: { before: CopyRow; after: CopyRow; placed: PlacedCopy }[];
  /** By barcode. */
  conflicts: Map<string, Problem>;
}

export async function storedCopies(db: Db, barcodes: string[]) {
  const copies = await inChunks(barcodes, (chunk) =>
    db.selectFrom("copies").selectAll().where("barcode", "in", chunk).execute(),
  );
  return new Map(copies.map((copy) => [copy.barcode, copy]));
}

const newCopy = ({ exported, itemId }: PlacedCopy): CopyRow => ({
  barcode: exported.barcode,
  volume: exported.volume,
  shelfMark: exported.shelfMark,
  location: exported.location,
  status: exported.status,
  barcodeKey: storedBarcodeKey(exported.barcode),
  itemId,
  loanable: flag(exported.loanable),
  writtenOff: 0,
  exportedStatus: exported.status,
});

const differs = (a: CopyRow, b: CopyRow) =>
  (Object.keys(a) as (keyof CopyRow)[]).some((column) => a[column] !== b[column]);

export async function planCopies(
  db: Db,
  copies: PlacedCopy[],
  stored: Map<string, CopyRow>,
): Promise<CopyPlan> {
  const lent = await lentAmong(db, [...stored.values()]);
  const plan: CopyPlan = { added: [], changed: [], conflicts: new Map() };
  for (const placed of copies) {
    const { barcode } = placed.exported;
    const before = stored.get(barcode);
    if (!before) {
      plan.added.push(newCopy(placed));
      continue;
    }
    const { copy: after, conflict } = mirrorCopy(
      before,
      placed.exported,
      placed.itemId,
      lent.has(barcode),
    );
    if (differs(before, after)) plan.changed.push({ before, after, placed });
    if (conflict) {
      const { position, title } = placed.record;
      const message = `Copy ${quoted(barcode)} ${conflict}`;
      plan.conflicts.set(barcode, {
        code: "conflict",
        message,
        barcode,
        record: position,
        title: title.item.title,
      });
    }
  }
  return plan;
}

/** A plan is made without the lock, so what it changes may have been lent or held since. */
export async function refreshPlan(db: Db, plan: CopyPlan): Promise<CopyPlan> {
  const copies = plan.changed.map(({ placed }) => placed);
  const stored = await storedCopies(
    db,
    copies.map(({ exported }) => exported.barcode),
  );
  const fresh = await planCopies(db, copies, stored);
  const standing = [...plan.conflicts].filter(([barcode]) => !stored.has(barcode));
  return {
    added: [...plan.added, ...fresh.added],
    changed: fresh.changed,
    conflicts: new Map([...standing, ...fresh.conflicts]),
  };
}

export async function writeCopies(db: Db, engine: Engine, { added, changed }: CopyPlan) {
  await insertRows(db, engine, "copies", added);
  for (const { after } of changed) {
    const { barcode, ...columns } = after;
    await db.updateTable("copies").set(columns).where("barcode", "=", barcode).execute();
  }
}
