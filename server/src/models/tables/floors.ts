import type { Pin, ShelfRange } from "@library-patron/contract";
import type { Selectable } from "kysely";

interface Floors {
  id: string;
  name: string;
  level: number;
  width: number;
  height: number;
  widthMetres: number | null;
  /** Of the plan image's content; null until one is uploaded. */
  planHash: string | null;
}
export type FloorRow = Selectable<Floors>;

interface PlanImages {
  floorId: string;
  mediaType: string;
  content: Buffer;
}

export interface FloorTables {
  floors: Floors;
  planImages: PlanImages;
  pins: Pin;
  shelfRanges: ShelfRange;
}
