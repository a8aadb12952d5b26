import { expect, test } from "vitest";
import type { Measure } from "../topics/conditions";
import { bandOf, type Band } from "./conditionBands";

const EDGES: Record<Measure, Record<number, Band>> = {
  aqi: { 50: "good", 51: "moderate", 100: "moderate", 101: "poor" },
  noiseDb: { 39.9: "quiet", 39.99: "moderate", 40: "moderate", 60: "moderate", 60.1: "loud" },
  humidityPct: {
    19.9: "very_dry",
    20: "dry",
    30: "comfortable",
    60: "comfortable",
    60.1: "humid",
    70.1: "very_humid",
  },
  tempC: {
    16.9: "cold",
    17: "cool",
    20: "comfortable",
    24: "comfortable",
    27: "warm",
    27.1: "hot",
  },
};

test.each(Object.keys(EDGES) as Measure[])("%s changes band at its edges", (measure) => {
  for (const [value, band] of Object.entries(EDGES[measure]))
    expect([value, bandOf(measure, Number(value))]).toEqual([value, band]);
});
