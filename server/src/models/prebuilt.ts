import type { Compilable, CompiledQuery } from "kysely";
import type { Db } from "./store";

/** Stands for an argument, or for one field of it, while the SQL is written. */
class Slot {
  constructor(
    private readonly index: number,
    private readonly field?: string,
  ) {}

  valueIn(values: unknown[]): unknown {
    const value = values[this.index];
    return this.field ? (value as Record<string, unknown>)[this.field] : value;
  }
}

type Value = string | number | object;

const fieldsOf = (value: Value) => (typeof value === "object" ? Object.keys(value) : undefined);

function slotsFor(value: Value, index: number) {
  const fields = fieldsOf(value);
  if (!fields) return new Slot(index);
  return Object.fromEntries(fields.map((field) => [field, new Slot(index, field)]));
}

/**
 * A query whose SQL is written once, for those that search and circulation always run: Kysely takes
 * longer to write them than SQLite to answer. Its values are plain, or rows with no undefined
 * field. `build` may only pass them on, not look at them.
 */
export function prebuilt<Values extends Value[], Row>(
  build: (db: Db, ...values: Values) => Compilable<Row>,
) {
  const queries = new Map<string, CompiledQuery<Row>>();
  return async (db: Db, ...values: Values): Promise<Row[]> => {
    const shape = [db.getExecutor().adapter.constructor.name, ...values.map(fieldsOf)].join(" ");
    let query = queries.get(shape);
    if (!query)
      queries.set(shape, (query = build(db, ...(values.map(slotsFor) as Values)).compile()));
    const parameters = query.parameters.map((p) => (p instanceof Slot ? p.valueIn(values) : p));
    return (await db.executeQuery<Row>({ ...query, parameters })).rows;
  };
}
