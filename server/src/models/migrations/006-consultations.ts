import { belongsTo, mentions, primary, required, type Migration } from "../schemaTools";

export const consultations: Migration = async ({ schema, text, integer }) => {
  await schema
    .createTable("consultSlots")
    .addColumn("id", text, primary)
    .addColumn("staffId", text, belongsTo("users.id"))
    .addColumn("topic", text, required)
    .addColumn("start", integer, required)
    .addColumn("end", integer, required)
    .addColumn("bookedBy", text, mentions("users.id"))
    .addColumn("notes", text)
    .addColumn("cancelledAt", integer)
    .execute();
  const onSlots = (name: string) => schema.createIndex(name).on("consultSlots");
  await onSlots("consultSlotsByStart").columns(["start", "id"]).execute();
  await onSlots("consultSlotsByStaff").columns(["staffId", "end"]).execute();
  await onSlots("consultSlotsByPatron").columns(["bookedBy", "end"]).execute();
};
