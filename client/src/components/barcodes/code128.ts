import Code128 from "jsbarcode/bin/barcodes/CODE128/CODE128_AUTO";

const QUIET_ZONE = 10;

/** The bars of a Code 128 symbol as an SVG path one unit high, and its width with quiet zones. */
export function code128(value: string): { path: string; width: number } {
  const modules = new Code128(value, {}).encode().data;
  const bars = Array.from(
    modules.matchAll(/1+/g),
    ({ 0: bar, index }) => `M${QUIET_ZONE + index} 0h${bar.length}v1h-${bar.length}z`,
  );
  return { path: bars.join(""), width: modules.length + 2 * QUIET_ZONE };
}
