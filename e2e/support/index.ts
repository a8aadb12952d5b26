export { IN_LIBRARY, type Person } from "../../server/src/testing/person";
export { openApp } from "./app";
export { inspect } from "./inspect";
export { START, startDemo, startLibrary } from "./library";
export { button, card, field, gone, see, tab } from "./locators";
export { DESK } from "./viewports";
