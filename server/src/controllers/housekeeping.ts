import { DAY } from "@library-patron/contract";
import { inTransaction, type Library } from "./library";
import { ANSWER_LIFETIME } from "./perform";

/** Removes what was only kept for a while. */
export const forgetOldRecords = (library: Library): Promise<void> =>
  inTransaction(library, async ({ db, now }) => {
    await db
      .deleteFrom("storedAnswers")
      .where("createdAt", "<", now - ANSWER_LIFETIME)
      .execute();
    await db
      .deleteFrom("failedSignIns")
      .where("lastAt", "<", now - DAY)
      .execute();
    await db.deleteFrom("resetCodes").where("expiresAt", "<", now).execute();
    await db
      .deleteFrom("roomCommands")
      .where("sentAt", "<", now - 7 * DAY)
      .execute();
    await db
      .deleteFrom("notices")
      .where("createdAt", "<", now - 90 * DAY)
      .execute();
    await db
      .deleteFrom("checkInEvents")
      .where("createdAt", "<", now - 365 * DAY)
      .execute();
  });
