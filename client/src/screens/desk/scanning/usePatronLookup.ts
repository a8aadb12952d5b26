import { useCallback } from "react";
import { deskApi } from "../../../services/desk";
import { useAppDispatch } from "../../../store/hooks";

/** Gives the id of the one patron whom a card or an e-mail address identifies. */
export function usePatronLookup(): (q: string) => Promise<string | undefined> {
  const dispatch = useAppDispatch();
  return useCallback(
    async (q) => {
      const once = { subscribe: false, forceRefetch: true };
      const { data } = await dispatch(deskApi.endpoints.patrons.initiate({ query: { q } }, once));
      return data?.exact ? data.results[0]?.id : undefined;
    },
    [dispatch],
  );
}
