import { consultationCalls } from "@library-patron/contract";
import { api } from "./api";
import { act, read, readPages } from "./endpoints";

export const consultationsApi = api
  .enhanceEndpoints({ addTagTypes: ["Consultations"] })
  .injectEndpoints({
    endpoints: (build) => ({
      consultTopics: read(build, consultationCalls.topics, ["Consultations"]),
      consultWeek: read(build, consultationCalls.week, ["Consultations"]),
      bookConsultation: act(build, consultationCalls.book, ["Consultations"]),
      cancelConsultation: act(build, consultationCalls.cancel, ["Consultations"]),
      consultSchedule: readPages(build, consultationCalls.schedule, ["Consultations"]),
      offerSlot: act(build, consultationCalls.offer, ["Consultations"]),
      withdrawSlot: act(build, consultationCalls.withdraw, ["Consultations"]),
    }),
  });
