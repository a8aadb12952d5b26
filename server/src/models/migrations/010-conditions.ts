import { belongsTo, mentions, primary, required, type Migration } from "../schemaTools";

export const conditions: Migration = async ({ schema, text, integer, real }) => {
  await schema
    .createTable("areas")
    .addColumn("id", text, primary)
    .addColumn("name", text, required)
    .addColumn("floorId", text, mentions("floors.id"))
    .addColumn("pinId", text, mentions("pins.id"))
    .execute();
  await schema.createIndex("areasByFloor").on("areas").column("floorId").execute();
  await schema.createIndex("areasByPin").on("areas").column("pinId").execute();

  await schema
    .createTable("readings")
    .addColumn("areaId", text, belongsTo("areas.id"))
    .addColumn("at", integer, required)
    .addColumn("aqi", integer, required)
    .addColumn("noiseDb", real, required)
    .addColumn("humidityPct", real, required)
    .addColumn("tempC", real, required)
    .addPrimaryKeyConstraint("readingsKey", ["areaId", "at"])
    .execute();
};
