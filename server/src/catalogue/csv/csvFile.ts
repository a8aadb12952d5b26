import { pipeline, Readable } from "node:stream";
import { CsvError, parse } from "csv-parse";
import { inMegabytes, MAX_CSV_ROW_BYTES } from "../limits";
import { ImportRefusal } from "../problems";
import type { CatalogueFile, ExportedRecord } from "../records";
import { cellText } from "./cells";
import { CSV_SYNTAX, findHeader, type Header } from "./header";
import { readRow } from "./row";

type ReadText = (onBytesRead?: (bytes: number) => void) => AsyncIterable<string>;

function refusalFor(error: CsvError, row: number): ImportRefusal {
  const causes: Partial<Record<CsvError["code"], string>> = {
    CSV_QUOTE_NOT_CLOSED: "opens a quotation mark that is never closed, or the file is truncated",
    CSV_MAX_RECORD_SIZE: `is larger than the limit of ${inMegabytes(MAX_CSV_ROW_BYTES)}, or opens a quotation mark that is never closed`,
  };
  return new ImportRefusal(`Row ${row} ${causes[error.code] ?? `is not CSV: ${error.message}`}.`);
}

/** The rows under the header that hold anything, numbered as a spreadsheet numbers them. */
async function* dataRows(text: AsyncIterable<string>, header: Header) {
  const { delimiter } = header;
  const parser = parse({ ...CSV_SYNTAX, delimiter, max_record_size: MAX_CSV_ROW_BYTES });
  // A failure to read or decode destroys the parser, and so reaches the loop below.
  pipeline(Readable.from(text), parser, () => undefined);
  let position = 0;
  let underHeader = false;
  try {
    for await (const cells of parser as AsyncIterable<string[]>) {
      position++;
      if (header.cells.every((heading, i) => heading === cells[i])) underHeader = true;
      else if (underHeader && cells.some((cell) => cell.trim())) yield { position, cells };
    }
  } catch (error) {
    throw error instanceof CsvError ? refusalFor(error, Number(error.records) + 1) : error;
  }
}

async function checkWhole(readText: ReadText, header: Header) {
  let ending = "";
  async function* text() {
    for await (const chunk of readText()) {
      ending = chunk.at(-1) ?? ending;
      yield chunk;
    }
  }
  let [fullRows, shortRows, lastIsShort] = [0, 0, false];
  for await (const { cells } of dataRows(text(), header)) {
    lastIsShort = cells.length < header.cells.length;
    if (lastIsShort) shortRows++;
    else fullRows++;
  }
  if (lastIsShort && shortRows === 1 && fullRows > 0 && !/[\r\n]/.test(ending)) {
    throw new ImportRefusal("The file is truncated: it ends in the middle of its last row.");
  }
}

function misaligned(count: number, { cells, delimiter }: Header): ExportedRecord {
  const message =
    `The row has ${count} cells, but the header has ${cells.length}; ` +
    `a value with ${JSON.stringify(delimiter)} in it must be in quotation marks`;
  return { copies: [], problems: [{ code: "damaged_record", message }] };
}

export function csvFile(start: string, readText: ReadText): CatalogueFile {
  const header = findHeader(start);
  const { columns } = header;
  const [titleAt = 0] = columns.get("title") ?? [];
  const [idAt = -1] = columns.get("recordId") ?? [];
  return {
    oneRowPerCopy: true,
    check: () => checkWhole(readText, header),
    async *entries(onBytesRead) {
      let above: string[] = [];
      for await (const { position, cells } of dataRows(readText(onBytesRead), header)) {
        const id = cellText(cells[idAt]);
        const continues = id && id === cellText(above[idAt]) && !cellText(cells[titleAt]);
        const titleCells = (above = continues ? above : cells);
        const overflows = cells.slice(header.cells.length).some((cell) => cell.trim());
        const read = () =>
          overflows ? misaligned(cells.length, header) : readRow(cells, titleCells, columns);
        yield { position, read };
      }
    },
  };
}
