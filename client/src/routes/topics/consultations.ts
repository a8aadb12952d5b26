import type { ScreenTable } from "../screenTable";

export type ConsultationParams = {
  Consultations: undefined;
};

export const consultationScreens: ScreenTable<ConsultationParams> = {};
