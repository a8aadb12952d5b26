import type { User } from "@library-patron/contract";
import { Refusal } from "../../rules/refusal";
import { loadUser, updateUser } from "../accounts/profile";
import { record } from "../activity";
import type { Scope } from "../library";

export async function changeBalance(scope: Scope, userId: string, cents: number): Promise<User> {
  const printBalance = (await loadUser(scope, userId)).printBalance + cents;
  if (printBalance < 0) throw new Refusal("insufficient_balance");
  return updateUser(scope, userId, { printBalance });
}

export async function topUp(scope: Scope, patronId: string, cents: number): Promise<User> {
  const user = await changeBalance(scope, patronId, cents);
  const note = `${(Math.abs(cents) / 100).toFixed(2)} ${scope.settings.currency}`;
  await record(scope, cents > 0 ? "topped_up" : "top_up_corrected", { patronId, note });
  return user;
}
