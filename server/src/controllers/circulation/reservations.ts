import {
  toIso,
  toIsoOrNull,
  type Reservation,
  type ReservationStatus,
} from "@library-patron/contract";
import { prebuilt } from "../../models/prebuilt";
import type { Db } from "../../models/store";
import type { ReservationRow } from "../../models/tables/circulation";
import { notFound } from "../../rules/refusal";
import { RESERVATION_MOVES, type Title } from "../../rules/reserving";
import type { CallerScope, Scope } from "../library";

export type TitledReservation = ReservationRow & {
  title: string;
  authors: string;
  waitingUpToHere: number;
};

export const reservationQuery = (db: Db) =>
  db
    .selectFrom("reservations")
    .innerJoin("items", "items.id", "reservations.itemId")
    .selectAll("reservations")
    .select(["items.title", "items.authors"])
    .select((eb) =>
      eb
        .selectFrom("reservations as ahead")
        .select(eb.fn.countAll<number>().as("count"))
        .whereRef("ahead.itemId", "=", "reservations.itemId")
        .whereRef("ahead.volume", "=", "reservations.volume")
        .whereRef("ahead.sequence", "<=", "reservations.sequence")
        .where("ahead.closedAt", "is", null)
        .where("ahead.copyBarcode", "is", null)
        .$asScalar()
        .$notNull()
        .as("waitingUpToHere"),
    );

export function reservationView({
  waitingUpToHere,
  sequence,
  closedAt,
  ...row
}: TitledReservation): Reservation {
  return {
    ...row,
    authors: JSON.parse(row.authors) as string[],
    volume: row.volume || null,
    placedAt: toIso(row.placedAt),
    queuePosition: row.status === "waiting" ? waitingUpToHere : 0,
    readyUntil: toIsoOrNull(row.readyUntil),
  };
}

export const loadReservation = ({ db }: Scope, id: string): Promise<TitledReservation> =>
  reservationQuery(db).where("reservations.id", "=", id).executeTakeFirstOrThrow(notFound);

export async function loadOwnReservation(
  scope: CallerScope,
  id: string,
): Promise<TitledReservation> {
  const reservation = await loadReservation(scope, id);
  if (reservation.userId !== scope.caller.id) throw notFound();
  return reservation;
}

export const readOwnReservation = async (scope: CallerScope, id: string): Promise<Reservation> =>
  reservationView(await loadOwnReservation(scope, id));

export async function listLiveReservations({ db }: Scope, userId: string): Promise<Reservation[]> {
  const rows = await reservationQuery(db)
    .where("reservations.userId", "=", userId)
    .where("reservations.closedAt", "is", null)
    .orderBy("reservations.id")
    .execute();
  return rows.map(reservationView);
}

const queueQuery = (db: Db, itemId: string, volume: string) =>
  db
    .selectFrom("reservations")
    .selectAll("reservations")
    .where("itemId", "=", itemId)
    .where("volume", "=", volume)
    .where("closedAt", "is", null)
    .orderBy("sequence");

const wholeQueue = prebuilt(queueQuery);

const headOfQueue = prebuilt((db, itemId: string, volume: string) =>
  queueQuery(db, itemId, volume)
    .innerJoin("items", "items.id", "reservations.itemId")
    .select("items.title")
    .where("copyBarcode", "is", null)
    .limit(1),
);

/** A title's waiting and ready reservations, in order of placing. */
export const loadQueue = ({ db }: Scope, { itemId, volume }: Title): Promise<ReservationRow[]> =>
  wholeQueue(db, itemId, volume);

export const firstInQueue = async ({ db }: Scope, { itemId, volume }: Title) =>
  (await headOfQueue(db, itemId, volume))[0];

export const isWaiting = ({ status }: ReservationRow) => status === "waiting";

export const holdOn = ({ db }: Scope, barcode: string): Promise<ReservationRow | undefined> =>
  db.selectFrom("reservations").selectAll().where("copyBarcode", "=", barcode).executeTakeFirst();

type Binding = Pick<ReservationRow, "copyBarcode" | "pickupCode" | "readyUntil">;

/** The one place where a reservation's status changes. */
export async function moveReservation<Row extends ReservationRow>(
  { db, now }: Scope,
  reservation: Row,
  status: ReservationStatus,
  binding?: Binding,
): Promise<Row> {
  if (!RESERVATION_MOVES[reservation.status].includes(status)) {
    throw new Error(`A ${reservation.status} reservation cannot become ${status}`);
  }
  const change = {
    status,
    closedAt: RESERVATION_MOVES[status].length === 0 ? now : null,
    copyBarcode: null,
    pickupCode: null,
    readyUntil: status === "expired" ? reservation.readyUntil : null,
    ...binding,
  };
  await db.updateTable("reservations").set(change).where("id", "=", reservation.id).execute();
  return { ...reservation, ...change };
}
