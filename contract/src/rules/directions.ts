import type { Floor, Pin } from "../topics/floors";

/** Clockwise from the plan's right edge. Plans need not have north at the top. */
const HEADINGS = [
  "right",
  "bottom_right",
  "bottom",
  "bottom_left",
  "left",
  "top_left",
  "top",
  "top_right",
] as const;
export type Bearing = (typeof HEADINGS)[number];

export interface Spot {
  floor: Floor;
  pin: Pin;
}

export type DirectionStep =
  | { kind: "start"; at: Spot }
  | { kind: "walk"; from: Spot; to: Spot; heading: Bearing; metres: number | null }
  | { kind: "climb"; by: "stairs" | "lift" | null; up: boolean; floor: Floor }
  | { kind: "find"; at: Spot; side: Bearing | "middle" }
  | { kind: "arrive"; at: Spot; near: Pin | null };

/** Only for comparing routes on a plan without a scale. */
const ASSUMED_WIDTH_METRES = 60;
/** Changing floors takes about as long as walking this far. */
const METRES_A_LEVEL = 20;
const NEARBY_METRES = 8;
/** So that people take the stairs for one floor and the lift for more. */
const LIFT_WAIT_METRES = 15;
const LIFT_METRES_A_LEVEL = 8;

const spotsOn = (floor: Floor): Spot[] => floor.pins.map((pin) => ({ floor, pin }));

export const spotsOf = (floors: Floor[]): Spot[] => floors.flatMap(spotsOn);

function least<Item>(items: Item[], cost: (item: Item) => number): Item | undefined {
  let best: { item: Item; cost: number } | undefined;
  for (const item of items) {
    const own = cost(item);
    if (!best || own < best.cost) best = { item, cost: own };
  }
  return best?.item;
}

const scaleOf = ({ widthMetres, width }: Floor) => (widthMetres ?? ASSUMED_WIDTH_METRES) / width;

/** Across floors, this takes the plans' top left corners to lie above each other. */
function metresBetween(a: Spot, b: Spot): number {
  const [scaleA, scaleB] = [scaleOf(a.floor), scaleOf(b.floor)];
  return Math.hypot(a.pin.x * scaleA - b.pin.x * scaleB, a.pin.y * scaleA - b.pin.y * scaleB);
}

const headingOf = (right: number, down: number): Bearing =>
  HEADINGS.at(Math.round(Math.atan2(down, right) / (Math.PI / 4))) ?? "right";

function walk(from: Spot, to: Spot): DirectionStep[] {
  const [right, down] = [to.pin.x - from.pin.x, to.pin.y - from.pin.y];
  if (right === 0 && down === 0) return [];
  const roughly = Math.max(5, Math.round(metresBetween(from, to) / 5) * 5);
  const metres = to.floor.widthMetres === null ? null : roughly;
  return [{ kind: "walk", from, to, heading: headingOf(right, down), metres }];
}

function find(at: Spot): DirectionStep {
  const [right, down] = [at.pin.x / at.floor.width - 0.5, at.pin.y / at.floor.height - 0.5];
  const side = Math.hypot(right, down) < 1 / 6 ? "middle" : headingOf(right, down);
  return { kind: "find", at, side };
}

interface Route {
  steps: DirectionStep[];
  cost: number;
}

function routesBetween(start: Spot, goal: Spot): Route[] {
  const begin: DirectionStep = { kind: "start", at: start };
  const rise = goal.floor.level - start.floor.level;
  if (rise === 0)
    return [{ steps: [begin, ...walk(start, goal)], cost: metresBetween(start, goal) }];

  const climb = { kind: "climb", up: rise > 0, floor: goal.floor } as const;
  const levels = Math.abs(rise);
  const routes = spotsOn(start.floor).flatMap((entry): Route[] => {
    const by = entry.pin.landmark;
    if (by !== "stairs" && by !== "lift") return [];
    const exits = spotsOn(goal.floor).filter(({ pin }) => pin.landmark === by);
    const exit = least(exits, (candidate) => metresBetween(entry, candidate));
    // A shaft that comes out far from where it went in is another shaft.
    if (!exit || metresBetween(entry, exit) > 2 * NEARBY_METRES) return [];
    const ride =
      by === "lift" ? LIFT_WAIT_METRES + levels * LIFT_METRES_A_LEVEL : levels * METRES_A_LEVEL;
    const steps = [begin, ...walk(start, entry), { ...climb, by }, ...walk(exit, goal)];
    return [{ steps, cost: metresBetween(start, entry) + ride + metresBetween(exit, goal) }];
  });
  if (routes.length > 0) return routes;
  // Nobody knows where these stairs are, so count a detour to find them.
  const cost = metresBetween(start, goal) + levels * METRES_A_LEVEL + ASSUMED_WIDTH_METRES;
  return [{ steps: [begin, { ...climb, by: null }, find(goal)], cost }];
}

function neighbourOf(goal: Spot): Pin | null {
  const others = spotsOn(goal.floor).filter(({ pin }) => pin.id !== goal.pin.id);
  const nearest = least(others, (other) => metresBetween(goal, other));
  return nearest && metresBetween(goal, nearest) <= NEARBY_METRES ? nearest.pin : null;
}

/** The way from the nearest entrance or help desk; without one, just where the goal lies. */
export function directionsTo(goal: Spot, floors: Floor[]): DirectionStep[] {
  const starts = spotsOf(floors).filter(
    ({ pin }) =>
      pin.id !== goal.pin.id && (pin.kind === "entrance" || pin.landmark === "help_desk"),
  );
  const best = least(
    starts.flatMap((start) => routesBetween(start, goal)),
    (route) => route.cost,
  );
  return [...(best?.steps ?? [find(goal)]), { kind: "arrive", at: goal, near: neighbourOf(goal) }];
}
