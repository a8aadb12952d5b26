import {
  toIsoOrNull,
  type CatalogueItem,
  type Copy,
  type ItemSummary,
  type Offer,
  type TitledCopy,
} from "@library-patron/contract";
import type { CopyRow, ItemRow } from "../../models/tables/catalogue";
import { limitRefusal, selfCheckoutRefusal } from "../../rules/borrowing";
import { notFound } from "../../rules/refusal";
import { isLendable, reserveRefusal, sameTitle } from "../../rules/reserving";
import { loadUser } from "../accounts/profile";
import { copyLocator } from "../floors/locateCopies";
import type { CallerScope, Scope } from "../library";
import { findCopy } from "./copies";
import { loadOpenLoans, openLoanOf } from "./loans";
import { isWaiting } from "./reservations";

/** Puts "v. 2" before "v. 10". */
const naturally = new Intl.Collator("en", { numeric: true }).compare;

export const loadItem = ({ db }: Scope, id: string): Promise<ItemRow> =>
  db.selectFrom("items").selectAll().where("id", "=", id).executeTakeFirstOrThrow(notFound);

type Described = Pick<
  ItemRow,
  | "id"
  | "title"
  | "originalTitle"
  | "authors"
  | "subjects"
  | "isbn"
  | "format"
  | "year"
  | "onlineUrl"
>;

export function itemSummary(
  item: Described,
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
  copies.sort((a, b) => naturally(a.volume, b.volume) || naturally(a.barcode, b.barcode));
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

/** What the caller may do with each volume, by the same rules that the actions enforce. */
async function offersOn(
  scope: CallerScope,
  itemId: string,
  allCopies: CopyRow[],
): Promise<Offer[]> {
  const { db, now, settings, caller } = scope;
  const patron = await loadUser(scope, caller.id);
  const openLoans = await loadOpenLoans(scope, caller.id);
  const live = await db
    .selectFrom("reservations")
    .selectAll()
    .where("itemId", "=", itemId)
    .where("closedAt", "is", null)
    .execute();
  const barred =
    selfCheckoutRefusal(patron, settings) ?? limitRefusal({ patron, openLoans, settings, now });

  const volumes = new Map<string, CopyRow[]>();
  for (const copy of allCopies)
    volumes.set(copy.volume, [...(volumes.get(copy.volume) ?? []), copy]);

  return [...volumes].map(([volume, copies]) => {
    const queue = live.filter((reservation) => reservation.volume === volume);
    const reservation = queue.find(({ userId }) => userId === caller.id);
    const loan = openLoans.find((open) => sameTitle(open, { itemId, volume }));
    const availableCount = copies.filter(isLendable).length;
    const absent = copies.some((copy) => copy.loanable) ? "copy_on_loan" : "not_for_loan";
    return {
      volume: volume || null,
      availableCount,
      queueLength: queue.filter(isWaiting).length,
      borrowRefusal:
        availableCount > 0 || reservation?.status === "ready" ? (barred ?? null) : absent,
      reserveRefusal:
        reserveRefusal({ copies, hasLoan: !!loan, hasReservation: !!reservation }) ?? null,
      loanId: loan?.id ?? null,
      reservationId: reservation?.id ?? null,
    };
  });
}
