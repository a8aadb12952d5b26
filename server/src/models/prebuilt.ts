import type { Compilable, CompiledQuery } from "kysely";
import type { Db } from "./store";

class Slot {
  constructor(readonly index: number) {}
}

/**
 * A query whose SQL is written once, for the few that nearly every call runs: Kysely takes longer
 * to write them than SQLite to answer. `build` may only pass its values on, not look at them.
 */
export function prebuilt<Values extends (string | number)[], Row>(
  build: (db: Db, ...values: Values) => Compilable<Row>,
) {
  const queries = new Map<string, CompiledQuery<Row>>();
  return async (db: Db, ...values: Values): Promise<Row[]> => {
    const shape = `${db.getExecutor().adapter.constructor.name} ${values.length}`;
    let query = queries.get(shape);
    if (!query) {
      const slots = values.map((_, index) => new Slot(index)) as unknown as Values;
      queries.set(shape, (query = build(db, ...slots).compile()));
    }
    const parameters = query.parameters.map((p) => (p instanceof Slot ? values[p.index] : p));
    return (await db.executeQuery<Row>({ ...query, parameters })).rows;
  };
}
