import type { Routes } from "./http/api";

export const bookingRoutes: Routes = () => {};
