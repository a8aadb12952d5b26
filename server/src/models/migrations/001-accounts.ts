import { sql } from "kysely";
import { belongsTo, defaults, primary, required, unique, type Migration } from "../schemaTools";

export const accounts: Migration = async ({ schema, text, integer }) => {
  await schema
    .createTable("users")
    .addColumn("id", text, primary)
    .addColumn("email", text, unique)
    .addColumn("passwordHash", text, required)
    .addColumn("name", text, defaults(""))
    .addColumn("role", text, required)
    .addColumn("patronType", text)
    .addColumn("cardNumber", text)
    .addColumn("verifiedCardKey", text, (column) => column.unique())
    .addColumn("cardBarcode", text, unique)
    .addColumn("verified", integer, defaults(0))
    .addColumn("suspended", integer, defaults(0))
    .addColumn("language", text, defaults("en"))
    .addColumn("mutedNotices", text, defaults("[]"))
    .addColumn("favouriteAreaIds", text, defaults("[]"))
    .addColumn("printBalance", integer, defaults(0))
    .addColumn("createdAt", integer, required)
    .addCheckConstraint("balanceNotNegative", sql`"printBalance" >= 0`)
    .execute();
  await schema.createIndex("usersByRole").on("users").column("role").execute();

  await schema
    .createTable("userWords")
    .addColumn("word", text, required)
    .addColumn("userId", text, belongsTo("users.id"))
    .addPrimaryKeyConstraint("userWordsKey", ["userId", "word"])
    .execute();
  await schema.createIndex("userWordsByWord").on("userWords").columns(["word", "userId"]).execute();

  await schema
    .createTable("sessions")
    .addColumn("tokenHash", text, primary)
    .addColumn("userId", text, belongsTo("users.id"))
    .addColumn("createdAt", integer, required)
    .execute();
  await schema.createIndex("sessionsByUser").on("sessions").column("userId").execute();

  await schema
    .createTable("machineTokens")
    .addColumn("id", text, primary)
    .addColumn("tokenHash", text, unique)
    .addColumn("name", text, required)
    .addColumn("role", text, required)
    .addColumn("createdAt", integer, required)
    .execute();

  await schema
    .createTable("resetCodes")
    .addColumn("userId", text, (column) => belongsTo("users.id")(column).primaryKey())
    .addColumn("codeHash", text, required)
    .addColumn("expiresAt", integer, required)
    .execute();

  await schema
    .createTable("failedSignIns")
    .addColumn("emailHash", text, primary)
    .addColumn("count", integer, required)
    .addColumn("lastAt", integer, required)
    .execute();

  await schema
    .createTable("storedAnswers")
    .addColumn("callerId", text, required)
    .addColumn("key", text, required)
    .addColumn("requestHash", text, required)
    .addColumn("answer", text, required)
    .addColumn("createdAt", integer, required)
    .addPrimaryKeyConstraint("storedAnswersKey", ["callerId", "key"])
    .execute();
  await schema.createIndex("storedAnswersByAge").on("storedAnswers").column("createdAt").execute();

  await schema
    .createTable("settings")
    .addColumn("id", integer, primary)
    .addColumn("changes", text, required)
    .execute();

  await schema
    .createTable("notices")
    .addColumn("id", text, primary)
    .addColumn("userId", text, belongsTo("users.id"))
    .addColumn("kind", text, required)
    .addColumn("subjectId", text, required)
    .addColumn("title", text, required)
    .addColumn("at", integer)
    .addColumn("createdAt", integer, required)
    .addColumn("readAt", integer)
    .addUniqueConstraint("oneNoticeASubject", ["userId", "subjectId"])
    .execute();
  await schema.createIndex("noticesByAge").on("notices").column("createdAt").execute();
};
