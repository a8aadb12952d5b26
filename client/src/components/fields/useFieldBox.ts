import { use } from "react";
import { SurfaceContext } from "../../theme/surface";

/** The classes of a field's filled box. */
export function useFieldBox(highlighted: boolean): string {
  const fill = use(SurfaceContext) === "card" ? "bg-page" : "bg-card";
  return `min-h-12 rounded-xl border-2 ${fill} ${highlighted ? "border-accent" : "border-transparent"}`;
}
