import type { AccountTables } from "./accounts";
import type { CatalogueTables } from "./catalogue";
import type { CirculationTables } from "./circulation";
import type { FloorTables } from "./floors";
import type { BookingTables } from "./bookings";
import type { ConsultationTables } from "./consultations";
import type { EventTables } from "./events";
import type { RequestTables } from "./requests";
import type { PrintTables } from "./printing";
import type { ConditionTables } from "./conditions";
import type { LinkTables } from "./links";
import type { MessageTables } from "./messages";

export type Tables = AccountTables &
  CatalogueTables &
  CirculationTables &
  FloorTables &
  BookingTables &
  ConsultationTables &
  EventTables &
  RequestTables &
  PrintTables &
  ConditionTables &
  LinkTables &
  MessageTables;
