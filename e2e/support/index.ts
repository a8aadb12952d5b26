export { IN_LIBRARY, type Person } from "../../server/src/testing/person";
export { openApp, type AppOptions } from "./app";
export type { CatalogueRow } from "./catalogue";
export { inspect } from "./inspect";
export { START, startDemo, startLibrary, type RunningLibrary } from "./library";
export { button, card, field, gone, see, tab } from "./locators";
export { DESK, PHONE } from "./viewports";
