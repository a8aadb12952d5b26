import { COLOUR_NAMES } from "./src/theme/palette";
import { FONTS, TYPE } from "./src/theme/type";

export default {
  content: ["./src/**/*.{ts,tsx}"],
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset has no types
  presets: [require("nativewind/preset")],
  darkMode: "class",
  theme: {
    extend: {
      colors: Object.fromEntries(
        COLOUR_NAMES.map((name) => [name, `rgb(var(--${name}) / <alpha-value>)`]),
      ),
      fontSize: Object.fromEntries(
        Object.entries(TYPE).map(([name, { size, line }]) => [name, [`${size}px`, `${line}px`]]),
      ),
      fontFamily: { regular: [FONTS.regular], strong: [FONTS.strong] },
    },
  },
};
