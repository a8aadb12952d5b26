import { DAY, STALE_AFTER } from "@library-patron/contract";

interface Sample {
  at: number;
  value: number;
}

const STEPS = [1, 2, 5, 10, 20, 25, 50, 100, 200, 250, 500];
const MAX_BANDS = 4;

/** Round values, lowest first, that enclose every sample. */
export function valueTicks(values: number[]): number[] {
  const [lowest, highest] = [Math.min(...values), Math.max(...values)];
  const bandsAt = (step: number) => Math.ceil(highest / step) - Math.floor(lowest / step);
  const step = STEPS.find((candidate) => bandsAt(candidate) <= MAX_BANDS) ?? 1000;
  const first = Math.floor(lowest / step) * step;
  return Array.from({ length: Math.max(1, bandsAt(step)) + 1 }, (_, index) => first + index * step);
}

/** How far along the last 24 hours a moment lies, from 0 to 1. */
export const shareOfDay = (at: number, now: number): number =>
  Math.min(1, Math.max(0, 1 - (now - at) / DAY));

/** An SVG path that breaks where the sensor was silent. A lone sample becomes a dot. */
export function linePath(samples: Sample[], place: (sample: Sample) => [number, number]): string {
  return samples
    .map((sample, index) => {
      const point = place(sample)
        .map((coordinate) => coordinate.toFixed(1))
        .join(" ");
      const before = samples[index - 1];
      return before && sample.at - before.at <= STALE_AFTER ? `L${point}` : `M${point}h0.1`;
    })
    .join("");
}
