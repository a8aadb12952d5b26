import { tz } from "@date-fns/tz";
import { format } from "date-fns/format";
import { isValid } from "date-fns/isValid";
import { parse } from "date-fns/parse";

/** A SIP2 date is YYYYMMDDZZZZHHMMSS, where a blank zone means local time. */
const SIP_DATE = /^(\d{8})(.{4})(\d{6})$/;
const UNIVERSAL = ["Z", "UTC", "GMT"];

export const formatSipDate = (at: number, timeZone: string): string =>
  format(at, "yyyyMMdd    HHmmss", { in: tz(timeZone) });

export function parseSipDate(text: string, timeZone: string): number | undefined {
  const [, day, zone = "", time] = SIP_DATE.exec(text) ?? [];
  if (!day) return undefined;
  const context = tz(UNIVERSAL.includes(zone.trim()) ? "UTC" : timeZone);
  const date = parse(`${day}${time}`, "yyyyMMddHHmmss", 0, { in: context });
  return isValid(date) ? date.getTime() : undefined;
}
