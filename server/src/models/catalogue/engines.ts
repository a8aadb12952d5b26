import type { Engine } from "../store";
import { postgresIndex } from "./postgresIndex";
import { sqliteIndex } from "./sqliteIndex";
import type { TextIndex } from "./textIndex";

export const textIndexOf = (engine: Engine): TextIndex =>
  engine === "sqlite" ? sqliteIndex : postgresIndex;
