import { errorCode } from "../models/store";

const ADVICE: Record<string, string> = {
  EADDRINUSE: "That port is in use; choose another.",
  EADDRNOTAVAIL: "This machine has no such address.",
  ECONNREFUSED: "The database does not answer; check --database-url.",
  SQLITE_NOTADB: "That is not a library's database.",
};

/** What an operator should read about a failed command. Only a bug gets a stack trace. */
export function failureText(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  if (error instanceof TypeError || error instanceof ReferenceError) return String(error.stack);
  const advice = ADVICE[errorCode(error)];
  return advice ? `${advice} (${error.message || errorCode(error)})` : error.message;
}
