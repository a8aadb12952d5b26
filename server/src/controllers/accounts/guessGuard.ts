import type { RefusalCode } from "@library-patron/contract";
import type { Db } from "../../models/store";
import { Refusal } from "../../rules/refusal";
import { signInDelay } from "../../rules/signInDelay";
import type { Library } from "../library";
import { sha256 } from "./secrets";

const WRONG_GUESSES: RefusalCode[] = ["wrong_credentials", "wrong_password", "wrong_reset_code"];

type GuessGuard = <Result>(account: string, attempt: () => Promise<Result>) => Promise<Result>;

export const unguarded: GuessGuard = (_account, attempt) => attempt();

export const forgetFailures = (db: Db, account: string) =>
  db.deleteFrom("failedSignIns").where("emailHash", "=", sha256(account)).execute();

/** Slows down wrong guesses at one account's secret, whether or not the account exists. */
export function guessGuard({ store, clock }: Library): GuessGuard {
  const turns = new Map<string, Promise<unknown>>();

  const guarded: GuessGuard = async (account, attempt) => {
    const emailHash = sha256(account);
    const failed = await store.db
      .selectFrom("failedSignIns")
      .selectAll()
      .where("emailHash", "=", emailHash)
      .executeTakeFirst();
    const wait = failed ? failed.lastAt + signInDelay(failed.count) - clock.now() : 0;
    if (wait > 0)
      throw new Refusal("too_many_attempts", { retryAfterSeconds: Math.ceil(wait / 1000) });
    try {
      const result = await attempt();
      if (failed) await store.transact((db) => forgetFailures(db, account));
      return result;
    } catch (error) {
      if (error instanceof Refusal && WRONG_GUESSES.includes(error.code))
        await countFailure(emailHash);
      throw error;
    }
  };

  const countFailure = (emailHash: string, lastAt = clock.now()) =>
    store.transact((db) =>
      db
        .insertInto("failedSignIns")
        .values({ emailHash, count: 1, lastAt })
        .onConflict((conflict) =>
          conflict
            .column("emailHash")
            .doUpdateSet((eb) => ({ count: eb("failedSignIns.count", "+", 1), lastAt })),
        )
        .execute(),
    );

  // Attempts on one account take turns, so that a burst cannot outrun the count.
  return (account, attempt) => {
    const run = () => guarded(account, attempt);
    const turn = (turns.get(account) ?? Promise.resolve()).then(run, run);
    turns.set(account, turn);
    return turn.finally(() => turns.get(account) === turn && turns.delete(account));
  };
}
