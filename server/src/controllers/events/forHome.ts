import type { CallerScope } from "../library";
import { nextRegisteredEvent } from "./events";

export const eventsForHome = async (scope: CallerScope) => ({
  nextEvent: await nextRegisteredEvent(scope),
});
