import { type Problem, quoted } from "../problems";
import type { PreparedRecord } from "../reading/prepare";
import type { Incoming, Run } from "./run";

/**
 * Settles what depends on the file alone: of a repeated barcode or title, the first counts. A
 * second reading of the same record gives the same answer.
 */
export function admit(
  run: Run,
  { position, title, copies, problems }: PreparedRecord,
  isRow: boolean,
  note: (problem: Problem) => void,
): Incoming | undefined {
  const report = (problem: Problem) =>
    note({ ...problem, record: position, title: title?.item.title });
  problems.forEach(report);
  if (!title) {
    for (const { barcode } of copies) run.spared.add(barcode);
    return undefined;
  }

  const inThisRecord = new Set<string>();
  const ownCopies = copies.filter(({ barcode }) => {
    const first = run.barcodes.note(barcode, position);
    if (first === position && !inThisRecord.has(barcode)) return inThisRecord.add(barcode);
    const message = `Barcode ${quoted(barcode)} is already in ${isRow ? "row" : "record"} ${first}`;
    report({ code: "repeated_barcode", barcode, message });
    return false;
  });

  const firstPosition = title.identity ? run.identities.note(title.identity, position) : position;
  if (firstPosition !== position && !isRow) {
    report({
      code: "repeated_record",
      message: `Record ${firstPosition} has the same id and description`,
    });
  }
  return { position, firstPosition, title, copies: ownCopies };
}
