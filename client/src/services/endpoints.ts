import type { Answer, Call, CallInput } from "@library-patron/contract";
import type { EndpointBuilder } from "@reduxjs/toolkit/query";
import type { Request, send } from "./send";

type Builder<Tag extends string> = EndpointBuilder<typeof send, Tag | "Home", "api">;
type Parts = Pick<Request, "params" | "query" | "body">;

/** A call's `{ params, query, body }`, which may be left out where nothing in it is required. */
export type Input<C extends Call> =
  { query: Record<never, never> } extends CallInput<C>
    ? Partial<CallInput<C>> | void
    : CallInput<C>;

/** One thing that the user meant to do, however often it is sent. */
export interface Intent<Given> {
  input: Given;
  idempotencyKey: string;
}

/** A GET as a query that is reloaded when one of `tags` is invalidated. */
export const read = <C extends Call, Tag extends string>(
  build: Builder<Tag>,
  call: C,
  tags: NoInfer<Tag | "Home">[] = [],
) =>
  build.query<Answer<C>, Input<C>>({
    query: (input) => ({ call, ...(input as Parts) }),
    providesTags: tags,
  });

/** A GET whose answer has `next`, as an infinite query. */
export const readPages = <C extends Call, Tag extends string>(
  build: Builder<Tag>,
  call: C,
  tags: NoInfer<Tag | "Home">[] = [],
) =>
  build.infiniteQuery<Answer<C>, Input<C>, string | null>({
    infiniteQueryOptions: {
      initialPageParam: null,
      getNextPageParam: (page) => (page as { next?: string }).next,
    },
    query: ({ queryArg, pageParam }) => {
      const { params, query } = (queryArg ?? {}) as Parts;
      return { call, params, query: { ...query, cursor: pageParam ?? undefined } };
    },
    providesTags: tags,
  });

/** Any other call, as a mutation for `useAction`. Whatever its outcome, it reloads `tags` and Home. */
export const act = <C extends Call, Tag extends string>(
  build: Builder<Tag>,
  call: C,
  tags: NoInfer<Tag>[] = [],
  { timeout }: Pick<Request, "timeout"> = {},
) =>
  build.mutation<Answer<C>, Intent<Input<C>>>({
    query: ({ input, idempotencyKey }) => ({ call, ...(input as Parts), idempotencyKey, timeout }),
    invalidatesTags: ["Home", ...tags],
  });

/** Like `act`, for a multipart call: `toParts` turns the screen's input into form data. */
export const upload = <C extends Call, Tag extends string, Given>(
  build: Builder<Tag>,
  call: C,
  toParts: (input: Given) => Parts & { body: FormData },
  tags: NoInfer<Tag>[] = [],
) =>
  build.mutation<Answer<C>, Intent<Given>>({
    query: ({ input, idempotencyKey }) => ({ call, ...toParts(input), idempotencyKey }),
    invalidatesTags: ["Home", ...tags],
  });
