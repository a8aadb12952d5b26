/** Bookcloth for drawn covers, the same in both themes. Each is dark enough for white lettering. */
const CLOTHS = ["#1F3A5F", "#7A2E3A", "#1F5C55", "#5B3F7A", "#8A4B1F", "#33404D", "#4A5A23"];

/** A title keeps its colour on every screen. */
export function clothOf(itemId: string): string | undefined {
  const sum = [...itemId].reduce((total, char) => (total * 31 + char.charCodeAt(0)) % 9973, 0);
  return CLOTHS[sum % CLOTHS.length];
}
