import { fileURLToPath } from "node:url";

/** The bundle lies as deep in the package as this file does, so one path serves both. */
const inPackage = (path: string) => fileURLToPath(new URL(`../../../${path}`, import.meta.url));

export const WEB_BUILD = inPackage("client/dist/web");
export const DEMO_CATALOGUE = inPackage("server/src/demo/catalogue.csv");
