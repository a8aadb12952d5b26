import * as account from "./account";
import * as bookings from "./bookings";
import * as borrow from "./borrow";
import * as common from "./common";
import * as conditions from "./conditions";
import * as consultations from "./consultations";
import * as demo from "./demo";
import * as desk from "./desk";
import * as events from "./events";
import * as fields from "./fields";
import * as floors from "./floors";
import * as forms from "./forms";
import * as home from "./home";
import * as item from "./item";
import * as links from "./links";
import * as loanRefusals from "./loanRefusals";
import * as loans from "./loans";
import * as messages from "./messages";
import * as more from "./more";
import * as notices from "./notices";
import * as printing from "./printing";
import * as requests from "./requests";
import * as reservations from "./reservations";
import * as scanner from "./scanner";
import * as search from "./search";

/** Each topic's texts stand under its name: `t("loans.renew")`. */
export const TOPICS = {
  borrow,
  common,
  fields,
  forms,
  account,
  more,
  notices,
  home,
  reservations,
  scanner,
  search,
  loanRefusals,
  loans,
  demo,
  desk,
  bookings,
  consultations,
  events,
  requests,
  printing,
  item,
  links,
  messages,
  conditions,
  floors,
};
