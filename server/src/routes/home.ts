import { homeCalls, noticeCalls } from "@library-patron/contract";
import { raiseDueNotices } from "../controllers/circulation/dueNotices";
import { readHome } from "../controllers/home";
import { listNotices, markNoticesRead } from "../controllers/notices";
import type { FastifyRequest } from "fastify";
import type { Routes } from "./http/api";

export const homeRoutes: Routes = (api) => {
  const withDueNotices = {
    preHandler: async ({ caller }: FastifyRequest) => {
      if (caller) await raiseDueNotices(api.library, caller.id);
    },
  };
  api.read(homeCalls.read, readHome, withDueNotices);
  api.read(
    noticeCalls.list,
    async (scope) => ({ results: await listNotices(scope) }),
    withDueNotices,
  );
  api.action(noticeCalls.markRead, (scope, { body }) => markNoticesRead(scope, body.ids));
};
