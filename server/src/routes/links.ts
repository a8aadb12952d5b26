import type { Routes } from "./http/api";

export const linkRoutes: Routes = () => {};
