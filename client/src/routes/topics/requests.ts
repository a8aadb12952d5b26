import { RequestQueueScreen } from "../../screens/requests/RequestQueueScreen";
import { RequestsScreen } from "../../screens/requests/RequestsScreen";
import type { ScreenTable } from "../screenTable";

export type RequestParams = {
  /** `title` is what was searched for in vain; an ISBN goes into the ISBN field. */
  Requests: { title?: string } | undefined;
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
