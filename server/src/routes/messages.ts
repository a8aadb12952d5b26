import type { Routes } from "./http/api";

export const messageRoutes: Routes = () => {};
