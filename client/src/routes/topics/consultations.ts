import { ConsultWeekScreen } from "../../screens/consultations/ConsultWeekScreen";
import { ConsultationsScreen } from "../../screens/consultations/ConsultationsScreen";
import { ManageSlotsScreen } from "../../screens/consultations/ManageSlotsScreen";
import { OfferSlotScreen } from "../../screens/consultations/OfferSlotScreen";
import type { ScreenTable } from "../screenTable";

export type ConsultationParams = {
  Consultations: undefined;
  ConsultWeek: { topic: string; from?: string };
  ManageSlots: undefined;
  OfferSlot: undefined;
};

export const consultationScreens: ScreenTable<ConsultationParams> = {
  Consultations: {
    component: ConsultationsScreen,
    title: "consultations.title",
    path: "consultations",
  },
  ConsultWeek: {
    component: ConsultWeekScreen,
    title: "consultations.pickSlot",
    path: "consultations/:topic",
    width: "wide",
  },
  ManageSlots: {
    component: ManageSlotsScreen,
    title: "consultations.manage",
    path: "staff/slots",
    staffRow: "support-agent",
  },
  OfferSlot: {
    component: OfferSlotScreen,
    title: "consultations.offer",
    path: "staff/slot",
    staff: true,
  },
};
