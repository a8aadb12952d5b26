import {
  toIsoOrNull,
  type CatalogueItem,
  type Copy,
  type ItemSummary,
  type TitledCopy,
} from "@library-patron/contract";
import type { CopyRow, ItemRow } from "../../models/tables/catalogue";
import { alphabetically } from "../../rules/alphabet";
import { notFound } from "../../rules/refusal";
import { isLendable } from "../../rules/reserving";
import { copyLocator } from "../floors/locateCopies";
import type { CallerScope, Scope } from "../library";
import { findCopy } from "./copies";
import { openLoanOf } from "./loans";
import { offersOn } from "./offers";

export const loadItem = ({ db }: Scope, id: string): Promise<ItemRow> =>
  db.selectFrom("items").selectAll().where("id", "=", id).executeTakeFirstOrThrow(notFound);

export function itemSummary(
  item: ItemRow,
  counts: Pick<ItemSummary, "copyCount" | "availableCount">,
): ItemSummary {
  return {
    ...item,
    ...counts,
    authors: JSON.parse(item.authors) as string[],
    subjects: JSON.parse(item.subjects) as string[],
  };
}

async function copyViewer(scope: Scope) {
  const locate = await copyLocator(scope);
  return (copy: CopyRow, dueAt: number | null): Copy => ({
    ...copy,
    ...locate(copy),
    loanable: copy.loanable === 1,
    volume: copy.volume || null,
    dueAt: toIsoOrNull(dueAt),
  });
}

export async function readCopy(scope: Scope, scanned: string): Promise<TitledCopy> {
  const copy = await findCopy(scope, scanned);
  const loan = await openLoanOf(scope, copy.barcode);
  return { ...(await copyViewer(scope))(copy, loan?.dueAt ?? null), title: copy.title };
}

export async function readItem(scope: CallerScope, id: string): Promise<CatalogueItem> {
  const item = await loadItem(scope, id);
  const copies = await scope.db
    .selectFrom("copies")
    .leftJoin("loans", (join) =>
      join.onRef("copyBarcode", "=", "barcode").on("returnedAt", "is", null),
    )
    .selectAll("copies")
    .select("dueAt")
    .where("copies.itemId", "=", id)
    .execute();
  copies.sort((a, b) => alphabetically(a.volume, b.volume) || alphabetically(a.barcode, b.barcode));
  const view = await copyViewer(scope);
  return {
    ...itemSummary(item, {
      copyCount: copies.length,
      availableCount: copies.filter(isLendable).length,
    }),
    copies: copies.map((copy) => view(copy, copy.dueAt)),
    offers: await offersOn(scope, id, copies),
  };
}
