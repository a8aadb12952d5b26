import { belongsTo, primary, required, type Migration } from "../schemaTools";

export const requests: Migration = async ({ schema, text, integer }) => {
  await schema
    .createTable("requests")
    .addColumn("id", text, primary)
    .addColumn("userId", text, belongsTo("users.id"))
    .addColumn("kind", text, required)
    .addColumn("title", text, required)
    .addColumn("author", text)
    .addColumn("isbn", text)
    .addColumn("neededBy", text)
    .addColumn("notes", text)
    .addColumn("reason", text)
    .addColumn("format", text)
    .addColumn("status", text, required)
    .addColumn("staffNote", text)
    .addColumn("createdAt", integer, required)
    .execute();
  const index = (name: string) => schema.createIndex(name).on("requests");
  await index("requestsByUser").columns(["userId", "createdAt", "id"]).execute();
  await index("requestsByUserAndStatus").columns(["userId", "status"]).execute();
  await index("requestsByStatus").columns(["status", "createdAt", "id"]).execute();
};
