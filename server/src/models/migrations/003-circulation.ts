import { sql } from "kysely";
import { belongsTo, mentions, primary, required, type Migration } from "../schemaTools";

// Partial indexes test for null, never for a status: a bound parameter would not match them.
export const circulation: Migration = async ({ schema, text, integer }) => {
  const index = (name: string, table: string, columns: string[]) =>
    schema.createIndex(name).on(table).columns(columns);
  const isNull = (column: string) => sql<boolean>`${sql.ref(column)} is null`;
  const isSet = (column: string) => sql<boolean>`${sql.ref(column)} is not null`;

  await schema
    .createTable("loans")
    .addColumn("id", text, primary)
    .addColumn("userId", text, mentions("users.id"))
    .addColumn("copyBarcode", text, required)
    .addColumn("itemId", text, required)
    .addColumn("volume", text, required)
    .addColumn("borrowedAt", integer, required)
    .addColumn("dueAt", integer, required)
    .addColumn("renewCount", integer, required)
    .addColumn("returnRequestedAt", integer)
    .addColumn("returnedAt", integer)
    .addColumn("lost", integer, required)
    .execute();
  const open = isNull("returnedAt");
  await index("oneOpenLoanACopy", "loans", ["copyBarcode"]).unique().where(open).execute();
  await index("loansByUser", "loans", ["userId", "returnedAt", "id"]).execute();
  await index("openLoansByDue", "loans", ["dueAt", "id"]).where(open).execute();
  await index("pendingReturns", "loans", ["returnRequestedAt", "id"])
    .where(open)
    .where(isSet("returnRequestedAt"))
    .execute();

  await schema
    .createTable("reservations")
    .addColumn("id", text, primary)
    .addColumn("userId", text, belongsTo("users.id"))
    .addColumn("itemId", text, required)
    .addColumn("volume", text, required)
    .addColumn("sequence", integer, required)
    .addColumn("placedAt", integer, required)
    .addColumn("status", text, required)
    .addColumn("readyUntil", integer)
    .addColumn("copyBarcode", text)
    .addColumn("pickupCode", text)
    .addColumn("closedAt", integer)
    .execute();
  const live = isNull("closedAt");
  const ready = isSet("copyBarcode");
  const reservations = (name: string, columns: string[]) => index(name, "reservations", columns);
  await reservations("reservationsByUser", ["userId", "closedAt"]).execute();
  await reservations("oneLiveReservation", ["userId", "itemId", "volume"])
    .unique()
    .where(live)
    .execute();
  await reservations("queues", ["itemId", "volume", "sequence"]).unique().where(live).execute();
  await reservations("oneHoldACopy", ["copyBarcode"]).unique().where(ready).execute();
  await reservations("holdsByDeadline", ["readyUntil", "id"]).where(ready).execute();
  await reservations("pickupCodes", ["pickupCode"]).unique().where(isSet("pickupCode")).execute();

  await schema
    .createTable("checkInEvents")
    .addColumn("callerId", text, required)
    .addColumn("eventId", text, required)
    .addColumn("barcode", text, required)
    .addColumn("outcome", text, required)
    .addColumn("closedLoan", integer, required)
    .addColumn("createdAt", integer, required)
    .addPrimaryKeyConstraint("checkInEventsKey", ["callerId", "eventId"])
    .execute();
  await index("checkInEventsByAge", "checkInEvents", ["createdAt"]).execute();

  await schema
    .createTable("deskTasks")
    .addColumn("id", text, primary)
    .addColumn("list", text, required)
    .addColumn("kind", text, required)
    .addColumn("barcode", text, required)
    .addColumn("pickupCode", text)
    .addColumn("oldPickupCode", text)
    .addColumn("reportedAt", integer)
    .addColumn("createdAt", integer, required)
    .execute();
  await index("tasksByCopy", "deskTasks", ["barcode"]).execute();
  await index("tasksByList", "deskTasks", ["list", "createdAt", "id"]).execute();

  await schema
    .createTable("activity")
    .addColumn("id", text, primary)
    .addColumn("at", integer, required)
    .addColumn("action", text, required)
    .addColumn("by", text, required)
    .addColumn("staffId", text, mentions("users.id"))
    .addColumn("machineId", text)
    .addColumn("patronId", text, mentions("users.id"))
    .addColumn("barcode", text)
    .addColumn("note", text)
    .execute();
  await index("activityByCopy", "activity", ["barcode", "id"]).execute();
  await index("activityByRole", "activity", ["by", "at", "id"]).execute();
  await index("activityByPatron", "activity", ["patronId"]).where(isSet("patronId")).execute();
  await index("activityByStaff", "activity", ["staffId"]).where(isSet("staffId")).execute();
};
