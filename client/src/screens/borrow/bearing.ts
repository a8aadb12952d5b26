import { metresBetween, type Settings } from "@library-patron/contract";
import type { Fix } from "../../device/location";

export interface Bearing {
  /** `unsure` is outside by less than the reading's own error. It changes only the advice. */
  verdict: "inside" | "unsure" | "outside";
  metres: number;
}

export function bearingOf(
  fix: Fix,
  { latitude, longitude, checkoutRadiusMetres }: Settings,
): Bearing {
  const metres =
    latitude === null || longitude === null
      ? Infinity
      : metresBetween(fix, { latitude, longitude });
  if (metres <= checkoutRadiusMetres) return { verdict: "inside", metres };
  return { verdict: metres - fix.accuracy <= checkoutRadiusMetres ? "unsure" : "outside", metres };
}
