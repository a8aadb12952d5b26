const light = {
  page: "#E8EBF7",
  card: "#ACBED8",
  ink: "#171717",
  "ink-muted": "#3D4654",
  accent: "#CF1818",
  "accent-pressed": "#B71515",
  "on-accent": "#FFFFFF",
  outline: "#4A6591",
  good: "#006400",
  caution: "#8A5A00",
  bad: "#8B0000",
  booked: "#8344C2",
  "on-chip": "#FFFFFF",
};

export type ColourName = keyof typeof light;
export type Palette = Record<ColourName, string>;

const dark: Palette = {
  page: "#1E1E24",
  card: "#435A6E",
  ink: "#FFFFFF",
  "ink-muted": "#DDE1E6",
  accent: "#F2564B",
  "accent-pressed": "#E8301F",
  "on-accent": "#000000",
  outline: "#A3B5C7",
  good: "#084808",
  caution: "#6B4600",
  bad: "#640B0B",
  booked: "#66329A",
  "on-chip": "#FFFFFF",
};

export const PALETTES = { light, dark };
export type Scheme = keyof typeof PALETTES;
export const COLOUR_NAMES = Object.keys(light) as ColourName[];

/** The red, green and blue of `#RRGGBB`. */
export const channelsOf = (hex: string): number[] =>
  [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16));
