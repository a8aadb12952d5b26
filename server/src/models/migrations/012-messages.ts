import { belongsTo, primary, required, type Migration } from "../schemaTools";

export const messages: Migration = async ({ schema, text, integer }) => {
  await schema
    .createTable("messages")
    .addColumn("id", text, primary)
    .addColumn("userId", text, belongsTo("users.id"))
    .addColumn("body", text, required)
    .addColumn("reply", text)
    .addColumn("createdAt", integer, required)
    .addColumn("repliedAt", integer)
    .execute();
  const index = (name: string) => schema.createIndex(name).on("messages");
  await index("messagesByUser").columns(["userId", "createdAt", "id"]).execute();
  await index("messagesByReply").columns(["repliedAt", "createdAt", "id"]).execute();
};
