import { Fragment, type ReactNode } from "react";
import type { Query } from "../frames/query";
import { Screen } from "../frames/Screen";
import { MissingRecord } from "./MissingRecord";
import type { RecordIn, Records } from "./records";

interface Props<Data extends Records> {
  query: Query<Data>;
  /** Absent for a new record. */
  id: string | undefined;
  children: (record: RecordIn<Data> | undefined, all: RecordIn<Data>[]) => ReactNode;
}

/** The screen of an editor that takes its record from a list. */
export function RecordScreen<Data extends Records>({ query, id, children }: Props<Data>) {
  return (
    <Screen query={query}>
      {({ results }) => {
        const record = results.find((row) => row.id === id);
        if (id && !record) return <MissingRecord loading={query.isFetching} />;
        return <Fragment key={id}>{children(record, results)}</Fragment>;
      }}
    </Screen>
  );
}
