import type { Page } from "playwright-core";

/** Runs in the page, so it can use nothing from outside itself. */
function findFaults(): string[] {
  const CONTROLS = "button, [role=button], [role=link], [role=tab], [role=radio], [role=switch]";
  const shown = (selector: string) =>
    [...document.querySelectorAll(selector)].filter(
      (element) =>
        element.checkVisibility({ visibilityProperty: true }) &&
        element.clientWidth > 0 &&
        !element.closest("[aria-hidden=true]"),
    );
  const movesSideways = (element: Element | null): boolean =>
    element !== null &&
    (/auto|scroll/.test(getComputedStyle(element).overflowX) ||
      getComputedStyle(element).touchAction === "none" ||
      movesSideways(element.parentElement));

  function leavesWindow(element: Element) {
    const { left, right } = element.getBoundingClientRect();
    return (left < -1 || right > innerWidth + 1) && !movesSideways(element.parentElement);
  }

  function isClipped(text: Element) {
    const control = text.closest(CONTROLS);
    if (!control || getComputedStyle(text).position === "absolute") return false;
    const [inner, outer] = [text.getBoundingClientRect(), control.getBoundingClientRect()];
    // A record's title may end in an ellipsis after several lines: its own screen has the rest.
    const abridged = getComputedStyle(text).webkitLineClamp !== "none";
    return (
      text.scrollWidth > text.clientWidth + 1 ||
      (!abridged && Math.max(inner.right - outer.right, inner.bottom - outer.bottom) > 1)
    );
  }

  const splitsWord = (text: Element) =>
    [...text.childNodes].some(
      (node) =>
        node instanceof Text &&
        [...node.data.matchAll(/(?<=^|\s)\p{L}+(?=[.,:]?(\s|$))/gu)].some(({ 0: word, index }) => {
          const range = new Range();
          range.setStart(node, index);
          range.setEnd(node, index + word.length);
          return (
            new Set(
              [...range.getClientRects()].filter(({ width }) => width > 0).map(({ top }) => top),
            ).size > 1
          );
        }),
    );

  const isSqueezed = (element: Element) =>
    /auto|scroll/.test(getComputedStyle(element).overflowY) &&
    element.scrollHeight > element.clientHeight + 1 &&
    element.clientHeight < innerHeight / 3;

  // A browser shows such text, but on a phone it is an error.
  const hasBareText = (element: Element) =>
    !element.closest("[dir=auto]") && [...element.childNodes].some((node) => node instanceof Text);

  const report = (fault: string, elements: Element[]) =>
    elements.map((each) => `${fault}: ${(each.textContent || each.outerHTML).slice(0, 100)}`);
  const texts = shown("[dir=auto]");
  return [
    ...report(
      "Outside the window",
      [...texts, ...shown(`${CONTROLS}, input`)].filter(leavesWindow),
    ),
    ...report("Clipped", texts.filter(isClipped)),
    ...report("Split word", texts.filter(splitsWord)),
    ...report("Text outside a Text", shown("div, button").filter(hasBareText)),
    ...report("Too little room to scroll", shown("div").filter(isSqueezed)),
  ];
}

export const layoutFaults = (page: Page): Promise<string[]> => page.evaluate(findFaults);
