import type { CallerScope } from "../library";
import { listOwnConsultations } from "./slots";

export const consultationsForHome = async (scope: CallerScope) => ({
  consultations: await listOwnConsultations(scope),
});
