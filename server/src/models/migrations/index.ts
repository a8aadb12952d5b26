import type { Migration } from "../schemaTools";
import { accounts } from "./001-accounts";
import { catalogue } from "./002-catalogue";
import { circulation } from "./003-circulation";
import { floors } from "./004-floors";
import { bookings } from "./005-bookings";
import { consultations } from "./006-consultations";
import { events } from "./007-events";
import { requests } from "./008-requests";
import { printing } from "./009-printing";
import { conditions } from "./010-conditions";
import { links } from "./011-links";
import { messages } from "./012-messages";

/** Applied in order of name. A released migration is never edited: add another. */
export const MIGRATIONS: Record<string, Migration> = {
  "001-accounts": accounts,
  "002-catalogue": catalogue,
  "003-circulation": circulation,
  "004-floors": floors,
  "005-bookings": bookings,
  "006-consultations": consultations,
  "007-events": events,
  "008-requests": requests,
  "009-printing": printing,
  "010-conditions": conditions,
  "011-links": links,
  "012-messages": messages,
};
