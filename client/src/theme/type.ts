export const FONTS = { regular: "Inter_400Regular", strong: "Inter_700Bold" };

/**
 * Text follows the reader's size setting up to `maxScale`. As in the phones' own type, what is
 * large already grows less, or a heading would have no room for a whole word.
 */
export const TYPE = {
  caption: { size: 12, line: 16, maxScale: 1.1 },
  small: { size: 14, line: 20, maxScale: 2 },
  body: { size: 16, line: 24, maxScale: 2 },
  label: { size: 18, line: 24, maxScale: 1.8 },
  title: { size: 20, line: 28, maxScale: 1.6 },
  subheading: { size: 24, line: 32, maxScale: 1.4 },
  heading: { size: 36, line: 44, maxScale: 1.2 },
  figure: { size: 48, line: 56, maxScale: 1.2 },
};

export type TypeVariant = keyof typeof TYPE;
