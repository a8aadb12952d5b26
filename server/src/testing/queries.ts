import { DefaultQueryExecutor } from "kysely";
import { vi } from "vitest";

/** The statements that `work` sends to the database, apart from begin and commit. */
export async function queriesOf(work: () => Promise<unknown>): Promise<string[]> {
  const sent = vi.spyOn(DefaultQueryExecutor.prototype, "executeQuery");
  try {
    await work();
    return sent.mock.calls.map(([{ sql }]) => sql);
  } finally {
    sent.mockRestore();
  }
}
