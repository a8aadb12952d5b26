import type { Routes } from "./http/api";

export const searchRoutes: Routes = () => {};
