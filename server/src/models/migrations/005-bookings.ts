import { sql } from "kysely";
import { belongsTo, mentions, primary, required, type Migration } from "../schemaTools";

export const bookings: Migration = async ({ schema, text, integer }) => {
  await schema
    .createTable("resources")
    .addColumn("id", text, primary)
    .addColumn("kind", text, required)
    .addColumn("name", text, required)
    .addColumn("floorId", text, mentions("floors.id"))
    .addColumn("pinId", text, mentions("pins.id"))
    .addColumn("capacity", integer, required)
    .addColumn("smart", integer, required)
    .addColumn("removedAt", integer)
    .execute();
  const onResources = (name: string) => schema.createIndex(name).on("resources");
  await onResources("resourcesByKind").columns(["removedAt", "kind"]).execute();
  await onResources("resourcesByFloor").column("floorId").execute();
  await onResources("resourcesByPin").column("pinId").execute();

  await schema
    .createTable("bookings")
    .addColumn("id", text, primary)
    .addColumn("resourceId", text, belongsTo("resources.id"))
    .addColumn("userId", text, belongsTo("users.id"))
    .addColumn("start", integer, required)
    .addColumn("end", integer, required)
    .addColumn("checkInBy", integer, required)
    .addColumn("checkedInAt", integer)
    .addColumn("outcome", text)
    .addColumn("releasedAt", integer)
    .addColumn("lights", text)
    .addColumn("screen", text)
    .addColumn("ac", text)
    .execute();
  // Searched by their end, which passes over all history however long it grows.
  const onBookings = (name: string) => schema.createIndex(name).on("bookings");
  await onBookings("bookingsByResource").columns(["resourceId", "end"]).execute();
  await onBookings("bookingsByUser").columns(["userId", "end"]).execute();
  const standing = sql<boolean>`${sql.ref("outcome")} is null`;
  await onBookings("oneBookingAStart")
    .columns(["resourceId", "start"])
    .unique()
    .where(standing)
    .execute();
  await onBookings("awaitedCheckIns")
    .column("checkInBy")
    .where(standing)
    .where(sql<boolean>`${sql.ref("checkedInAt")} is null`)
    .execute();

  await schema
    .createTable("roomCommands")
    .addColumn("id", text, primary)
    .addColumn("bookingId", text, belongsTo("bookings.id"))
    .addColumn("device", text, required)
    .addColumn("value", text, required)
    .addColumn("sentAt", integer, required)
    .addColumn("result", text, required)
    .execute();
  await schema.createIndex("commandsByBooking").on("roomCommands").column("bookingId").execute();
  await schema.createIndex("commandsByAge").on("roomCommands").column("sentAt").execute();
};
