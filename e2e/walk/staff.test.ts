import { STAFF_STOPS } from "./staffStops";
import { walk } from "./walk";

walk(STAFF_STOPS, { as: "staff" });
