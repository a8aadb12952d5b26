import { expo } from "../../app.json";
import { channelsOf, PALETTES, type ColourName } from "./palette";

function luminance(hex: string): number {
  const [red = 0, green = 0, blue = 0] = channelsOf(hex)
    .map((channel) => channel / 255)
    .map((part) => (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(one: string, other: string): number {
  const ratio = (luminance(one) + 0.05) / (luminance(other) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

const TEXT = 4.5;
const BORDER = 3;

const PAIRS: [ColourName, ColourName[], number][] = [
  ["ink", ["page", "card"], TEXT],
  ["ink-muted", ["page", "card"], TEXT],
  ["accent", ["page"], TEXT],
  ["on-accent", ["accent", "accent-pressed"], TEXT],
  ["on-chip", ["good", "caution", "bad", "booked"], TEXT],
  ["outline", ["page", "card"], BORDER],
];

it("measures contrast as WCAG does", () => {
  expect(contrast("#000000", "#FFFFFF")).toBeCloseTo(21);
  expect(contrast("#FFFFFF", "#767676")).toBeCloseTo(4.54);
});

describe.each(Object.entries(PALETTES))("the %s palette", (_, palette) => {
  it.each(
    PAIRS.flatMap(([ink, grounds, least]) =>
      grounds.map((ground) => [ink, ground, least] as const),
    ),
  )("sets %s on %s at %d to 1 or more", (ink, ground, least) => {
    expect(contrast(palette[ink], palette[ground])).toBeGreaterThanOrEqual(least);
  });

  it("has its page colour in the splash screen", () => {
    expect(JSON.stringify(expo.plugins)).toContain(palette.page);
  });
});
