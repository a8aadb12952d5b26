const CODE_39 = "0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ-. $/+%";
const CODABAR = /^[A-D]([\d\-$:/.+]+)[A-D]$/;

const withoutStars = (barcode: string) => barcode.toUpperCase().replace(/^\*(.+)\*$/, "$1");

/** A barcode without what scanners and typists vary: case, spaces, and start and stop marks. */
export const barcodeKey = (barcode: string): string =>
  withoutStars(barcode.trim()).replace(/\s/g, "").replace(CODABAR, "$1");

/** What `copies.barcodeKey` holds. Most barcodes are their own key, and need no index entry. */
export function storedBarcodeKey(barcode: string): string | null {
  const key = /^\d+$/.test(barcode) ? barcode : barcodeKey(barcode);
  return key === barcode ? null : key;
}

function withoutCheckCharacter(barcode: string): string | undefined {
  const values = [...withoutStars(barcode)].map((character) => CODE_39.indexOf(character));
  const check = values.pop();
  if (values.length === 0 || values.includes(-1)) return undefined;
  const sum = values.reduce((total, value) => total + value);
  return sum % CODE_39.length === check ? withoutStars(barcode).slice(0, -1) : undefined;
}

/** The keys that a scan may stand for when nothing matches it exactly. */
export function scanKeys(scanned: string): string[] {
  const unchecked = withoutCheckCharacter(scanned.trim());
  return [scanned, ...(unchecked ? [unchecked] : [])].map(barcodeKey);
}
