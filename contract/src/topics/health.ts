import * as z from "zod";
import { call } from "../call";

export const healthCalls = {
  read: call({
    method: "GET",
    path: "/health",
    summary: "Answers once every listener is up and the database responds",
    access: "public",
    answer: z.object({ status: z.literal("ok"), demo: z.boolean() }),
  }),
};
