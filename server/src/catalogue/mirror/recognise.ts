import type { Db } from "../../models/store";
import type { CopyRow, ListingRow } from "../../models/tables/catalogue";
import { groupBy, inChunks } from "./chunks";
import { titlesAlike } from "./resemblance";
import { type Incoming, isUndecided, type Run } from "./run";

export type Listing = Pick<ListingRow, "serial" | "sourceId" | "descriptionKey" | "contentKey">;

/** Gives the old item that a record describes, if it can tell. */
export type Recogniser = (record: Incoming) => Listing | undefined;

/** An id that more items than this share tells nothing. */
const MOST_WITH_ONE_ID = 20;

const isFree = (run: Run) => (listing: Listing) => !run.claimed[listing.serial];

async function freeListings(
  run: Run,
  column: "serial" | "sourceId" | "descriptionKey",
  values: (string | number)[],
): Promise<Listing[]> {
  const listings = await inChunks([...new Set(values)], (chunk) =>
    run.pace.db
      .selectFrom("listings")
      .select(["serial", "sourceId", "descriptionKey", "contentKey"])
      .where(column, "in", chunk)
      .where("serial", "<=", run.lastOldSerial)
      .execute(),
  );
  return listings.filter(isFree(run)).sort((a, b) => a.serial - b.serial);
}

const byDescription = async (run: Run, records: Incoming[]) =>
  groupBy(
    await freeListings(
      run,
      "descriptionKey",
      records.map((record) => record.title.descriptionKey),
    ),
    (listing) => listing.descriptionKey,
  );

const ownersOf = ({ copies }: Incoming, stored: Map<string, CopyRow>) =>
  new Set(copies.flatMap(({ barcode }) => Number(stored.get(barcode)?.itemId) || []));

/** A title in a CSV is decided at its first row, but by the barcodes of all its rows. */
export function rememberLaterOwners(run: Run, records: Incoming[], stored: Map<string, CopyRow>) {
  for (const record of records) {
    const { position, firstPosition } = record;
    if (position === firstPosition || !isUndecided(run.serialAt[position])) continue;
    for (const serial of ownersOf(record, stored)) {
      run.laterOwners.set(
        firstPosition,
        (run.laterOwners.get(firstPosition) ?? new Set<number>()).add(serial),
      );
    }
  }
}

/** For the first reading: only matches that no later record of the file could better. */
export async function certainRecogniser(
  run: Run,
  records: Incoming[],
  stored: Map<string, CopyRow>,
): Promise<Recogniser> {
  const described = await byDescription(run, records);
  return (record) => {
    const { sourceId } = record.title;
    const owners = ownersOf(record, stored);
    return described
      .get(record.title.descriptionKey)
      ?.find(
        (listing) =>
          isFree(run)(listing) &&
          listing.sourceId === sourceId &&
          (sourceId !== null ||
            owners.has(listing.serial) ||
            (!record.copies.length && listing.contentKey === record.title.contentKey)),
      );
  };
}

async function detailsOf(db: Db, listings: Listing[]) {
  const ids = [...new Set(listings.map(({ serial }) => String(serial)))];
  const items = await inChunks(ids, (chunk) =>
    db.selectFrom("items").select(["id", "title", "isbn"]).where("id", "in", chunk).execute(),
  );
  const copies = await inChunks(ids, (chunk) =>
    db.selectFrom("copies").select(["itemId", "barcode"]).where("itemId", "in", chunk).execute(),
  );
  const copiesByItem = groupBy(copies, (copy) => copy.itemId);
  return new Map(
    items.map((item) => {
      const barcodes = copiesByItem.get(item.id)?.map(({ barcode }) => barcode) ?? [];
      return [Number(item.id), { ...item, barcodes }];
    }),
  );
}

/**
 * For the second reading, among the items that no record has claimed: by id, then by barcode, then
 * by description. Ids and barcodes get reused, so either needs something else to agree as well.
 */
export async function likelyRecogniser(
  run: Run,
  records: Incoming[],
  stored: Map<string, CopyRow>,
): Promise<Recogniser> {
  const withId = await freeListings(
    run,
    "sourceId",
    records.flatMap(({ title }) => title.sourceId ?? []),
  );
  const allOwnersOf = (record: Incoming) => [
    ...ownersOf(record, stored),
    ...(run.laterOwners.get(record.position) ?? []),
  ];
  const owning = await freeListings(run, "serial", records.flatMap(allOwnersOf));
  const described = await byDescription(run, records);
  const details = await detailsOf(run.pace.db, [
    ...withId,
    ...owning,
    ...[...described.values()].flat(),
  ]);
  const byId = groupBy(withId, (listing) => listing.sourceId);
  const bySerial = new Map(owning.map((listing) => [listing.serial, listing]));

  return (record) => {
    const { sourceId } = record.title;
    const { title, isbn } = record.title.item;
    const owners = allOwnersOf(record).flatMap((serial) => bySerial.get(serial) ?? []);
    /** For each copy that an old item has left: where its title stands in the file, or 0. */
    const placesOf = ({ serial }: Listing) =>
      (details.get(serial)?.barcodes ?? [])
        .map((barcode) => -(run.serialAt[run.barcodes.positionOf(barcode)] ?? 0))
        .filter((position) => position >= 0);
    const idsDiffer = (old: Listing) =>
      sourceId !== null && old.sourceId !== null && old.sourceId !== sourceId;
    const isAlike = ({ serial }: Listing) => {
      const old = details.get(serial);
      return (
        old !== undefined && ((isbn !== null && old.isbn === isbn) || titlesAlike(old.title, title))
      );
    };
    const hasCopiesElsewhere = (old: Listing) =>
      placesOf(old).some((position) => position > 0 && position !== record.position);
    const hasAllItsCopies = (old: Listing) =>
      placesOf(old).every((position) => position === record.position);
    const first = (candidates: Listing[] | undefined, fits: (old: Listing) => boolean) =>
      candidates?.find((old) => isFree(run)(old) && fits(old));

    const sameId = byId.get(sourceId) ?? [];
    return (
      first(owners, (old) => sourceId !== null && old.sourceId === sourceId) ??
      first(sameId.slice(0, MOST_WITH_ONE_ID), (old) => !hasCopiesElsewhere(old) && isAlike(old)) ??
      first(owners, (old) => isAlike(old) || (!idsDiffer(old) && hasAllItsCopies(old))) ??
      first(
        described.get(record.title.descriptionKey),
        (old) => !idsDiffer(old) || !placesOf(old).length,
      )
    );
  };
}
