import { expect, test } from "vitest";
import type { Floor, Pin } from "../topics/floors";
import { directionsTo, spotsOf } from "./directions";

type Placed = [label: string, x: number, y: number];

const ROLES: Record<string, Partial<Pin>> = {
  Door: { kind: "entrance" },
  Desk: { landmark: "help_desk" },
  Stairs: { landmark: "stairs" },
  Lift: { landmark: "lift" },
};

/** 100 pixels and 100 metres a side. */
function floor(level: number, ...placed: Placed[]): Floor {
  const id = `level ${level}`;
  const pins = placed.map(([label, x, y]): Pin => ({
    id: id + label,
    floorId: id,
    label,
    x,
    y,
    kind: "service",
    landmark: null,
    ...ROLES[label],
  }));
  return {
    id,
    name: id,
    level,
    width: 100,
    height: 100,
    widthMetres: 100,
    planImageUrl: null,
    pins,
  };
}

const toGoal = (...floors: Floor[]) =>
  directionsTo(
    spotsOf(floors).find(({ pin }) => pin.label === "Goal")!,
    floors,
  );

test("the way starts at the nearer of entrance and help desk", () => {
  expect(
    toGoal(floor(0, ["Door", 0, 100], ["Desk", 50, 50], ["Goal", 80, 20], ["Cafe", 84, 20])),
  ).toMatchObject([
    { kind: "start", at: { pin: { label: "Desk" } } },
    { kind: "walk", heading: "top_right", metres: 40 },
    { kind: "arrive", near: { label: "Cafe" } },
  ]);
});

test.each([
  [1, "stairs", true],
  [-1, "stairs", false],
  [4, "lift", true],
])("level %i is reached by the %s", (level, by, up) => {
  const core: Placed[] = [
    ["Stairs", 45, 10],
    ["Lift", 55, 10],
  ];
  expect(
    toGoal(floor(0, ["Door", 50, 100], ...core), floor(level, ...core, ["Goal", 50, 60])),
  ).toMatchObject([
    { kind: "start" },
    { kind: "walk", heading: "top" },
    { kind: "climb", by, up, floor: { level } },
    { kind: "walk", heading: "bottom", metres: 50 },
    { kind: "arrive", near: null },
  ]);
});

test("stairs that do not reach the goal's floor are not named", () => {
  const ground = floor(0, ["Door", 50, 100], ["Stairs", 10, 10]);
  expect(toGoal(ground, floor(1, ["Stairs", 90, 90], ["Goal", 5, 50]))).toMatchObject([
    { kind: "start" },
    { kind: "climb", by: null },
    { kind: "find", side: "left" },
    { kind: "arrive" },
  ]);
});

test("a plan without a scale gives no distance, and one without a start only the side", () => {
  const unscaled = { ...floor(0, ["Door", 0, 0], ["Goal", 90, 0]), widthMetres: null };
  expect(toGoal(unscaled)[1]).toMatchObject({ heading: "right", metres: null });
  expect(toGoal(floor(0, ["Goal", 52, 48]))[0]).toMatchObject({ kind: "find", side: "middle" });
});
