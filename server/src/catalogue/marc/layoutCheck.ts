import type { Problem } from "../problems";
import { countBarcodes } from "./holdings";
import { HOLDINGS_PRESETS, type HoldingsLayout } from "./holdingsLayouts";
import type { MarcRecord } from "./marcRecord";

/** The barcodes that the chosen layout found in some records, and what the presets would have. */
export interface BarcodeTally {
  place: string;
  found: number;
  byPreset: Record<string, number>;
}

const placeOf = ({ field, barcode }: HoldingsLayout) => `${field} $${barcode}`;

export function barcodeCounter(chosen: HoldingsLayout) {
  const others = [...HOLDINGS_PRESETS].filter(([, layout]) => layout !== chosen);
  const tally: BarcodeTally = { place: placeOf(chosen), found: 0, byPreset: {} };
  function count(record: MarcRecord, copyCount: number) {
    tally.found += copyCount;
    if (copyCount > 0) return;
    for (const [name, layout] of others)
      tally.byPreset[name] = (tally.byPreset[name] ?? 0) + countBarcodes(record, layout);
  }
  return { tally, count };
}

/** Says so if a preset finds more barcodes in a file than the chosen layout does. */
export function betterPreset(tallies: BarcodeTally[]): Problem | undefined {
  const sum = (of: (tally: BarcodeTally) => number) => tallies.reduce((n, t) => n + of(t), 0);
  const found = sum((tally) => tally.found);
  const best = [...HOLDINGS_PRESETS]
    .map(([name, layout]) => ({ name, layout, count: sum(({ byPreset }) => byPreset[name] ?? 0) }))
    .reduce((a, b) => (b.count > a.count ? b : a));
  if (best.count <= found) return undefined;
  const message =
    `The file has ${found || "no"} barcodes in ${tallies[0]?.place}, but ${best.count} in ` +
    `${placeOf(best.layout)}: import it with --holdings ${best.name}`;
  return { code: "holdings_not_found", message };
}
