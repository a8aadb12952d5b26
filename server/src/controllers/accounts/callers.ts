import type { Db } from "../../models/store";
import type { Caller, Library } from "../library";
import { sha256 } from "./secrets";

/** Whose token this is. The role it had before, if known, says which table to ask. */
export async function findCaller(
  db: Db,
  { tokenHash, role }: Pick<Caller, "tokenHash"> & Partial<Caller>,
): Promise<Caller | undefined> {
  const person = () =>
    db
      .selectFrom("sessions")
      .innerJoin("users", "users.id", "sessions.userId")
      .select(["users.id", "users.role", "tokenHash"])
      .where("tokenHash", "=", tokenHash)
      .executeTakeFirst();
  const machine = () =>
    db
      .selectFrom("machineTokens")
      .select(["id", "role", "tokenHash"])
      .where("tokenHash", "=", tokenHash)
      .executeTakeFirst();
  if (role === "drop_point" || role === "sensor") return machine();
  return (await person()) ?? machine();
}

export const authenticate = ({ store }: Library, token: string): Promise<Caller | undefined> =>
  findCaller(store.db, { tokenHash: sha256(token) });
