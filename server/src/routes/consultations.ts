import type { Routes } from "./http/api";

export const consultationRoutes: Routes = () => {};
