/** The part of an RTK Query result that the frames need. */
export interface Query<Data> {
  data?: Data;
  currentData?: Data;
  error?: object;
  isFetching: boolean;
  isUninitialized: boolean;
  refetch: () => PromiseLike<unknown>;
  hasNextPage?: boolean;
  isFetchingNextPage?: boolean;
  fetchNextPage?: () => unknown;
}

/** The answer to other arguments stays on screen only until the new one arrives or fails. */
export const shownData = <Data>({ currentData, data, isFetching }: Query<Data>): Data | undefined =>
  currentData ?? (isFetching ? data : undefined);

type Listing<Row> = { results: Row[] } | { pages: { results: Row[] }[] };

export type ResultIn<Data> = Data extends Listing<infer Row> ? Row : never;

/** The rows of a list answer, or of all loaded pages. */
export const resultsOf = <Row>(data: Listing<Row>): Row[] =>
  "pages" in data ? data.pages.flatMap((page) => page.results) : data.results;
