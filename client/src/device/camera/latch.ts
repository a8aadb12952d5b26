/** A code that has not been read for this long has left the picture. */
export const OUT_OF_VIEW_MS = 3000;

/**
 * Turns a camera's stream of reads into one report for each time that a code is held up.
 * A code counts from its second read, since a single read can be part of a Code 39 value.
 * While nobody is `listening`, a new code waits its turn and a reported one stays reported.
 */
export function createLatch() {
  const inView = new Map<string, { seenAt: number; reported: boolean }>();

  return function shouldReport(code: string, now: number, listening: boolean): boolean {
    for (const [other, { seenAt }] of inView)
      if (now - seenAt > OUT_OF_VIEW_MS) inView.delete(other);
    const earlier = inView.get(code);
    const report = listening && earlier?.reported === false;
    inView.set(code, { seenAt: now, reported: report || Boolean(earlier?.reported) });
    return report;
  };
}
