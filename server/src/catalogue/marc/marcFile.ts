import { DamagedRecord, type Problem } from "../problems";
import type { CatalogueFile, ExportedRecord } from "../records";
import { describeMarc } from "./describe";
import { copiesOf, sourceIdOf } from "./holdings";
import type { HoldingsLayout } from "./holdingsLayouts";
import { barcodeCounter } from "./layoutCheck";
import { fieldOf, type MarcRecord } from "./marcRecord";

function noTitle(record: MarcRecord): Problem {
  const unimarc = fieldOf(record, "200") ? "; it looks like UNIMARC, and only MARC 21 is read" : "";
  return { code: "no_title", message: `The record has no title in 245${unimarc}` };
}

/** By leader/06. Such records may have a title in 130, yet describe nothing that can be borrowed. */
function otherKindOf({ leader }: MarcRecord): string | undefined {
  if (leader[6] === "z") return "an authority record";
  if (/[uvxy]/.test(leader.charAt(6)))
    return "a holdings record; export copies inside their titles' records";
}

function exportedRecordOf(record: MarcRecord, layout: HoldingsLayout): ExportedRecord {
  const otherKind = !fieldOf(record, "245") && otherKindOf(record);
  if (otherKind)
    return { copies: [], problems: [{ code: "no_title", message: `This is ${otherKind}` }] };
  const problems: Problem[] = [];
  const description = describeMarc(record, sourceIdOf(record, layout), problems);
  if (!description) problems.push(noTitle(record));
  return { description, copies: copiesOf(record, layout, problems), problems };
}

/** MARC records of either syntax: `split` cuts the file into pieces, and `parse` reads one. */
export function marcFile<Piece>(
  split: (onBytesRead: (bytes: number) => void) => AsyncIterable<Piece>,
  parse: (piece: Piece) => MarcRecord,
  layout: HoldingsLayout,
): CatalogueFile {
  const { tally, count } = barcodeCounter(layout);
  function read(piece: Piece): ExportedRecord {
    try {
      const record = parse(piece);
      const exported = exportedRecordOf(record, layout);
      count(record, exported.copies.length);
      return exported;
    } catch (error) {
      if (!(error instanceof DamagedRecord)) throw error;
      return { copies: [], problems: [{ code: "damaged_record", message: error.message }] };
    }
  }
  return {
    oneRowPerCopy: false,
    async *entries(onBytesRead) {
      let position = 0;
      for await (const piece of split(onBytesRead)) {
        yield { position: ++position, read: () => read(piece) };
      }
    },
    barcodes: tally,
  };
}
