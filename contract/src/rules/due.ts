import type { Settings } from "../topics/settings";
import { addCalendarDays } from "./calendar";

// The app shares these two so that a saved loan keeps ageing while the phone is offline.

export const isOverdue = (dueAt: number, now: number): boolean => now > dueAt;

export function isDueSoon(
  dueAt: number,
  now: number,
  { dueSoonDays, timeZone }: Pick<Settings, "dueSoonDays" | "timeZone">,
): boolean {
  return !isOverdue(dueAt, now) && dueAt <= addCalendarDays(now, dueSoonDays, timeZone);
}
