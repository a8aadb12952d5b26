import type { Job } from "./job";

export const printJobs: Job[] = [];
