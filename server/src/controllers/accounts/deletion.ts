import type { User } from "@library-patron/contract";
import { Refusal } from "../../rules/refusal";
import { loadOpenLoans } from "../circulation/loans";
import { cancelReservation } from "../circulation/reserving";
import { listLiveReservations } from "../circulation/reservations";
import { leaveConsultations } from "../consultations/leave";
import { ensureOtherStaff } from "../desk/standing";
import { leaveEvents } from "../events/leave";
import type { CallerScope } from "../library";
import { forgetFailures } from "./guessGuard";
import { readUser } from "./profile";

export async function deleteAccount(scope: CallerScope): Promise<User> {
  const { db, caller } = scope;
  const user = await readUser(scope, caller.id);
  const loans = await loadOpenLoans(scope, user.id);
  if (loans.length > 0)
    throw new Refusal("open_loans", { titles: loans.map(({ title }) => title) });
  if (user.role === "staff") await ensureOtherStaff(scope, user.id);

  for (const { id } of await listLiveReservations(scope, user.id))
    await cancelReservation(scope, id);
  await leaveEvents(scope, user.id);
  await leaveConsultations(scope, user.id);

  // What no foreign key reaches: free text about them, and answers kept for replay.
  await db.updateTable("activity").set({ note: null }).where("patronId", "=", user.id).execute();
  await db.deleteFrom("checkInEvents").where("callerId", "=", user.id).execute();
  await db.deleteFrom("storedAnswers").where("callerId", "=", user.id).execute();
  // Staff's answers name patrons, and a patron's answers name the adviser whom they booked.
  const staff = db.selectFrom("users").select("id").where("role", "=", "staff");
  const advised = db.selectFrom("consultSlots").select("id").where("staffId", "=", user.id);
  const wasAdviser = await advised.limit(1).executeTakeFirst();
  await db
    .deleteFrom("storedAnswers")
    .$if(!wasAdviser, (answers) => answers.where("callerId", "in", staff))
    .where("answer", "like", `%${user.id}%`)
    .execute();
  await forgetFailures(db, user.email);
  await forgetFailures(db, user.id);

  // Foreign keys remove their other records, and null the user on loans and activity.
  await db.deleteFrom("users").where("id", "=", user.id).execute();
  return user;
}
