import { requestCalls } from "@library-patron/contract";
import { api } from "./api";
import { act, readPages } from "./endpoints";

export const requestsApi = api.enhanceEndpoints({ addTagTypes: ["Requests"] }).injectEndpoints({
  endpoints: (build) => ({
    ownRequests: readPages(build, requestCalls.list, ["Requests"]),
    submitRequest: act(build, requestCalls.submit, ["Requests"]),
    requestQueue: readPages(build, requestCalls.queue, ["Requests"]),
    decideRequest: act(build, requestCalls.decide, ["Requests"]),
  }),
});
