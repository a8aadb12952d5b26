import { activityCalls, deskCalls, patronCalls } from "@library-patron/contract";
import { issueResetCode } from "../controllers/accounts/passwords";
import { lendAtDesk } from "../controllers/circulation/lending";
import { renewAtDesk } from "../controllers/circulation/renewing";
import { readCopyFile } from "../controllers/desk/copyFile";
import { listStaffActivity } from "../controllers/desk/history";
import { extendPickup } from "../controllers/desk/holds";
import { listDeskLoans, listHolds, readDeskCounts } from "../controllers/desk/lists";
import { markFound, markMissing, writeOff } from "../controllers/desk/losses";
import { findPatrons, readPatronFile } from "../controllers/desk/patrons";
import { changeStanding } from "../controllers/desk/standing";
import { finishTasks, listTasks } from "../controllers/desk/taskLists";
import type { Routes } from "./http/api";

export const deskRoutes: Routes = (api) => {
  api.read(patronCalls.find, (scope, { query }) => findPatrons(scope, query.q));
  api.read(patronCalls.read, (scope, { params }) => readPatronFile(scope, params.id));
  api.action(patronCalls.changeStanding, (scope, { params, body }) =>
    changeStanding(scope, params.id, body),
  );
  api.action(patronCalls.lend, (scope, { params, body }) => lendAtDesk(scope, params.id, body));
  api.action(patronCalls.issueResetCode, (scope, { params }) => issueResetCode(scope, params.id));

  api.read(deskCalls.counts, readDeskCounts);
  api.read(deskCalls.loans, (scope, { query }) => listDeskLoans(scope, query));
  api.action(deskCalls.renew, (scope, { params, body }) =>
    renewAtDesk(scope, params.id, body?.overrideReason),
  );
  api.action(deskCalls.writeOff, (scope, { params }) => writeOff(scope, params.id));

  api.read(deskCalls.holds, (scope, { query }) => listHolds(scope, query));
  api.action(deskCalls.extendPickup, (scope, { params, body }) =>
    extendPickup(scope, params.id, body.days),
  );
  api.read(deskCalls.tasks, (scope, { query }) => listTasks(scope, query));
  api.action(deskCalls.finishTasks, (scope, { body }) => finishTasks(scope, body.ids));

  api.read(deskCalls.copy, (scope, { params }) => readCopyFile(scope, params.barcode));
  api.action(deskCalls.markMissing, (scope, { params }) => markMissing(scope, params.barcode));
  api.action(deskCalls.markFound, (scope, { params }) => markFound(scope, params.barcode));

  api.read(activityCalls.list, (scope, { query }) => listStaffActivity(scope, query));
};
