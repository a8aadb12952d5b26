import type { Library } from "../controllers/library";

/** Work that every server process repeats, so it must be safe to run twice at once. */
export interface Job {
  name: string;
  everyMs: number;
  run(library: Library): Promise<unknown>;
}
