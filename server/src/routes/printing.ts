import type { Routes } from "./http/api";

export const printRoutes: Routes = () => {};
