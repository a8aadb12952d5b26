import { flag } from "../../models/flags";
import type { CopyRow } from "../../models/tables/catalogue";
import type { ExportedCopy } from "../records";

const SAID = { available: "on the shelf", on_loan: "out on loan", missing: "missing" };

/** What an export may change of a copy that is already here, and what it may not. */
export function mirrorCopy(
  stored: CopyRow,
  exported: ExportedCopy,
  itemId: string,
  isLent: boolean,
): { copy: CopyRow; conflict?: string } {
  const { status, volume, shelfMark, location } = exported;
  const isHeld = stored.status === "on_hold";
  const statusIsNew = status !== stored.exportedStatus;
  const loanable = flag(exported.loanable);
  const copy: CopyRow = { ...stored, shelfMark, location, loanable, exportedStatus: status };

  if (isLent || isHeld) {
    const refused = [
      (statusIsNew || status !== "available") && SAID[status],
      itemId !== stored.itemId && "under another title",
      volume !== stored.volume && "as another volume",
      isHeld && !loanable && "not for loan",
    ].filter(Boolean);
    const here = isHeld ? "on the hold shelf" : "lent";
    return {
      copy: isHeld ? { ...copy, loanable: stored.loanable } : copy,
      conflict: refused.length
        ? `is ${here} here, but the export has it ${refused.join(" and ")}`
        : undefined,
    };
  }
  if (stored.writtenOff) {
    return {
      copy: { ...copy, itemId, volume },
      conflict:
        status === "missing"
          ? undefined
          : `was written off here, but the export has it ${SAID[status]}`,
    };
  }
  return { copy: { ...copy, itemId, volume, status: statusIsNew ? status : stored.status } };
}
