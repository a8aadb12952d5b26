import { PATRON_STOPS } from "./patronStops";
import { walk } from "./walk";

walk(PATRON_STOPS, { as: "alex" });
