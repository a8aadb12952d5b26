import { DamagedRecord, type Problem } from "../problems";
import type { CatalogueFile, ExportedRecord } from "../records";
import { describeMarc } from "./describe";
import { copiesOf, countBarcodes, sourceIdOf } from "./holdings";
import { HOLDINGS_PRESETS, type HoldingsLayout } from "./holdingsLayouts";
import { fieldOf, type MarcRecord } from "./marcRecord";

function noTitle(record: MarcRecord): Problem {
  const unimarc = fieldOf(record, "200") ? "; it looks like UNIMARC, and only MARC 21 is read" : "";
  return { code: "no_title", message: `The record has no title in 245${unimarc}` };
}

export function exportedRecordOf(record: MarcRecord, layout: HoldingsLayout): ExportedRecord {
  const problems: Problem[] = [];
  const description = describeMarc(record, sourceIdOf(record, layout), problems);
  if (!description) problems.push(noTitle(record));
  return { description, copies: copiesOf(record, layout, problems), problems };
}

const placeOf = ({ field, barcode }: HoldingsLayout) => `${field} $${barcode}`;

/** Notices when another preset finds more barcodes in a file than the chosen layout does. */
function layoutCheck(chosen: HoldingsLayout) {
  const others = [...HOLDINGS_PRESETS].map(([name, layout]) => ({ name, layout, count: 0 }));
  let found = 0;
  return {
    look(record: MarcRecord, copyCount: number) {
      found += copyCount;
      if (copyCount > 0) return;
      for (const other of others) {
        if (other.layout !== chosen) other.count += countBarcodes(record, other.layout);
      }
    },
    problems(): Problem[] {
      const best = others.reduce((a, b) => (b.count > a.count ? b : a));
      if (best.count <= found) return [];
      const message =
        `The file has ${found || "no"} barcodes in ${placeOf(chosen)}, but ${best.count} in ` +
        `${placeOf(best.layout)}: import it with --holdings ${best.name}`;
      return [{ code: "holdings_not_found", message }];
    },
  };
}

/** MARC records of either syntax: `split` cuts the file into pieces, and `parse` reads one. */
export function marcFile<Piece>(
  split: (onBytesRead: (bytes: number) => void) => AsyncIterable<Piece>,
  parse: (piece: Piece) => MarcRecord,
  layout: HoldingsLayout,
): CatalogueFile {
  const check = layoutCheck(layout);
  function read(piece: Piece): ExportedRecord {
    try {
      const record = parse(piece);
      const exported = exportedRecordOf(record, layout);
      check.look(record, exported.copies.length);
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
    closingProblems: check.problems,
  };
}
