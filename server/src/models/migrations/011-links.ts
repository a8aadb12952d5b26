import { primary, required, type Migration } from "../schemaTools";

export const links: Migration = async ({ schema, text }) => {
  await schema
    .createTable("links")
    .addColumn("id", text, primary)
    .addColumn("kind", text, required)
    .addColumn("name", text, required)
    .addColumn("description", text, required)
    .addColumn("url", text, required)
    .addColumn("subjects", text, required)
    .execute();
  await schema.createIndex("linksByKind").on("links").column("kind").execute();
};
