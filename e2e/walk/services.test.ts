import { SERVICE_STOPS } from "./serviceStops";
import { walk } from "./walk";

walk(SERVICE_STOPS, { as: "alex" });
