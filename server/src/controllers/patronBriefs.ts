import type { PatronBrief } from "@library-patron/contract";
import type { Scope } from "./library";

/** Select these from a join with `users`, to show staff whose record it is. */
export const PATRON_COLUMNS = [
  "users.id as patronId",
  "users.name as patronName",
  "users.email as patronEmail",
] as const;

export interface PatronColumns {
  patronId: string;
  patronName: string;
  patronEmail: string;
}

export const patronOf = (row: PatronColumns): PatronBrief => ({
  id: row.patronId,
  name: row.patronName,
  email: row.patronEmail,
});

/** For records that are already loaded: finds the patron of each by their id. */
export async function patronFinder({ db }: Scope, userIds: (string | null)[]) {
  const ids = userIds.filter((id) => id !== null);
  const briefs = db.selectFrom("users").select(["id", "name", "email"]).where("id", "in", ids);
  const byId = new Map(ids.length > 0 ? (await briefs.execute()).map((u) => [u.id, u]) : []);
  return (userId: string | null): PatronBrief | null => byId.get(userId ?? "") ?? null;
}

/** Adds who is coming. A record whose account was deleted meanwhile is left out. */
export async function withAttendees<Row extends { userId: string }>(scope: Scope, rows: Row[]) {
  const find = await patronFinder(
    scope,
    rows.map(({ userId }) => userId),
  );
  return rows.flatMap((row) => {
    const attendee = find(row.userId);
    return attendee ? [{ ...row, attendee }] : [];
  });
}
