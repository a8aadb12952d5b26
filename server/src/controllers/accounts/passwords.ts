import { DONE, HOUR, toIso, type Session } from "@library-patron/contract";
import { Refusal } from "../../rules/refusal";
import { record } from "../activity";
import { inTransaction, readScope, type Caller, type Library, type Scope } from "../library";
import { performAction, type Intent } from "../perform";
import { forgetFailures } from "./guessGuard";
import { loadUser, loadUserByEmail, updateUser } from "./profile";
import { hashPassword, passwordMatches, randomCode, sha256 } from "./secrets";
import { openSession, type Credentials } from "./sessions";

const RESET_CODE_LIFETIME = 24 * HOUR;

const codeHash = (typed: string) => sha256(typed.toUpperCase().replace(/[\s-]/g, ""));

/** Sets the password, and ends any reset code and every session but the caller's. */
async function replacePassword(scope: Scope, userId: string, passwordHash: string) {
  await scope.db
    .deleteFrom("sessions")
    .where("userId", "=", userId)
    .where("tokenHash", "!=", scope.caller?.tokenHash ?? "")
    .execute();
  await scope.db.deleteFrom("resetCodes").where("userId", "=", userId).execute();
  return updateUser(scope, userId, { passwordHash });
}

export async function changePassword(
  library: Library,
  caller: Caller,
  { currentPassword, password }: { currentPassword: string; password: string },
  key?: Intent["key"],
) {
  const user = await loadUser(await readScope(library), caller.id);
  const matches = await passwordMatches(user.passwordHash, currentPassword);
  const passwordHash = await hashPassword(password);
  // The verdict waits for the action, so that a retry is replayed although the password changed.
  // The intent leaves the passwords out: a fast hash of them must not be stored.
  const intent = key === undefined ? undefined : { key, request: "change password" };
  return performAction(
    library,
    caller,
    async (scope) => {
      if (!matches) throw new Refusal("wrong_password");
      await replacePassword(scope, caller.id, passwordHash);
      return DONE;
    },
    intent,
  );
}

export async function issueResetCode(scope: Scope, userId: string) {
  const { email } = await loadUser(scope, userId);
  const code = [randomCode(4), randomCode(4), randomCode(4)].join("-");
  const row = { codeHash: codeHash(code), expiresAt: scope.now + RESET_CODE_LIFETIME };
  await scope.db
    .insertInto("resetCodes")
    .values({ userId, ...row })
    .onConflict((conflict) => conflict.column("userId").doUpdateSet(row))
    .execute();
  // Whoever forgot a password has usually guessed at it, and should not wait to use the code.
  await forgetFailures(scope.db, email);
  await record(scope, "reset_code_issued", { patronId: userId });
  return { code, expiresAt: toIso(row.expiresAt) };
}

export async function resetPassword(
  library: Library,
  { email, code, password }: Credentials & { code: string },
): Promise<Session> {
  const passwordHash = await hashPassword(password);
  return inTransaction(library, async (scope) => {
    const user = await loadUserByEmail(scope, email);
    const valid = await scope.db
      .selectFrom("resetCodes")
      .select("userId")
      .where("userId", "=", user?.id ?? "")
      .where("codeHash", "=", codeHash(code))
      .where("expiresAt", ">=", scope.now)
      .executeTakeFirst();
    if (!valid) throw new Refusal("wrong_reset_code");
    return openSession(scope, await replacePassword(scope, valid.userId, passwordHash));
  });
}
