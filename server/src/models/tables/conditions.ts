import type { Measurements } from "@library-patron/contract";

export interface AreaRow {
  id: string;
  name: string;
  floorId: string | null;
  pinId: string | null;
}

export interface ReadingRow extends Measurements {
  areaId: string;
  at: number;
}

export interface ConditionTables {
  areas: AreaRow;
  readings: ReadingRow;
}
