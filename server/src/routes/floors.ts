import type { Routes } from "./http/api";

export const floorRoutes: Routes = () => {};
