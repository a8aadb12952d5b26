import type { Job } from "./job";

export const conditionJobs: Job[] = [];
