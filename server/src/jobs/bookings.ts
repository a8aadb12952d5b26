import type { Job } from "./job";

export const bookingJobs: Job[] = [];
