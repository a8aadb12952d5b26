import { HOUR } from "@library-patron/contract";
import { pruneReadings } from "../controllers/conditions/readings";
import type { Job } from "./job";

export const conditionJobs: Job[] = [{ name: "prune-readings", everyMs: HOUR, run: pruneReadings }];
