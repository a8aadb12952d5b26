import { homeCalls, noticeCalls } from "@library-patron/contract";
import { readHome, readNotices } from "../controllers/home";
import { markNoticesRead } from "../controllers/notices";
import type { Routes } from "./http/api";

export const homeRoutes: Routes = (api) => {
  const { library } = api;
  api.read(homeCalls.read, (scope) => readHome(library, scope));
  api.read(noticeCalls.list, async (scope) => ({ results: await readNotices(library, scope) }));
  api.action(noticeCalls.markRead, (scope, { body }) => markNoticesRead(scope, body.ids));
};
