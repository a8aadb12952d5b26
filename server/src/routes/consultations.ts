import { consultationCalls as calls } from "@library-patron/contract";
import { bookConsultation, cancelConsultation } from "../controllers/consultations/appointments";
import { offerSlot, readSchedule, withdrawSlot } from "../controllers/consultations/schedule";
import { listOwnConsultations, listTopics, listWeek } from "../controllers/consultations/slots";
import type { Routes } from "./http/api";

export const consultationRoutes: Routes = (api) => {
  api.read(calls.topics, async (scope) => ({ results: await listTopics(scope) }));
  api.read(calls.week, async (scope, { query }) => ({ results: await listWeek(scope, query) }));
  api.read(calls.list, async (scope) => ({ results: await listOwnConsultations(scope) }));
  api.action(calls.book, (scope, { params, body }) =>
    bookConsultation(scope, params.id, body.notes),
  );
  api.action(calls.cancel, (scope, { params }) => cancelConsultation(scope, params.id));

  api.read(calls.schedule, (scope, { query }) => readSchedule(scope, query));
  api.action(calls.offer, (scope, { body }) => offerSlot(scope, body));
  api.action(calls.withdraw, (scope, { params }) => withdrawSlot(scope, params.id));
};
