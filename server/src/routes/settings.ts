import { machineTokenCalls, settingsCalls } from "@library-patron/contract";
import {
  issueMachineToken,
  listMachineTokens,
  revokeMachineToken,
} from "../controllers/accounts/machineTokens";
import { changeSettings } from "../controllers/settings";
import type { Routes } from "./http/api";

export const settingsRoutes: Routes = (api) => {
  api.read(settingsCalls.read, async (scope) => scope.settings);
  api.action(settingsCalls.change, (scope, { body }) => changeSettings(scope, body));

  api.read(machineTokenCalls.list, async (scope) => ({ results: await listMachineTokens(scope) }));
  api.action(machineTokenCalls.issue, (scope, { body }) => issueMachineToken(scope, body));
  api.action(machineTokenCalls.revoke, (scope, { params }) => revokeMachineToken(scope, params.id));
};
