import { belongsTo, primary, required, type Migration } from "../schemaTools";

export const printing: Migration = async ({ schema, text, integer, bytes }) => {
  await schema
    .createTable("printJobs")
    .addColumn("id", text, primary)
    .addColumn("userId", text, belongsTo("users.id"))
    .addColumn("fileName", text, required)
    .addColumn("fileType", text, required)
    .addColumn("pages", integer, required)
    .addColumn("copies", integer, required)
    .addColumn("colour", integer, required)
    .addColumn("duplex", integer, required)
    .addColumn("costCents", integer, required)
    .addColumn("status", text, required)
    .addColumn("createdAt", integer, required)
    .addColumn("endedAt", integer)
    .addColumn("delivery", text)
    .addColumn("sentAt", integer)
    .addColumn("attempts", integer, required)
    .execute();
  const index = (name: string) => schema.createIndex(name).on("printJobs");
  await index("printJobsByUser").columns(["userId", "createdAt", "id"]).execute();
  await index("printJobsByEnd").columns(["endedAt", "createdAt", "id"]).execute();

  await schema
    .createTable("printFiles")
    .addColumn("jobId", text, (column) => belongsTo("printJobs.id")(column).primaryKey())
    .addColumn("bytes", bytes, required)
    .execute();
};
