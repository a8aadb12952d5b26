import { createAction } from "@reduxjs/toolkit";
import {
  createApi,
  type CombinedState,
  type EndpointDefinitions,
} from "@reduxjs/toolkit/query/react";
import { send } from "./send";

type Cache = CombinedState<EndpointDefinitions, "Home", "api">;
export type CachedAnswers = Cache["queries"];

export const answersRestored = createAction<CachedAnswers>("answersRestored");

/** Each topic adds its tags with `enhanceEndpoints` and its calls with `injectEndpoints`. */
export const api = createApi({
  baseQuery: send,
  tagTypes: ["Home"],
  refetchOnMountOrArgChange: true,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  extractRehydrationInfo: (action) =>
    answersRestored.match(action)
      ? ({ queries: action.payload, mutations: {}, provided: { tags: {}, keys: {} } } as Cache)
      : undefined,
  endpoints: () => ({}),
});

const keptOffline = new Set<string | undefined>();

/** Saves these queries' answers on the phone, to be shown at once and while offline. */
export function keepOffline(...endpoints: { name: string }[]): void {
  for (const { name } of endpoints) {
    keptOffline.add(name);
    api.enhanceEndpoints({ endpoints: { [name]: { keepUnusedDataFor: Infinity } } });
  }
}

export const isKeptOffline = (endpointName: string | undefined): boolean =>
  keptOffline.has(endpointName);
