import {
  pathOf,
  type Answer,
  type Call,
  type CallInput,
  type RefusalBody,
} from "@library-patron/contract";

export interface Reply {
  status: number;
  body: unknown;
}

export interface Outgoing {
  method: Call["method"];
  /** Relative to the base URL, with its query. */
  url: string;
  headers: Record<string, string>;
  body?: string;
}

export type Transport = (request: Outgoing) => Promise<Reply>;

/** A transport to a server that listens at a base URL ending in /api. */
export const overHttp =
  (baseUrl: string): Transport =>
  async ({ url, ...request }) => {
    const response = await fetch(baseUrl + url, request);
    return { status: response.status, body: await response.json() };
  };

type Input<C extends Call> = Partial<CallInput<C>> & { key?: string };

/** Makes the contract's calls as one caller. */
export class Client {
  constructor(
    private readonly transport: Transport,
    readonly token?: string,
  ) {}

  send<C extends Call>(call: C, input: Input<C> = {}): Promise<Reply> {
    const {
      params,
      query = {},
      body,
      key,
    } = input as {
      params?: Record<string, unknown>;
      query?: Record<string, unknown>;
      body?: unknown;
      key?: string;
    };
    const given = Object.entries(query).filter(([, value]) => value !== undefined);
    const search = new URLSearchParams(
      given.map(([name, value]): [string, string] => [name, String(value)]),
    );
    return this.transport({
      method: call.method,
      url: pathOf(call, params) + (search.size > 0 ? `?${search}` : ""),
      headers: {
        ...(this.token && { authorization: `Bearer ${this.token}` }),
        ...(key && { "idempotency-key": key }),
        ...(body !== undefined && { "content-type": "application/json" }),
      },
      body: body === undefined ? undefined : JSON.stringify(body),
    });
  }

  /** The answer of a call that must succeed. */
  async call<C extends Call>(call: C, input?: Input<C>): Promise<Answer<C>> {
    const { status, body } = await this.send(call, input);
    if (status !== 200)
      throw new Error(`${call.method} ${call.path}: ${status} ${JSON.stringify(body)}`);
    return body as Answer<C>;
  }

  /** The error of a call that must be refused. */
  async error<C extends Call>(call: C, input?: Input<C>): Promise<RefusalBody["error"]> {
    const { status, body } = await this.send(call, input);
    if (status === 200) throw new Error(`${call.method} ${call.path} was not refused`);
    return (body as RefusalBody).error;
  }

  /** The code of a call that must be refused. */
  async refusal<C extends Call>(call: C, input?: Input<C>): Promise<string> {
    return (await this.error(call, input)).code;
  }
}
