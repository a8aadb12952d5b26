import type { ReactNode } from "react";
import { shownData, type Query } from "./query";
import { QueryStatus } from "./QueryStatus";
import { useReloading } from "./useReloading";

interface Props<Data> {
  query: Query<Data>;
  children: (data: Data) => ReactNode;
}

/** A part of a screen that waits for a query. */
export function QueryView<Data>({ query, children }: Props<Data>) {
  useReloading(query);
  const data = shownData(query);
  return (
    <>
      <QueryStatus query={query} />
      {data !== undefined && children(data)}
    </>
  );
}
