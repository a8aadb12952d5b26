export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** What is in view: `centre` is in the plan's pixels, and a zoom of 1 shows the whole plan. */
export interface Viewport {
  zoom: number;
  centre: Point;
}

export const MAX_ZOOM = 8;

function clamp(value: number, low: number, high: number) {
  "worklet";
  return Math.min(high, Math.max(low, value));
}

export const wholeOf = (plan: Size): Viewport => ({
  zoom: 1,
  centre: { x: plan.width / 2, y: plan.height / 2 },
});

/** Converts between a plan's pixels and the frame that shows it, and moves the one in the other. */
export function project(wanted: Viewport, plan: Size, frame: Size) {
  "worklet";
  const zoom = clamp(wanted.zoom, 1, MAX_ZOOM);
  const scale = Math.min(frame.width / plan.width, frame.height / plan.height) * zoom;
  const keptInView = (centre: number, planLength: number, frameLength: number) => {
    const half = Math.min(frameLength / scale, planLength) / 2;
    return clamp(centre, half, planLength - half);
  };
  const centre = {
    x: keptInView(wanted.centre.x, plan.width, frame.width),
    y: keptInView(wanted.centre.y, plan.height, frame.height),
  };
  const left = frame.width / 2 - centre.x * scale;
  const top = frame.height / 2 - centre.y * scale;
  const toPlan = ({ x, y }: Point): Point => ({ x: (x - left) / scale, y: (y - top) / scale });

  return {
    zoom,
    scale,
    sheet: { left, top, width: plan.width * scale, height: plan.height * scale },
    /** The plan's nearest whole pixel. */
    pixelAt(inFrame: Point): Point {
      const { x, y } = toPlan(inFrame);
      return { x: Math.round(clamp(x, 0, plan.width)), y: Math.round(clamp(y, 0, plan.height)) };
    },
    dragged: ({ x, y }: Point): Viewport => ({
      zoom,
      centre: { x: centre.x - x / scale, y: centre.y - y / scale },
    }),
    /** What lies under `focus` stays there. */
    zoomed(factor: number, focus?: Point): Viewport {
      const next = clamp(zoom * factor, 1, MAX_ZOOM);
      const fixed = focus ? toPlan(focus) : centre;
      const towards = (axis: keyof Point) =>
        fixed[axis] + ((centre[axis] - fixed[axis]) * zoom) / next;
      return { zoom: next, centre: { x: towards("x"), y: towards("y") } };
    },
  };
}

export function nearestWithin<Item extends Point>(items: Item[], to: Point, reach: number) {
  const distance = (item: Item) => Math.hypot(item.x - to.x, item.y - to.y);
  return items
    .filter((item) => distance(item) <= reach)
    .sort((a, b) => distance(a) - distance(b))[0];
}
