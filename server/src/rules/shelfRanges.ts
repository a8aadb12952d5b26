import { searchWords, type Copy, type ShelfRangeFields } from "@library-patron/contract";

const CLASS_DIGITS = 10;

/**
 * A shelf mark as text that sorts in shelf order. In Dewey and Library of Congress marks alike the
 * first number is whole (QA9 stands before QA76), and later digits are decimals (.B45 before .B5).
 */
export function shelfKey(mark: string): string {
  const plain = mark.normalize("NFKD").replace(/\p{M}/gu, "").toUpperCase();
  const parts = plain.match(/\d+(\.\d+)?|\p{L}+/gu) ?? [];
  return parts.join(" ").replace(/\d+/, (whole) => whole.padStart(CLASS_DIGITS, "0"));
}

const locationKey = (location: string) => searchWords(location).join(" ");

/** The keys at both ends. The upper one lies past every mark that begins with the last mark. */
const endsOf = ({ firstMark, lastMark }: ShelfRangeFields) => ({
  low: shelfKey(firstMark),
  high: `${shelfKey(lastMark)}\uffff`,
});

export function isReversed(range: ShelfRangeFields): boolean {
  const { low, high } = endsOf(range);
  return low > high;
}

const compare = (a: string, b: string) => Number(a > b) - Number(a < b);

/** Finds a copy's range. One that names the location beats one that does not; then the narrower. */
export function rangeFinder<Range extends ShelfRangeFields>(ranges: Range[]) {
  const ranked = ranges
    .map((range) => ({ range, place: locationKey(range.location), ...endsOf(range) }))
    .sort(
      (a, b) =>
        Number(!a.place) - Number(!b.place) || compare(b.low, a.low) || compare(a.high, b.high),
    );
  return (copy: Pick<Copy, "location" | "shelfMark">): Range | undefined => {
    const [location, key] = [locationKey(copy.location), shelfKey(copy.shelfMark)];
    return ranked.find(({ range, place, low, high }) => {
      if (place && place !== location) return false;
      return key ? low <= key && key <= high : !range.firstMark && !range.lastMark;
    })?.range;
  };
}
