import { MINUTE } from "@library-patron/contract";

const FREE_FAILURES = 5;
const LONGEST_DELAY = 15 * MINUTE;

/** How long an account waits after its latest failure: from the fifth, a doubling delay. */
export function signInDelay(failures: number): number {
  if (failures < FREE_FAILURES) return 0;
  return Math.min(2000 * 2 ** (failures - FREE_FAILURES), LONGEST_DELAY);
}
