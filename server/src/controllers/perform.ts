import { DAY } from "@library-patron/contract";
import type { Selectable } from "kysely";
import { prebuilt } from "../models/prebuilt";
import type { Tables } from "../models/tables";
import { Refusal } from "../rules/refusal";
import { sha256 } from "./accounts/secrets";
import { findCaller } from "./accounts/callers";
import { settleExpiries } from "./circulation/expiry";
import { inTransaction, readScope, type Caller, type CallerScope, type Library } from "./library";

export const ANSWER_LIFETIME = DAY;

/** One intent of a caller, so that a retry is answered rather than carried out again. */
export interface Intent {
  key: string;
  /** Anything that identifies the request; only its hash is kept. */
  request: unknown;
}

/**
 * A controller's part of an action. It throws a `Refusal` to undo everything, or returns one to
 * refuse while keeping what it wrote.
 */
export type Action<Result> = (scope: CallerScope) => Promise<Result | Refusal>;

export async function performRead<Result>(
  library: Library,
  caller: Caller,
  read: (scope: CallerScope) => Promise<Result>,
): Promise<Result> {
  await settleExpiries(library);
  return read({ ...(await readScope(library)), caller });
}

export async function performAction<Result>(
  library: Library,
  caller: Caller,
  action: Action<Result>,
  intent?: Intent,
): Promise<Result> {
  await settleExpiries(library);
  const result = await inTransaction(library, async (base) => {
    // The token may have been revoked, or its role changed, while this call waited its turn.
    const current = await findCaller(base.db, caller);
    if (!current) throw new Refusal("unauthenticated");
    if (caller.role === "staff" && current.role !== "staff") throw new Refusal("forbidden");
    const scope = { ...base, caller };
    return intent ? once(scope, intent, action) : action(scope);
  });
  if (result instanceof Refusal) throw result;
  return result;
}

const storedAnswers = prebuilt((db, callerId: string, key: string) =>
  db
    .selectFrom("storedAnswers")
    .select(["requestHash", "answer", "createdAt"])
    .where("callerId", "=", callerId)
    .where("key", "=", key),
);

const storeAnswer = prebuilt((db, row: Selectable<Tables["storedAnswers"]>) =>
  db
    .insertInto("storedAnswers")
    .values(row)
    .onConflict((conflict) => conflict.columns(["callerId", "key"]).doUpdateSet(row)),
);

async function once<Result>(scope: CallerScope, intent: Intent, action: Action<Result>) {
  const { db, now, caller } = scope;
  const requestHash = sha256(JSON.stringify(intent.request));
  const [stored] = await storedAnswers(db, caller.id, intent.key);
  if (stored && now <= stored.createdAt + ANSWER_LIFETIME) {
    if (stored.requestHash !== requestHash) throw new Refusal("key_reused");
    return JSON.parse(stored.answer) as Result;
  }

  const result = await action(scope);
  if (result instanceof Refusal) return result;
  const answer = JSON.stringify(result);
  await storeAnswer(db, {
    callerId: caller.id,
    key: intent.key,
    requestHash,
    answer,
    createdAt: now,
  });
  return result;
}
