import type { Measure } from "../topics/conditions";
import { MINUTE } from "./calendar";

export const STALE_AFTER = 30 * MINUTE;

/** One mean of an area's history covers this long. */
export const HISTORY_STEP = 10 * MINUTE;

export const isStale = (readAt: number | undefined, now: number): boolean =>
  readAt === undefined || now - readAt > STALE_AFTER;

export const BAND_TONES = {
  good: "good",
  quiet: "good",
  comfortable: "good",
  moderate: "caution",
  dry: "caution",
  humid: "caution",
  cool: "caution",
  warm: "caution",
  poor: "bad",
  loud: "bad",
  very_dry: "bad",
  very_humid: "bad",
  cold: "bad",
  hot: "bad",
} as const;
export type Band = keyof typeof BAND_TONES;

const BAND_OF: Record<Measure, (value: number) => Band> = {
  aqi(index) {
    if (index <= 50) return "good";
    return index <= 100 ? "moderate" : "poor";
  },
  noiseDb(decibels) {
    if (decibels < 40) return "quiet";
    return decibels <= 60 ? "moderate" : "loud";
  },
  humidityPct(percent) {
    if (percent < 20) return "very_dry";
    if (percent < 30) return "dry";
    if (percent <= 60) return "comfortable";
    return percent <= 70 ? "humid" : "very_humid";
  },
  tempC(degrees) {
    if (degrees < 17) return "cold";
    if (degrees < 20) return "cool";
    if (degrees <= 24) return "comfortable";
    return degrees <= 27 ? "warm" : "hot";
  },
};

/** Values are banded as they are shown, so that a figure never contradicts its word. */
export const shownValue = (measure: Measure, value: number): number =>
  measure === "aqi" ? Math.round(value) : Math.round(value * 10) / 10;

export const bandOf = (measure: Measure, value: number): Band =>
  BAND_OF[measure](shownValue(measure, value));
