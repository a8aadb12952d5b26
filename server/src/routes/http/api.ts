import {
  refusalSchema,
  ROLES_BY_ACCESS,
  text,
  type Answer,
  type Call,
  type ParsedInput,
  type Role,
} from "@library-patron/contract";
import type { FastifyInstance, FastifyReply, FastifyRequest, RouteShorthandOptions } from "fastify";
import { authenticate } from "../../controllers/accounts/callers";
import type { Caller, CallerScope, Library } from "../../controllers/library";
import { performAction, performRead, type Intent } from "../../controllers/perform";
import { Refusal } from "../../rules/refusal";

declare module "fastify" {
  interface FastifyRequest {
    caller: Caller | null;
  }
  interface FastifyInstance {
    /** Every call that this server answers. */
    calls: Call[];
  }
}

export type Routes = (api: Api) => void;

/** Everything about one request, for a handler that opens its own transactions. */
export type Exchange<C extends Call> = ParsedInput<C> & {
  caller: C["access"] extends "public" ? null : Caller;
  /** The `Idempotency-Key`, if one was sent. */
  key?: string;
  request: FastifyRequest;
  reply: FastifyReply;
};

type Handler<C extends Call, Result> = (
  scope: CallerScope,
  input: ParsedInput<C>,
) => Promise<Result>;
type Guarded = Call & { access: Exclude<Call["access"], "public"> };

const keySchema = text(1, 200).optional();

/** Turns the contract's calls into Fastify routes. */
export class Api {
  constructor(
    readonly app: FastifyInstance,
    readonly library: Library,
    /** False in the stand-in, which has no limits of rate. */
    readonly rateLimits: boolean,
  ) {}

  read<C extends Guarded>(
    call: C,
    handler: Handler<C, Answer<C>>,
    options?: RouteShorthandOptions,
  ) {
    this.custom(
      call,
      (input) =>
        performRead(this.library, input.caller as Caller, (scope) => handler(scope, input)),
      options,
    );
  }

  /** One transaction, carried out once for each `Idempotency-Key`. */
  action<C extends Guarded>(
    call: C,
    handler: Handler<C, Answer<C> | Refusal>,
    options?: RouteShorthandOptions,
  ) {
    this.custom(
      call,
      (input) =>
        performAction(
          this.library,
          input.caller as Caller,
          (scope) => handler(scope, input),
          intentOf(call, input.request, input.key),
        ),
      options,
    );
  }

  /** For what cannot be one transaction: hashing a password, an upload, a call to a device. */
  custom<C extends Call>(
    call: C,
    handler: (exchange: Exchange<C>) => Promise<Answer<C> | FastifyReply>,
    options: RouteShorthandOptions = {},
  ) {
    const { method, path, summary, access, params, query, body, answer } = call;
    const roles: readonly Role[] = ROLES_BY_ACCESS[access];
    this.app.calls.push(call);
    this.app.route({
      ...options,
      method,
      url: path,
      schema: {
        summary,
        tags: [path.split("/")[1] ?? ""],
        ...(access !== "public" && {
          description: `Roles: ${roles.join(", ")}`,
          security: [{ bearer: [] }],
        }),
        ...(params && { params }),
        ...(query && { querystring: query }),
        ...(body && { body }),
        response: { 200: answer, "4xx": refusalSchema },
        ...options.schema,
      },
      // Before the body is read, so that a stranger's upload costs nothing.
      onRequest: access === "public" ? [] : [(request) => this.admit(request, roles)],
      handler: (request, reply) => {
        const { params, query, body, caller, headers } = request;
        const key = keySchema.safeParse(headers["idempotency-key"]);
        if (!key.success) throw Refusal.ofField("Idempotency-Key", "Use 1 to 200 characters");
        // The schemas above have validated each part that the call declares.
        return handler({
          params,
          query,
          body,
          caller,
          key: key.data,
          request,
          reply,
        } as unknown as Exchange<C>);
      },
    });
  }

  private async admit(request: FastifyRequest, roles: readonly Role[]) {
    const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? "")?.[1];
    const caller = token && (await authenticate(this.library, token));
    if (!caller) throw new Refusal("unauthenticated");
    if (!roles.includes(caller.role)) throw new Refusal("forbidden");
    request.caller = caller;
  }
}

function intentOf(call: Call, { params, body }: FastifyRequest, key?: string): Intent | undefined {
  if (key === undefined || call.secret) return undefined;
  const lasting = Object.entries(body ?? {}).filter(([field]) => !call.volatile?.includes(field));
  return { key, request: [call.method, call.path, params, lasting] };
}
