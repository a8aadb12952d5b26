import * as z from "zod";
import { call } from "../call";
import { byId, done, id, listOf, text } from "../primitives";

export const PLAN_LIMITS = {
  floors: 50,
  pinsAFloor: 500,
  shelfRanges: 2000,
  imageBytes: 5 * 1024 * 1024,
  imageSide: 5000,
} as const;

/** Only formats that hold pixels and nothing else: an SVG or a PDF could carry script. */
export const PLAN_TYPES = ["image/png", "image/jpeg"];

export const floorRefusals = {
  level_taken: [409, "Another floor already has that level"],
  building_limit: [409, "The limit for these records has been reached"],
  not_a_plan_image: [400, "The plan must be a PNG or JPEG image"],
  plan_too_large: [413, "The plan may have at most 5 MB and 5,000 pixels a side"],
  not_a_shelf: [409, "Only a shelf pin can hold shelf marks"],
  marks_reversed: [400, "The last shelf mark comes before the first"],
} as const;

export const PIN_KINDS = ["room", "pc", "shelf", "service", "entrance"] as const;
export type PinKind = (typeof PIN_KINDS)[number];

export const LANDMARKS = ["help_desk", "stairs", "lift"] as const;
export type Landmark = (typeof LANDMARKS)[number];

const pixel = z.number().int().min(0).max(PLAN_LIMITS.imageSide);

export const pinFields = z.object({
  label: text(1, 100),
  kind: z.enum(PIN_KINDS),
  landmark: z
    .enum(LANDMARKS)
    .nullable()
    .default(null)
    .describe("What a service pin is to directions; dropped from pins of other kinds"),
  x: pixel.describe("Pixels from the plan's left edge"),
  y: pixel.describe("Pixels from the plan's top edge"),
});
export type PinFields = z.output<typeof pinFields>;

const pinSchema = pinFields.extend({ id: z.string(), floorId: z.string() });
export type Pin = z.output<typeof pinSchema>;

export const floorFields = z.object({
  name: text(1, 100),
  level: z.number().int().min(-20).max(200),
  widthMetres: z
    .number()
    .min(1)
    .max(2000)
    .nullable()
    .default(null)
    .describe("What the plan's width stands for; without it directions give no distances"),
});
export type FloorFields = z.output<typeof floorFields>;

const floorSchema = floorFields.extend({
  id: z.string(),
  planImageUrl: z.string().nullable().describe("Relative to the base URL; changes with the image"),
  width: z.number(),
  height: z.number(),
  pins: z.array(pinSchema),
});
export type Floor = z.output<typeof floorSchema>;

export const shelfRangeFields = z.object({
  location: text(0, 200).default("").describe("Empty for every location"),
  firstMark: text(0, 100).default("").describe("Empty for no lower end"),
  lastMark: text(0, 100).default("").describe("Includes every mark that begins with it"),
});
export type ShelfRangeFields = z.output<typeof shelfRangeFields>;

const shelfRangeSchema = shelfRangeFields.extend({ id: z.string(), pinId: z.string() });
export type ShelfRange = z.output<typeof shelfRangeSchema>;

const staffOnOne = { access: "staff", params: byId } as const;
const removal = { ...staffOnOne, method: "DELETE", answer: done } as const;

export const floorCalls = {
  list: call({
    method: "GET",
    path: "/floors",
    summary: "Every floor with its pins, lowest first",
    access: "signed_in",
    answer: listOf(floorSchema),
  }),
  create: call({
    method: "POST",
    path: "/floors",
    summary: "Add a floor",
    access: "staff",
    body: floorFields,
    answer: floorSchema,
  }),
  replace: call({
    ...staffOnOne,
    method: "PUT",
    path: "/floors/:id",
    summary: "Change a floor",
    body: floorFields,
    answer: floorSchema,
  }),
  remove: call({ ...removal, path: "/floors/:id", summary: "Delete a floor, its plan and pins" }),
  readPlan: call({
    method: "GET",
    path: "/floors/:id/plan",
    summary: "A floor's plan image",
    access: "signed_in",
    params: byId,
    answer: z.string().meta({ format: "binary" }),
  }),
  uploadPlan: call({
    ...staffOnOne,
    method: "POST",
    path: "/floors/:id/plan",
    summary: "Set a floor's plan from the multipart field `file`; pins keep their relative places",
    answer: floorSchema,
  }),
};

export const pinCalls = {
  create: call({
    method: "POST",
    path: "/pins",
    summary: "Place a pin",
    access: "staff",
    body: pinFields.extend({ floorId: id }),
    answer: pinSchema,
  }),
  replace: call({
    ...staffOnOne,
    method: "PUT",
    path: "/pins/:id",
    summary: "Change a pin, or move it on its floor",
    body: pinFields,
    answer: pinSchema,
  }),
  remove: call({ ...removal, path: "/pins/:id", summary: "Delete a pin and its shelf ranges" }),
};

export const shelfRangeCalls = {
  list: call({
    ...staffOnOne,
    method: "GET",
    path: "/pins/:id/shelf-ranges",
    summary: "The locations and shelf marks that stand at a shelf pin",
    answer: listOf(shelfRangeSchema),
  }),
  create: call({
    ...staffOnOne,
    method: "POST",
    path: "/pins/:id/shelf-ranges",
    summary: "Map a location, a range of shelf marks or both to a shelf pin",
    body: shelfRangeFields,
    answer: shelfRangeSchema,
  }),
  remove: call({ ...removal, path: "/shelf-ranges/:id", summary: "Delete a shelf range" }),
};
