/*
 * A title's rank is its place among equally good matches: fewer words first, then newer. The text
 * index keeps its entries in that order, so a search reads only as far as it needs to. The rank
 * also holds the year and the item's serial number, so neither has to be looked up.
 */
export const SERIALS = 2 ** 27;
export const YEAR_SLOTS = 2 ** 15;
const NO_YEAR = YEAR_SLOTS - 1;
const MOST_WORDS = 31;

export const yearSlot = (year: number) => 9999 - year;

export const rankOf = (wordCount: number, year: number | null, serial: number) =>
  (Math.min(wordCount, MOST_WORDS) * YEAR_SLOTS + (year === null ? NO_YEAR : yearSlot(year))) *
    SERIALS +
  serial;

/** The lowest rank from `rank` on that a title of these years could have. */
export function nextRankIn(rank: number, yearFrom = -9999, yearTo = 9999): number {
  const slot = Math.floor(rank / SERIALS) % YEAR_SLOTS;
  if (slot >= yearSlot(yearTo) && slot <= yearSlot(yearFrom)) return rank;
  const wordCount = Math.floor(rank / SERIALS / YEAR_SLOTS) + (slot < yearSlot(yearTo) ? 0 : 1);
  return (wordCount * YEAR_SLOTS + yearSlot(yearTo)) * SERIALS;
}

export const serialOf = (rank: number) => rank % SERIALS;
