import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import { resultsOf } from "../../components/frames/query";
import { useHomeQuery } from "../../hooks/useHome";
import { printingApi } from "../../services/printing";

export const PRINT_POLL_MS = 5000;

/** The user's jobs, followed while one is unfinished. The balance follows too, for a refund. */
export function useWatchedJobs() {
  const { data } = printingApi.endpoints.printJobs.useInfiniteQueryState();
  const jobs = data ? resultsOf(data) : [];
  const waiting = jobs.some(({ status }) => status === "queued" || status === "printing");
  const failures = jobs.filter(({ status }) => status === "failed").length;
  const focused = useIsFocused();

  // Also on opening the screen: the desk may just have topped the balance up.
  const { refetch: reloadBalance } = useHomeQuery();
  useEffect(() => void reloadBalance(), [reloadBalance, failures]);

  return printingApi.usePrintJobsInfiniteQuery(undefined, {
    pollingInterval: waiting && focused ? PRINT_POLL_MS : 0,
    skipPollingIfUnfocused: true,
  });
}
