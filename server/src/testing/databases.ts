import { randomBytes } from "node:crypto";
import pg from "pg";

/** Set it to a PostgreSQL server's URL to run the server's tests there instead of on SQLite. */
export const TEST_DATABASE_URL = process.env.TEST_DATABASE_URL;

async function administer(serverUrl: string, statement: string) {
  const client = new pg.Client(serverUrl);
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

/** An empty PostgreSQL database; without a server, no URL, which leaves the choice to SQLite. */
export async function scratchDatabase(serverUrl = TEST_DATABASE_URL) {
  if (!serverUrl) return { databaseUrl: undefined, drop: async () => {} };
  const name = `test_${randomBytes(8).toString("hex")}`;
  await administer(serverUrl, `create database ${name}`);
  const url = new URL(serverUrl);
  url.pathname = name;
  return {
    databaseUrl: url.href,
    drop: () => administer(serverUrl, `drop database ${name} with (force)`),
  };
}
