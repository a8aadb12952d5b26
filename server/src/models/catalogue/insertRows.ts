import { CompiledQuery, type Selectable } from "kysely";
import type { Db, Engine } from "../store";
import type { CatalogueTables } from "../tables/catalogue";

const ROWS_PER_STATEMENT = { sqlite: 50, postgres: 1000 };

/** Inserts rows that all have the same columns. Kysely's builder takes longer than the database. */
export async function insertRows<Table extends keyof CatalogueTables>(
  db: Db,
  engine: Engine,
  table: Table,
  rows: Selectable<CatalogueTables[Table]>[],
) {
  const columns = Object.keys(rows[0] ?? {}) as (keyof (typeof rows)[number] & string)[];
  // "or fail" spares SQLite a journal for undoing one statement; an error undoes the transaction.
  const head = `insert ${engine === "sqlite" ? "or fail" : ""} into ${table} ("${columns.join('","')}") values `;
  let [statement, statementRows] = ["", 0];
  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT[engine]) {
    const chunk = rows.slice(start, start + ROWS_PER_STATEMENT[engine]);
    if (chunk.length !== statementRows) {
      let count = 0;
      const tuple = () => `(${columns.map(() => (engine === "sqlite" ? "?" : `$${++count}`))})`;
      [statement, statementRows] = [head + chunk.map(tuple).join(), chunk.length];
    }
    const values: unknown[] = [];
    for (const row of chunk) for (const column of columns) values.push(row[column]);
    await db.executeQuery(CompiledQuery.raw(statement, values));
  }
}
