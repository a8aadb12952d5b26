import type { ComponentProps } from "react";
import { Button } from "../buttons/Button";
import { ListCard } from "../cards/ListCard";
import type { Query } from "../frames/query";
import { QueryList } from "../frames/QueryList";
import type { EmptyStateProps } from "../status/EmptyState";
import type { RecordIn, Records } from "./records";

interface Props<Data extends Records> {
  query: Query<Data>;
  cardOf: (row: RecordIn<Data>) => ComponentProps<typeof ListCard>;
  addLabel: string;
  /** Opens the editor, with no id for a new record. */
  onEdit: (params: { id?: string }) => void;
  empty: EmptyStateProps;
}

/** The screen that leads staff to a `RecordEditor`. */
export function RecordList<Data extends Records>({
  query,
  cardOf,
  addLabel,
  onEdit,
  empty,
}: Props<Data>) {
  return (
    <QueryList
      query={query}
      rowsOf={({ results }) => results}
      keyOf={({ id }) => id}
      header={<Button label={addLabel} icon="add" onPress={() => onEdit({})} />}
      renderRow={(row) => <ListCard {...cardOf(row)} onPress={() => onEdit({ id: row.id })} />}
      empty={empty}
    />
  );
}
