import type { DirectionStep } from "@library-patron/contract";
import type { TFunction } from "i18next";

export function stepText(step: DirectionStep, t: TFunction): string {
  switch (step.kind) {
    case "start":
      return t("floors.steps.start", { place: step.at.pin.label, floor: step.at.floor.name });
    case "walk":
      return t(step.metres === null ? "floors.steps.walk" : "floors.steps.walkMetres", {
        place: step.to.pin.label,
        heading: t(`floors.headings.${step.heading}`),
        metres: step.metres,
      });
    case "climb":
      return t(`floors.steps.${step.by ?? "any"}${step.up ? "Up" : "Down"}`, {
        floor: step.floor.name,
      });
    case "find":
      return t("floors.steps.find", {
        floor: step.at.floor.name,
        heading: t(`floors.headings.${step.side}`),
      });
    case "arrive":
      return t(step.near ? "floors.steps.arriveNear" : "floors.steps.arrive", {
        place: step.at.pin.label,
        near: step.near?.label,
      });
  }
}
