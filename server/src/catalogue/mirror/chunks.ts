/** Both engines limit a statement's parameters, and one serial can have thousands of copies. */
const ROWS_PER_STATEMENT = 500;

export async function inChunks<Value, Result>(
  values: Value[],
  run: (chunk: Value[]) => Promise<Result[]>,
): Promise<Result[]> {
  const results: Result[][] = [];
  for (let start = 0; start < values.length; start += ROWS_PER_STATEMENT) {
    results.push(await run(values.slice(start, start + ROWS_PER_STATEMENT)));
  }
  return results.flat();
}

export function groupBy<Value, Key>(values: Value[], keyOf: (value: Value) => Key) {
  const groups = new Map<Key, Value[]>();
  for (const value of values) {
    const group = groups.get(keyOf(value));
    if (group) group.push(value);
    else groups.set(keyOf(value), [value]);
  }
  return groups;
}
