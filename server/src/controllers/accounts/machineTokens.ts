import { DONE, toIso, type MachineToken } from "@library-patron/contract";
import { newId } from "../../models/ids";
import { notFound } from "../../rules/refusal";
import { record } from "../activity";
import type { Scope } from "../library";
import { newToken, sha256 } from "./secrets";

export async function listMachineTokens({ db }: Scope): Promise<MachineToken[]> {
  const rows = await db
    .selectFrom("machineTokens")
    .select(["id", "name", "role", "createdAt"])
    .orderBy("id")
    .execute();
  return rows.map((row) => ({ ...row, createdAt: toIso(row.createdAt) }));
}

export async function issueMachineToken(
  scope: Scope,
  machine: Pick<MachineToken, "name" | "role">,
) {
  const [id, token] = [newId(), newToken()];
  await scope.db
    .insertInto("machineTokens")
    .values({ ...machine, id, tokenHash: sha256(token), createdAt: scope.now })
    .execute();
  await record(scope, "token_issued", { note: machine.name });
  return { ...machine, id, token, createdAt: toIso(scope.now) };
}

export async function revokeMachineToken(scope: Scope, id: string) {
  const { name } = await scope.db
    .deleteFrom("machineTokens")
    .where("id", "=", id)
    .returning("name")
    .executeTakeFirstOrThrow(notFound);
  await record(scope, "token_revoked", { note: name });
  return DONE;
}
