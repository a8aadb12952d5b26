import {
  activityCalls,
  checkInCalls,
  deskCalls,
  machineTokenCalls,
  patronCalls,
  settingsCalls,
} from "@library-patron/contract";
import { api } from "./api";
import { act, read, readPages } from "./endpoints";

// One action can change any of the desk's lists, so they all reload with Home.
export const deskApi = api.injectEndpoints({
  endpoints: (build) => ({
    deskCounts: read(build, deskCalls.counts, ["Home"]),
    deskLoans: readPages(build, deskCalls.loans, ["Home"]),
    deskHolds: readPages(build, deskCalls.holds, ["Home"]),
    deskTasks: readPages(build, deskCalls.tasks, ["Home"]),
    deskActivity: readPages(build, activityCalls.list, ["Home"]),
    copyFile: read(build, deskCalls.copy, ["Home"]),
    patrons: read(build, patronCalls.find),
    patronFile: read(build, patronCalls.read, ["Home"]),
    machineTokens: read(build, machineTokenCalls.list, ["Home"]),

    checkInCopy: act(build, checkInCalls.checkIn),
    lendAtDesk: act(build, patronCalls.lend),
    renewAtDesk: act(build, deskCalls.renew),
    writeOff: act(build, deskCalls.writeOff),
    extendPickup: act(build, deskCalls.extendPickup),
    finishTasks: act(build, deskCalls.finishTasks),
    markMissing: act(build, deskCalls.markMissing),
    markFound: act(build, deskCalls.markFound),
    changeStanding: act(build, patronCalls.changeStanding),
    issueResetCode: act(build, patronCalls.issueResetCode),
    issueMachineToken: act(build, machineTokenCalls.issue),
    revokeMachineToken: act(build, machineTokenCalls.revoke),
    changeDeskSettings: act(build, settingsCalls.change),
  }),
});
