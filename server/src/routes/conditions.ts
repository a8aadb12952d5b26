import type { Routes } from "./http/api";

export const conditionRoutes: Routes = () => {};
