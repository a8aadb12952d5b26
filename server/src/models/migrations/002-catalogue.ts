import { defaults, primary, required, type Migration } from "../schemaTools";

export const catalogue: Migration = async ({ schema, text, integer }) => {
  await schema
    .createTable("items")
    .addColumn("id", text, primary)
    .addColumn("title", text, required)
    .addColumn("originalTitle", text)
    .addColumn("authors", text, required)
    .addColumn("subjects", text, required)
    .addColumn("isbn", text)
    .addColumn("format", text, required)
    .addColumn("year", integer)
    .addColumn("onlineUrl", text)
    .execute();

  await schema
    .createTable("copies")
    .addColumn("barcode", text, primary)
    .addColumn("barcodeKey", text)
    .addColumn("itemId", text, required)
    .addColumn("volume", text, defaults(""))
    .addColumn("status", text, required)
    .addColumn("loanable", integer, required)
    .addColumn("shelfMark", text, defaults(""))
    .addColumn("location", text, defaults(""))
    .addColumn("writtenOff", integer, defaults(0))
    .execute();
  await schema.createIndex("copiesByItem").on("copies").column("itemId").execute();
  await schema
    .createIndex("copiesByKey")
    .on("copies")
    .column("barcodeKey")
    .where("barcodeKey", "is not", null)
    .execute();
};
