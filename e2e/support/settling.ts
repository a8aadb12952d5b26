import type { Page, Request } from "playwright-core";

const callsInFlight = new WeakMap<Page, Set<Request>>();

/** Some screens never rest, such as one whose reply a test withholds. */
const MAX_LOOKS = 30;

export function trackCalls(page: Page): void {
  const calls = new Set<Request>();
  callsInFlight.set(page, calls);
  page.on("request", (request) => calls.add(request));
  page.on("requestfinished", (request) => calls.delete(request));
  page.on("requestfailed", (request) => calls.delete(request));
  page.on("load", () => calls.clear());
}

/** The markup after a few more frames. Animations write to it, so it shows whether they are over. */
const nextMarkup = (page: Page) =>
  page.evaluate(async () => {
    await document.fonts.ready;
    for (let frame = 0; frame < 6; frame++) await new Promise(requestAnimationFrame);
    const moving = document
      .getAnimations()
      .some((each) => each.playState === "running" && each.effect?.getTiming().iterations === 1);
    return moving ? String(performance.now()) : document.body.innerHTML;
  });

/** Waits until the page has its answers and has stopped moving. */
export async function settle(page: Page): Promise<void> {
  let before = "";
  for (let look = 0; look < MAX_LOOKS; look++) {
    const markup = await nextMarkup(page);
    if (markup === before && !callsInFlight.get(page)?.size) return;
    before = markup;
  }
}
