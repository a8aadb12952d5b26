import { RequestQueueScreen } from "../../screens/requests/RequestQueueScreen";
import { RequestsScreen } from "../../screens/requests/RequestsScreen";
import type { ScreenTable } from "../screenTable";

export type RequestParams = {
  /** The form starts with what was looked for in vain. */
  Requests: { title?: string; isbn?: string } | undefined;
  RequestQueue: undefined;
};

export const requestScreens: ScreenTable<RequestParams> = {
  Requests: { component: RequestsScreen, title: "requests.requests", path: "requests" },
  RequestQueue: {
    component: RequestQueueScreen,
    title: "requests.queue",
    path: "staff/requests",
    staffRow: "rule",
  },
};
