import { accountCalls } from "@library-patron/contract";
import { deleteAccount } from "../controllers/accounts/deletion";
import { guessGuard, unguarded } from "../controllers/accounts/guessGuard";
import { changePassword, resetPassword } from "../controllers/accounts/passwords";
import { changeProfile, readUser } from "../controllers/accounts/profile";
import { register, signIn, signOut } from "../controllers/accounts/sessions";
import { performAction } from "../controllers/perform";
import type { Routes } from "./http/api";
import { limitByAddress } from "./http/rateLimits";

// A whole campus may share one address, and a lecture hall may sign up at once.
const CAMPUS_LIMIT = limitByAddress(2000, 5);

export const accountRoutes: Routes = (api) => {
  const { library } = api;
  const guard = api.rateLimits ? guessGuard(library) : unguarded;

  api.custom(accountCalls.register, ({ body }) => register(library, body), CAMPUS_LIMIT);
  api.custom(
    accountCalls.signIn,
    ({ body }) => guard(body.email, () => signIn(library, body)),
    CAMPUS_LIMIT,
  );
  api.custom(
    accountCalls.resetPassword,
    ({ body }) => guard(body.email, () => resetPassword(library, body)),
    CAMPUS_LIMIT,
  );
  api.custom(accountCalls.changePassword, ({ caller, body, key }) =>
    guard(caller.id, () => changePassword(library, caller, body, key)),
  );

  api.read(accountCalls.read, (scope) => readUser(scope, scope.caller.id));
  api.action(accountCalls.change, (scope, { body }) => changeProfile(scope, scope.caller.id, body));

  // These two end the token, so nobody could ask for a stored answer.
  api.custom(accountCalls.signOut, ({ caller }) => performAction(library, caller, signOut));
  api.custom(accountCalls.remove, ({ caller }) => performAction(library, caller, deleteAccount));
};
