import { fingerprint } from "../fingerprint";
import { type Problem, quoted } from "../problems";
import type { Entry } from "../records";
import { descriptionKeyOf, identityOf } from "./resemblance";
import type { Incoming, Run } from "./run";

/**
 * Reads a record and settles what depends on the file alone: of a repeated barcode or title, the
 * first counts. A second reading of the same record gives the same answer.
 */
export function admit(
  run: Run,
  entry: Entry,
  oneRowPerCopy: boolean,
  note: (problem: Problem) => void,
): Incoming | undefined {
  const { position } = entry;
  const { description, copies, problems } = entry.read();
  const report = (problem: Problem) =>
    note({ ...problem, record: position, title: description?.title });
  problems.forEach(report);
  if (!description) {
    for (const { barcode } of copies) run.spared.add(barcode);
    return undefined;
  }

  const noun = oneRowPerCopy ? "row" : "record";
  const inThisRecord = new Set<string>();
  const ownCopies = copies.filter(({ barcode }) => {
    const first = run.barcodes.note(barcode, position);
    if (first === position && !inThisRecord.has(barcode)) return inThisRecord.add(barcode);
    report({
      code: "repeated_barcode",
      barcode,
      message: `Barcode ${quoted(barcode)} is already in ${noun} ${first}`,
    });
    return false;
  });

  const descriptionKey = descriptionKeyOf(description);
  const identity = identityOf(description, descriptionKey, oneRowPerCopy);
  const firstPosition = identity ? run.identities.note(identity, position) : position;
  if (firstPosition !== position && !oneRowPerCopy) {
    report({
      code: "repeated_record",
      message: `Record ${firstPosition} has the same id and description`,
    });
  }
  const contentKey = fingerprint(JSON.stringify(description));
  return { position, firstPosition, description, descriptionKey, contentKey, copies: ownCopies };
}
