import type { Attendee } from "@library-patron/contract";
import type { Scope } from "./library";

export async function attendeesById({ db }: Scope, ids: string[]): Promise<Map<string, Attendee>> {
  if (ids.length === 0) return new Map();
  const users = await db
    .selectFrom("users")
    .select(["id", "name", "email"])
    .where("id", "in", ids)
    .execute();
  return new Map(users.map((user) => [user.id, user]));
}

/** Adds who each record belongs to, for staff. */
export async function withAttendees<Row extends { userId: string }>(scope: Scope, rows: Row[]) {
  const people = await attendeesById(
    scope,
    rows.map(({ userId }) => userId),
  );
  return rows.flatMap((row) => {
    const attendee = people.get(row.userId);
    return attendee ? [{ ...row, attendee }] : [];
  });
}
