import { MAX_ZOOM, project, wholeOf, type Viewport } from "./viewport";

const plan = { width: 2000, height: 1000 };
const viewOf = (viewport: Viewport) => project(viewport, plan, { width: 400, height: 300 });
const whole = viewOf(wholeOf(plan));

it("centres a whole plan in its frame", () => {
  expect(whole.sheet).toEqual({ left: 0, top: 50, width: 400, height: 200 });
  expect(whole.pixelAt({ x: 100, y: 0 })).toEqual({ x: 500, y: 0 });
});

it("keeps the pinched spot under the fingers, also past the largest zoom", () => {
  const fingers = { x: 120, y: 140 };
  const close = viewOf(whole.zoomed(100, fingers));
  expect(close.zoom).toBe(MAX_ZOOM);
  expect(close.pixelAt(fingers)).toEqual(whole.pixelAt(fingers));
});

it("stops a drag at the plan's edge", () => {
  const dragged = viewOf(viewOf(whole.zoomed(4)).dragged({ x: 9999, y: 9999 }));
  expect(dragged.sheet).toMatchObject({ left: 0, top: 0 });
});
