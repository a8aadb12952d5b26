import {
  MAX_PATRON_MATCHES,
  searchWords,
  type PatronFile,
  type User,
} from "@library-patron/contract";
import { sql } from "kysely";
import type { UserRow } from "../../models/tables/accounts";
import { alphabetically } from "../../rules/alphabet";
import { scanKeys } from "../../rules/barcodes";
import { limitRefusal } from "../../rules/borrowing";
import { loadUser, userView } from "../accounts/profile";
import { loadOpenLoans, loanViewer } from "../circulation/loans";
import { listLiveReservations } from "../circulation/reservations";
import type { Scope } from "../library";

const MAX_NAME_WORDS = 6;

/** A range, which both engines answer from an index where they would scan for LIKE. */
const startsWith = (column: string, prefix: string) =>
  sql<boolean>`${sql.ref(column)} >= ${prefix} and ${sql.ref(column)} < ${`${prefix}\u{10FFFF}`}`;

export async function findPatrons(
  scope: Scope,
  typed: string,
): Promise<{ results: User[]; exact: boolean }> {
  const users = scope.db.selectFrom("users").selectAll();
  if (!typed)
    return { results: sorted(await users.where("role", "=", "staff").execute()), exact: false };

  const email = typed.toLowerCase();
  const keys = scanKeys(typed);
  const identified = await users
    .where((eb) =>
      eb.or([
        eb("email", "=", email),
        eb("cardBarcode", "in", keys),
        eb("verifiedCardKey", "in", keys),
      ]),
    )
    .execute();
  if (identified.length > 0) return { results: sorted(identified), exact: identified.length === 1 };

  const byEmail = await users.where(startsWith("email", email)).limit(MAX_PATRON_MATCHES).execute();
  const matches = new Map(
    [...(await byName(scope, typed)), ...byEmail].map((user) => [user.id, user]),
  );
  return { results: sorted([...matches.values()].slice(0, MAX_PATRON_MATCHES)), exact: false };
}

async function byName({ db }: Scope, typed: string): Promise<UserRow[]> {
  // The longest word is likely the rarest, so the search starts from it.
  const [longest, ...others] = searchWords(typed)
    .sort((a, b) => b.length - a.length)
    .slice(0, MAX_NAME_WORDS);
  if (!longest) return [];
  const ids = others.reduce(
    (query, word) =>
      query.where((eb) =>
        eb.exists(
          eb
            .selectFrom("userWords as other")
            .select("other.word")
            .whereRef("other.userId", "=", "userWords.userId")
            .where(startsWith("other.word", word)),
        ),
      ),
    db
      .selectFrom("userWords")
      .select("userWords.userId")
      .where(startsWith("userWords.word", longest)),
  );
  return db
    .selectFrom("users")
    .selectAll()
    .where("id", "in", ids.orderBy("userWords.word").limit(MAX_PATRON_MATCHES))
    .execute();
}

const sorted = (rows: UserRow[]) =>
  rows.map(userView).sort((a, b) => alphabetically(a.name || a.email, b.name || b.email));

export async function readPatronFile(scope: Scope, id: string): Promise<PatronFile> {
  const patron = await loadUser(scope, id);
  const openLoans = await loadOpenLoans(scope, id);
  return {
    user: userView(patron),
    loans: openLoans.map(loanViewer(scope)),
    reservations: await listLiveReservations(scope, id),
    borrowRefusal: limitRefusal({ ...scope, patron, openLoans }) ?? null,
  };
}
