import type * as z from "zod";

export type Role = "patron" | "staff" | "drop_point" | "sensor";

/** Who may make a call. `public` calls need no token. */
export const ROLES_BY_ACCESS = {
  public: [],
  signed_in: ["patron", "staff"],
  staff: ["staff"],
  staff_or_drop_point: ["staff", "drop_point"],
  sensor: ["sensor"],
} as const satisfies Record<string, readonly Role[]>;

export type Access = keyof typeof ROLES_BY_ACCESS;

/** One HTTP route, described once for the server, the app and the OpenAPI document. */
export interface Call {
  method: "GET" | "POST" | "PUT" | "PATCH" | "DELETE";
  /** Relative to the base URL, with `:name` for each of `params`. */
  path: string;
  summary: string;
  access: Access;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  answer: z.ZodType;
  /** The answer holds a secret, so it is never stored for replay. */
  secret?: true;
  /** Body fields that a retry may change, and that leave no trace beside an idempotency key. */
  volatile?: readonly string[];
}

export const call = <const C extends Call>(description: C): C => description;

type Part = "params" | "query" | "body";

/** What a caller supplies. */
export type CallInput<C extends Call> = { [P in Part & keyof C]: z.input<C[P]> };

/** What a handler receives, after validation. */
export type ParsedInput<C extends Call> = { [P in Part & keyof C]: z.output<C[P]> };

export type Answer<C extends Call> = z.output<C["answer"]>;

/** The call's path with its parameters filled in. */
export function pathOf({ path }: Call, params: Record<string, unknown> = {}): string {
  return path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(String(params[name])));
}
