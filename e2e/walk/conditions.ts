import * as z from "zod";
import { DESK, PHONE, SMALL_PHONE } from "../support/viewports";

const VIEWPORTS = { "320": SMALL_PHONE, "390": PHONE, desk: DESK };

const CHOICES = [
  ["320", "390", "desk"],
  ["light", "dark"],
  ["en", "de"],
  ["normal", "large"],
] as const;

const conditionSchema = z
  .tuple([z.enum(CHOICES[0]), z.enum(CHOICES[1]), z.enum(CHOICES[2]), z.enum(CHOICES[3])])
  .transform(([width, theme, language, text]) => ({
    name: [width, theme, language, text].join("-"),
    viewport: VIEWPORTS[width],
    theme,
    language,
    textScale: text === "large" ? 2 : 1,
  }));

export type Condition = z.output<typeof conditionSchema>;

/** The tightest case, and its opposite in every respect. */
const BY_DEFAULT = "320-dark-de-large,desk-light-en-normal";

const expand = (pattern: string): string[][] =>
  pattern
    .split("-")
    .map((part, index) => (part === "*" ? (CHOICES[index] ?? []) : [part]))
    .reduce<string[][]>(
      (starts, parts) => starts.flatMap((start) => parts.map((part) => [...start, part])),
      [[]],
    );

/** What WALK names, such as `390-*-de-normal,desk-dark-en-large`. */
export const CONDITIONS: Condition[] = (process.env.WALK ?? BY_DEFAULT)
  .split(",")
  .flatMap(expand)
  .map((parts) => conditionSchema.parse(parts));
