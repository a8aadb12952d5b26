import { metresBetween, type Position, type Settings } from "@library-patron/contract";
import type { Fix } from "../../device/location";

interface Bearing {
  /** `unsure` is outside by less than the reading's own error. It changes only the advice. */
  verdict: "inside" | "unsure" | "outside";
  metres: number;
}

export const isPlaced = (settings: Settings): settings is Settings & Position =>
  settings.latitude !== null && settings.longitude !== null;

export function bearingOf(fix: Fix, settings: Settings): Bearing {
  const { checkoutRadiusMetres } = settings;
  const metres = isPlaced(settings) ? metresBetween(fix, settings) : Infinity;
  if (metres <= checkoutRadiusMetres) return { verdict: "inside", metres };
  return { verdict: metres - fix.accuracy <= checkoutRadiusMetres ? "unsure" : "outside", metres };
}
