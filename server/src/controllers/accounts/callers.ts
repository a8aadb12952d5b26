import { prebuilt } from "../../models/prebuilt";
import type { Db } from "../../models/store";
import type { Caller, Library } from "../library";
import { sha256 } from "./secrets";

const people = prebuilt((db, tokenHash: string) =>
  db
    .selectFrom("sessions")
    .innerJoin("users", "users.id", "sessions.userId")
    .select(["users.id", "users.role", "tokenHash"])
    .where("tokenHash", "=", tokenHash),
);

const machines = prebuilt((db, tokenHash: string) =>
  db
    .selectFrom("machineTokens")
    .select(["id", "role", "tokenHash"])
    .where("tokenHash", "=", tokenHash),
);

/** Whose token this is. The role it had before, if known, says which table to ask. */
export async function findCaller(
  db: Db,
  { tokenHash, role }: Pick<Caller, "tokenHash"> & Partial<Caller>,
): Promise<Caller | undefined> {
  const isMachine = role === "drop_point" || role === "sensor";
  const [person] = isMachine ? [] : await people(db, tokenHash);
  return person ?? (await machines(db, tokenHash))[0];
}

export const authenticate = ({ store }: Library, token: string): Promise<Caller | undefined> =>
  findCaller(store.db, { tokenHash: sha256(token) });
