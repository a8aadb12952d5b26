import { Icon } from "../icons/Icon";
import { ToggleRow, type ToggleRowProps } from "./ToggleRow";

/** A check box, as a row of a `RowGroup`. */
export function CheckRow(row: ToggleRowProps) {
  return (
    <ToggleRow
      role="checkbox"
      {...row}
      before={<Icon name={row.value ? "check-box" : "check-box-outline-blank"} />}
    />
  );
}
