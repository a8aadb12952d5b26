import { refusalSchema, type RefusalCode, type RefusalDetails } from "@library-patron/contract";
import { isAxiosError } from "axios";

/** Why a call gave no answer: the server's refusal, or no usable reply at all. */
export interface Failure {
  code: RefusalCode | "timeout" | "unreachable";
  /** The server's English words, for a code that this release does not know. */
  message?: string;
  details?: RefusalDetails;
}

export function failureOf(error: unknown): Failure {
  if (!isAxiosError(error)) return { code: "unreachable" };
  const refusal = refusalSchema.safeParse(error.response?.data);
  if (refusal.success) return refusal.data.error as Failure;
  if (error.response?.status === 413) return { code: "too_large" };
  const timedOut = error.code === "ECONNABORTED" || error.code === "ETIMEDOUT";
  return { code: timedOut ? "timeout" : "unreachable" };
}

/** No reply came, so an action may or may not have been carried out. */
export const isUnanswered = ({ code }: Failure): boolean =>
  code === "timeout" || code === "unreachable";

/** The same call may well succeed if it is sent again. */
export const isPassing = (failure: Failure): boolean =>
  isUnanswered(failure) ||
  failure.code === "internal_error" ||
  failure.code === "storage_unavailable";

/** A query's `error` as a failure. It is something else only if the app itself threw. */
export const asFailure = (error: object): Failure =>
  "code" in error && typeof error.code === "string"
    ? (error as Failure)
    : { code: "internal_error" };
