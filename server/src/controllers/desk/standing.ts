import type { StandingChange, User } from "@library-patron/contract";
import { flag } from "../../models/flags";
import type { UserRow } from "../../models/tables/accounts";
import { barcodeKey } from "../../rules/barcodes";
import { Refusal } from "../../rules/refusal";
import { loadUser, readUser, updateUser } from "../accounts/profile";
import { record } from "../activity";
import { withdrawOffers } from "../consultations/leave";
import type { Scope } from "../library";

export async function ensureOtherStaff({ db }: Scope, leavingId: string): Promise<void> {
  const other = await db
    .selectFrom("users")
    .select("id")
    .where("role", "=", "staff")
    .where("id", "!=", leavingId)
    .executeTakeFirst();
  if (!other) throw new Refusal("last_staff");
}

/** The key under which a typed card number will identify its patron, if nobody else has it. */
async function claimCardKey({ db }: Scope, { id, cardNumber }: UserRow): Promise<string | null> {
  if (!cardNumber) return null;
  const key = barcodeKey(cardNumber);
  const owner = await db
    .selectFrom("users")
    .select("id")
    .where((eb) => eb.or([eb("verifiedCardKey", "=", key), eb("cardBarcode", "=", key)]))
    .where("id", "!=", id)
    .executeTakeFirst();
  if (owner) throw new Refusal("card_number_taken");
  return key;
}

export async function changeStanding(
  scope: Scope,
  patronId: string,
  change: StandingChange,
): Promise<User> {
  const patron = await loadUser(scope, patronId);
  const { suspended, verified, role } = change;

  if (suspended !== undefined && flag(suspended) !== patron.suspended) {
    await updateUser(scope, patronId, { suspended: flag(suspended) });
    await record(scope, suspended ? "suspended" : "unsuspended", { patronId });
  }
  if (verified !== undefined) {
    const verifiedCardKey = verified ? await claimCardKey(scope, patron) : null;
    if (flag(verified) !== patron.verified || verifiedCardKey !== patron.verifiedCardKey) {
      await updateUser(scope, patronId, { verified: flag(verified), verifiedCardKey });
      await record(scope, verified ? "verified" : "unverified", { patronId });
    }
  }
  if (role && role !== patron.role) {
    if (role === "patron") {
      await ensureOtherStaff(scope, patronId);
      await withdrawOffers(scope, patronId);
      // Answers kept for a staff member name other patrons, and deletion looks only among staff.
      await scope.db.deleteFrom("storedAnswers").where("callerId", "=", patronId).execute();
    }
    await updateUser(scope, patronId, { role });
    await record(scope, role === "staff" ? "staff_granted" : "staff_removed", { patronId });
  }
  return readUser(scope, patronId);
}
