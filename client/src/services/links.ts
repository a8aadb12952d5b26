import { eResourceCalls, guideCalls } from "@library-patron/contract";
import { api } from "./api";
import { act, read } from "./endpoints";

export const linksApi = api.enhanceEndpoints({ addTagTypes: ["Links"] }).injectEndpoints({
  endpoints: (build) => ({
    eResources: read(build, eResourceCalls.list, ["Links"]),
    addEResource: act(build, eResourceCalls.add, ["Links"]),
    changeEResource: act(build, eResourceCalls.change, ["Links"]),
    removeEResource: act(build, eResourceCalls.remove, ["Links"]),
    guides: read(build, guideCalls.list, ["Links"]),
    addGuide: act(build, guideCalls.add, ["Links"]),
    changeGuide: act(build, guideCalls.change, ["Links"]),
    removeGuide: act(build, guideCalls.remove, ["Links"]),
  }),
});
