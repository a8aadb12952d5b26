import { belongsTo, primary, required, type Migration } from "../schemaTools";

export const events: Migration = async ({ schema, text, integer }) => {
  await schema
    .createTable("events")
    .addColumn("id", text, primary)
    .addColumn("title", text, required)
    .addColumn("description", text, required)
    .addColumn("start", integer, required)
    .addColumn("end", integer, required)
    .addColumn("location", text, required)
    .addColumn("capacity", integer, required)
    .addColumn("cancelledAt", integer)
    .execute();
  await schema.createIndex("eventsByEnd").on("events").columns(["cancelledAt", "end"]).execute();

  await schema
    .createTable("registrations")
    .addColumn("id", text, primary)
    .addColumn("eventId", text, belongsTo("events.id"))
    .addColumn("userId", text, belongsTo("users.id"))
    .addColumn("status", text, required)
    .addColumn("sequence", integer, required)
    .addColumn("createdAt", integer, required)
    .execute();
  const onRegistrations = (name: string) => schema.createIndex(name).on("registrations");
  await onRegistrations("oneRegistration").columns(["userId", "eventId"]).unique().execute();
  await onRegistrations("registrationOrder").columns(["eventId", "sequence"]).unique().execute();
  await onRegistrations("seats").columns(["eventId", "status", "sequence"]).execute();
};
