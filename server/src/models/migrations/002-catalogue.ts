import { textIndexOf } from "../catalogue/engines";
import { defaults, primary, required, type Migration } from "../schemaTools";

export const catalogue: Migration = async ({ db, engine, schema, text, integer }) => {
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
    .addColumn("exportedStatus", text, defaults("available"))
    .execute();
  // Search counts available copies from this index alone.
  await schema
    .createIndex("copiesByItem")
    .on("copies")
    .columns(["itemId", "status", "loanable"])
    .execute();
  await schema
    .createIndex("copiesByKey")
    .on("copies")
    .column("barcodeKey")
    .where("barcodeKey", "is not", null)
    .execute();

  await schema
    .createTable("listings")
    .addColumn("serial", integer, primary)
    .addColumn("sourceId", text)
    .addColumn("descriptionKey", integer, required)
    .addColumn("contentKey", integer, required)
    .addColumn("rank", integer, required)
    .addColumn("tokens", text, required)
    .execute();
  await schema.createIndex("listingsBySource").on("listings").column("sourceId").execute();
  await schema
    .createIndex("listingsByDescription")
    .on("listings")
    .column("descriptionKey")
    .execute();
  await textIndexOf(engine).create(db);
};
