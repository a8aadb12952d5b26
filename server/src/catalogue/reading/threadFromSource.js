// On Node 20 a thread does not inherit the TypeScript loader. The bundle has no need of this file.
import { register } from "tsx/esm/api";

register();
await import("./readerThread.ts");
