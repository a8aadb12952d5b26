import { createContext, use } from "react";
import { PALETTES, type Palette, type Scheme } from "./palette";

export const SchemeContext = createContext<Scheme>("light");

/** Raw colours, for what takes no class name: SVG, icons, native controls. */
export const useColours = (): Palette => PALETTES[use(SchemeContext)];
