import { TYPE, type TypeVariant } from "../theme/type";

const REM = 16;

// The browser's font size would stretch every rem, margins included. As on a phone, only text follows it.
const root = document.documentElement;
root.style.fontSize = "medium";
const SCALE = parseFloat(getComputedStyle(root).fontSize) / REM;
root.style.fontSize = `${REM}px`;

export const useTextScale = (): number => SCALE;

export function scaledType(variant: TypeVariant, maxScale = TYPE[variant].maxScale) {
  const { size, line } = TYPE[variant];
  const scale = Math.min(SCALE, maxScale);
  return scale === 1 ? undefined : { fontSize: size * scale, lineHeight: line * scale };
}
