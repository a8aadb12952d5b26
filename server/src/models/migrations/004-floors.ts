import { belongsTo, primary, required, unique, type Migration } from "../schemaTools";

export const floors: Migration = async ({ schema, text, integer, real, bytes }) => {
  await schema
    .createTable("floors")
    .addColumn("id", text, primary)
    .addColumn("name", text, required)
    .addColumn("level", integer, unique)
    .addColumn("width", integer, required)
    .addColumn("height", integer, required)
    .addColumn("widthMetres", real)
    .addColumn("planHash", text)
    .execute();

  await schema
    .createTable("planImages")
    .addColumn("floorId", text, (column) => belongsTo("floors.id")(column).primaryKey())
    .addColumn("mediaType", text, required)
    .addColumn("content", bytes, required)
    .execute();

  await schema
    .createTable("pins")
    .addColumn("id", text, primary)
    .addColumn("floorId", text, belongsTo("floors.id"))
    .addColumn("kind", text, required)
    .addColumn("landmark", text)
    .addColumn("label", text, required)
    .addColumn("x", integer, required)
    .addColumn("y", integer, required)
    .execute();
  await schema.createIndex("pinsByFloor").on("pins").column("floorId").execute();

  await schema
    .createTable("shelfRanges")
    .addColumn("id", text, primary)
    .addColumn("pinId", text, belongsTo("pins.id"))
    .addColumn("location", text, required)
    .addColumn("firstMark", text, required)
    .addColumn("lastMark", text, required)
    .execute();
  await schema.createIndex("shelfRangesByPin").on("shelfRanges").column("pinId").execute();
};
