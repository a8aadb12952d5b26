import { DONE, type Session, type User } from "@library-patron/contract";
import { newId } from "../../models/ids";
import type { UserRow } from "../../models/tables/accounts";
import { Refusal } from "../../rules/refusal";
import { inTransaction, type CallerScope, type Library, type Scope } from "../library";
import { loadUserByEmail, userView } from "./profile";
import { hashPassword, newToken, passwordMatches, randomCode, sha256 } from "./secrets";

export interface Credentials {
  email: string;
  password: string;
}

export async function createUser(
  scope: Scope,
  account: Pick<UserRow, "email" | "passwordHash" | "role">,
): Promise<User> {
  if (await loadUserByEmail(scope, account.email)) throw new Refusal("email_taken");
  const cardBarcode = `P${randomCode(14, "0123456789")}`;
  const row = await scope.db
    .insertInto("users")
    .values({ ...account, id: newId(), cardBarcode, createdAt: scope.now })
    .returningAll()
    .executeTakeFirstOrThrow();
  return userView(row);
}

export async function openSession(
  { db, now }: Pick<Scope, "db" | "now">,
  user: User,
): Promise<Session> {
  const token = newToken();
  await db
    .insertInto("sessions")
    .values({ tokenHash: sha256(token), userId: user.id, createdAt: now })
    .execute();
  return { token, user };
}

export async function register(
  library: Library,
  { email, password }: Credentials,
): Promise<Session> {
  const passwordHash = await hashPassword(password);
  return inTransaction(library, async (scope) =>
    openSession(scope, await createUser(scope, { email, passwordHash, role: "patron" })),
  );
}

/** For the operator's command line; no route leads here. */
export async function addStaff(library: Library, { email, password }: Credentials): Promise<User> {
  const passwordHash = await hashPassword(password);
  return inTransaction(library, (scope) =>
    createUser(scope, { email, passwordHash, role: "staff" }),
  );
}

export async function signIn(
  { store, clock }: Library,
  { email, password }: Credentials,
): Promise<Session> {
  const checked = (await loadUserByEmail(store, email))?.passwordHash;
  if (!(await passwordMatches(checked, password))) throw new Refusal("wrong_credentials");
  return store.transact(async (db) => {
    // The password may have changed, or the account gone, while the hash was being checked.
    const user = await loadUserByEmail({ db }, email);
    if (!user || user.passwordHash !== checked) throw new Refusal("wrong_credentials");
    return openSession({ db, now: clock.now() }, userView(user));
  });
}

export async function signOut({ db, caller }: CallerScope) {
  await db.deleteFrom("sessions").where("tokenHash", "=", caller.tokenHash).execute();
  return DONE;
}
