import * as z from "zod";
import { call } from "../call";
import { byId, done, id, instant, instantInput, listOf, text } from "../primitives";
import { userSchema } from "./accounts";

export const CONDITION_LIMITS = { areas: 500, favourites: 20, readingsABatch: 1000 } as const;

export const conditionRefusals = {
  unknown_area: [404, "No area has that id"],
  favourite_limit: [409, "You have as many favourite areas as you can keep"],
} as const;

/** The bounds refuse what a faulty sensor sends, such as -127 °C. */
const measurements = z.object({
  aqi: z.number().min(0).max(999),
  noiseDb: z.number().min(0).max(194),
  humidityPct: z.number().min(0).max(100),
  tempC: z.number().min(-50).max(80),
});
export type Measurements = z.output<typeof measurements>;
export type Measure = keyof Measurements;
export const MEASURES = measurements.keyof().options;

const readingSchema = measurements.extend({ areaId: z.string(), at: instant });
export type Reading = z.output<typeof readingSchema>;

const readingInput = measurements.extend({
  areaId: id,
  at: instantInput.optional().describe("When it was measured; the server's time if left out"),
});
export type ReadingInput = z.output<typeof readingInput>;

const readingBatch = z.array(readingInput).min(1).max(CONDITION_LIMITS.readingsABatch);

export const areaFields = z.object({
  name: text(1, 100),
  floorId: id.nullable().default(null),
  pinId: id.nullable().default(null),
});
export type AreaFields = z.output<typeof areaFields>;

export const areaSchema = areaFields.extend({
  id: z.string(),
  floorName: z.string().nullable(),
  latest: readingSchema.nullable(),
  stale: z.boolean().describe("There is no reading from the last 30 minutes"),
});
export type Area = z.output<typeof areaSchema>;

const areaHistorySchema = areaSchema.extend({
  history: z.array(readingSchema).describe("Means of each ten minutes of the last 24 hours"),
});
export type AreaHistory = z.output<typeof areaHistorySchema>;

const onFavourite = {
  path: "/areas/:id/favourite",
  access: "signed_in",
  params: byId,
  answer: userSchema,
} as const;

export const areaCalls = {
  list: call({
    method: "GET",
    path: "/areas",
    summary: "Every area with its latest reading, by name",
    access: "signed_in",
    answer: listOf(areaSchema),
  }),
  read: call({
    method: "GET",
    path: "/areas/:id",
    summary: "An area with its last 24 hours",
    access: "signed_in",
    params: byId,
    answer: areaHistorySchema,
  }),
  create: call({
    method: "POST",
    path: "/areas",
    summary: "Add an area",
    access: "staff",
    body: areaFields,
    answer: areaSchema,
  }),
  replace: call({
    method: "PUT",
    path: "/areas/:id",
    summary: "Change an area",
    access: "staff",
    params: byId,
    body: areaFields,
    answer: areaSchema,
  }),
  remove: call({
    method: "DELETE",
    path: "/areas/:id",
    summary: "Delete an area and its readings",
    access: "staff",
    params: byId,
    answer: done,
  }),
  addFavourite: call({ ...onFavourite, method: "PUT", summary: "Make an area a favourite" }),
  removeFavourite: call({ ...onFavourite, method: "DELETE", summary: "Drop a favourite area" }),
};

export const readingCalls = {
  post: call({
    method: "POST",
    path: "/readings",
    summary: "Record one reading, or an array of them; a batch is kept whole or not at all",
    access: "sensor",
    // Not a union, whose errors would not name the faulty field.
    body: z.preprocess((body) => (Array.isArray(body) ? body : [body]), readingBatch),
    answer: z.object({ accepted: z.number() }),
  }),
};
