import type { ScreenTable } from "./screenTable";
import { accountScreens, type AccountParams } from "./topics/account";
import { bookingScreens, type BookingParams } from "./topics/bookings";
import { conditionScreens, type ConditionParams } from "./topics/conditions";
import { consultationScreens, type ConsultationParams } from "./topics/consultations";
import { deskScreens, type DeskParams } from "./topics/desk";
import { eventScreens, type EventParams } from "./topics/events";
import { floorScreens, type FloorParams } from "./topics/floors";
import { linkScreens, type LinkParams } from "./topics/links";
import { loanScreens, type LoanParams } from "./topics/loans";
import { messageScreens, type MessageParams } from "./topics/messages";
import { printScreens, type PrintParams } from "./topics/printing";
import { requestScreens, type RequestParams } from "./topics/requests";

export type TopicParams = AccountParams &
  BookingParams &
  ConditionParams &
  ConsultationParams &
  DeskParams &
  EventParams &
  FloorParams &
  LinkParams &
  LoanParams &
  MessageParams &
  PrintParams &
  RequestParams;

const table: ScreenTable<TopicParams> = {
  ...accountScreens,
  ...loanScreens,
  ...deskScreens,
  ...requestScreens,
  ...bookingScreens,
  ...consultationScreens,
  ...eventScreens,
  ...messageScreens,
  ...printScreens,
  ...linkScreens,
  ...conditionScreens,
  ...floorScreens,
};

/** Every screen that opens over the tabs. */
export const SCREENS = Object.entries(table).map(([name, entry]) => ({
  name: name as keyof TopicParams,
  ...entry,
}));
