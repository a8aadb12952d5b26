import { sql, type ColumnDefinitionBuilder } from "kysely";
import type { Db, Engine } from "./store";

/** What a migration works with: the schema builder, and column types that suit the engine. */
export function schemaTools(db: Db, engine: Engine) {
  const postgres = engine === "postgres";
  return {
    db,
    engine,
    schema: db.schema,
    /** Compared byte by byte on both engines, so that order and ranges agree. */
    text: postgres ? sql`text collate "C"` : sql`text`,
    /** Whole numbers, instants (epoch milliseconds) and flags (0 or 1). */
    integer: postgres ? sql`bigint` : sql`integer`,
    real: sql`double precision`,
    bytes: postgres ? sql`bytea` : sql`blob`,
  };
}

export type Migration = (tools: ReturnType<typeof schemaTools>) => Promise<void>;

type Column = ColumnDefinitionBuilder;

export const primary = (column: Column) => column.primaryKey().notNull();
export const required = (column: Column) => column.notNull();
export const unique = (column: Column) => column.notNull().unique();
export const defaults = (value: string | number) => (column: Column) =>
  column.notNull().defaultTo(value);

/** A row that goes when its parent goes. Index the column, or that deletion scans the table. */
export const belongsTo = (parent: string) => (column: Column) =>
  column.notNull().references(parent).onDelete("cascade");

/** A row that outlives its parent and forgets it. Index this column too. */
export const mentions = (parent: string) => (column: Column) =>
  column.references(parent).onDelete("set null");
