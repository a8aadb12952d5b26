import { healthCalls, homeCalls, type Home } from "@library-patron/contract";
import { api, keepOffline } from "./api";
import { read } from "./endpoints";

export const homeApi = api.injectEndpoints({
  endpoints: (build) => ({
    home: read(build, homeCalls.read, ["Home"]),
    health: read(build, healthCalls.read),
  }),
});

keepOffline(homeApi.endpoints.home);

/** Dispatch this to show an action's answer, and save it, without waiting for the reload. */
export const updateHome = (change: (home: Home) => void) =>
  homeApi.util.updateQueryData("home", undefined, change);
