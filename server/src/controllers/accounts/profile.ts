import {
  searchWords,
  toIso,
  type AccountChange,
  type NoticeKind,
  type User,
} from "@library-patron/contract";
import { prebuilt } from "../../models/prebuilt";
import type { UserRow } from "../../models/tables/accounts";
import { firstOrNotFound, notFound } from "../../rules/refusal";
import type { Scope } from "../library";

export function userView({ passwordHash, verifiedCardKey, ...user }: UserRow): User {
  return {
    ...user,
    cardVerified: verifiedCardKey !== null,
    verified: user.verified === 1,
    suspended: user.suspended === 1,
    mutedNotices: JSON.parse(user.mutedNotices) as NoticeKind[],
    favouriteAreaIds: JSON.parse(user.favouriteAreaIds) as string[],
    createdAt: toIso(user.createdAt),
  };
}

const usersWithId = prebuilt((db, id: string) =>
  db.selectFrom("users").selectAll().where("id", "=", id),
);

export const loadUser = async ({ db }: Scope, id: string): Promise<UserRow> =>
  firstOrNotFound(await usersWithId(db, id));

export const loadUserByEmail = ({ db }: Pick<Scope, "db">, email: string) =>
  db.selectFrom("users").selectAll().where("email", "=", email).executeTakeFirst();

export const readUser = async (scope: Scope, id: string): Promise<User> =>
  userView(await loadUser(scope, id));

export async function updateUser(
  { db }: Scope,
  id: string,
  change: Partial<UserRow>,
): Promise<User> {
  return userView(
    await db
      .updateTable("users")
      .set(change)
      .where("id", "=", id)
      .returningAll()
      .executeTakeFirstOrThrow(notFound),
  );
}

export async function changeProfile(
  scope: Scope,
  id: string,
  change: AccountChange,
): Promise<User> {
  const before = await loadUser(scope, id);
  const { mutedNotices, cardNumber: typedCard = before.cardNumber, ...plain } = change;
  const cardNumber = typedCard || null;
  if (change.name !== undefined) await indexName(scope, id, change.name);
  return updateUser(scope, id, {
    ...plain,
    cardNumber,
    verifiedCardKey: cardNumber === before.cardNumber ? before.verifiedCardKey : null,
    mutedNotices: mutedNotices ? JSON.stringify([...new Set(mutedNotices)]) : before.mutedNotices,
  });
}

async function indexName({ db }: Scope, userId: string, name: string) {
  await db.deleteFrom("userWords").where("userId", "=", userId).execute();
  const rows = [...new Set(searchWords(name))].map((word) => ({ word, userId }));
  if (rows.length > 0) await db.insertInto("userWords").values(rows).execute();
}
