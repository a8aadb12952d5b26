import { accountRoutes } from "./accounts";
import { bookingRoutes } from "./bookings";
import { circulationRoutes } from "./circulation";
import { conditionRoutes } from "./conditions";
import { consultationRoutes } from "./consultations";
import { deskRoutes } from "./desk";
import { eventRoutes } from "./events";
import { floorRoutes } from "./floors";
import { homeRoutes } from "./home";
import { linkRoutes } from "./links";
import { messageRoutes } from "./messages";
import { printRoutes } from "./printing";
import { requestRoutes } from "./requests";
import { searchRoutes } from "./search";
import { settingsRoutes } from "./settings";
import type { Routes } from "./http/api";

export const LIBRARY_ROUTES: Routes[] = [
  accountRoutes,
  bookingRoutes,
  circulationRoutes,
  conditionRoutes,
  consultationRoutes,
  deskRoutes,
  eventRoutes,
  floorRoutes,
  homeRoutes,
  linkRoutes,
  messageRoutes,
  printRoutes,
  requestRoutes,
  searchRoutes,
  settingsRoutes,
];
