import { errorCode } from "../models/store";

const ADVICE: Record<string, string> = {
  EADDRINUSE: "That port is in use; choose another.",
  EADDRNOTAVAIL: "This machine has no such address.",
  ECONNREFUSED: "The database does not answer; check --database-url.",
  ENOTFOUND: "No host has that name.",
  EAI_AGAIN: "That host name cannot be looked up.",
  EEXIST: "A file is in the way.",
  EACCES: "This user is not allowed to do that.",
  SQLITE_CANTOPEN: "The library's database cannot be opened; check who owns its folder.",
  SQLITE_NOTADB: "That is not a library's database.",
};

/** What an operator should read about a failed command. Only a bug gets a stack trace. */
export function failureText(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  if (error instanceof TypeError || error instanceof ReferenceError) return String(error.stack);
  const advice = ADVICE[errorCode(error)];
  return advice ? `${advice} (${error.message || errorCode(error)})` : error.message;
}
