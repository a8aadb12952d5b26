import { expect, it } from "vitest";
import { MAX_CSV_ROW_BYTES } from "../limits";
import { fileWith, recordsIn, titlesIn } from "../testing/files";

const CLEAN =
  'title,authors,isbn,year,barcode,status,loanable\n"Été, €","Zola, É.|Ann",0306406152,2008,0012,on_loan,false\n';

it("reads the columns", async () => {
  expect(await recordsIn(fileWith(CLEAN))).toMatchObject([
    {
      description: {
        title: "Été, €",
        authors: ["Zola, É.", "Ann"],
        isbn: "0306406152",
        year: 2008,
      },
      copies: [{ barcode: "0012", status: "on_loan", loanable: false }],
      problems: [],
    },
  ]);
});

it.each([
  ["a byte-order mark and CRLF", `\ufeff${CLEAN.replaceAll("\n", "\r\n")}`],
  ["UTF-16", Buffer.from(`\ufeff${CLEAN}`, "utf16le")],
  ["a title above, and blank rows", `Titles\n\n${CLEAN},,,,,,\n\n`],
  [
    "semicolons, other headings and spellings",
    'sep=;\nNote;Titel;Author(s);ISBN-10;Publication Year;Item Barcode;Status;Loanable\nx;Été, €;Zola, É. | Ann;306406152;2008.0;"=""0012""";Checked out;No',
  ],
  [
    "tabs",
    "TITLE\tAUTHOR\tISBN\tYEAR\tBARCODE\tSTATUS\tLOANABLE\nÉté, €\tZola, É.; Ann\t0-306-40615-2\t2,008\t 0012 \tOn Loan\t0\n",
  ],
])("reads a file with %s like a clean one", async (_, content) => {
  expect(await recordsIn(fileWith(content))).toEqual(await recordsIn(fileWith(CLEAN)));
});

it("refuses text in another encoding until it is named", async () => {
  const file = fileWith(Buffer.from("title\n\xc9t\xe9 \x80\n", "latin1"));
  await expect(recordsIn(file)).rejects.toThrow("--encoding");
  expect(await titlesIn(file, { encoding: "windows-1252" })).toEqual(["Été €"]);
});

it("reports numbers that a spreadsheet has rounded, and keeps the title", async () => {
  expect(await recordsIn(fileWith("title,isbn,barcode\nA,9.78031E+12,3.1234E+13\n"))).toMatchObject(
    [
      {
        description: { isbn: null },
        copies: [],
        problems: [{ code: "bad_isbn" }, { code: "bad_barcode" }],
      },
    ],
  );
});

it("does not lend a copy whose status it does not understand", async () => {
  expect(await recordsIn(fileWith("title,barcode,status\nA,1,at the binder\n"))).toMatchObject([
    { copies: [{ loanable: false }], problems: [{ code: "bad_value" }] },
  ]);
});

it("leaves out rows without a title or out of line, but not a further copy of a record", async () => {
  const file = fileWith("record_id,title,barcode\n1,A,1\n1,,2\n2,,3\n3,Eats, Shoots,4\n");
  expect(await titlesIn(file)).toEqual(["A", "A", "no_title", "damaged_record"]);
});

it.each([
  ["Row 3 opens a quotation mark", 'title,year\nA,1\n"B,2\nC,3\n'],
  ["truncated", "title,year,barcode\nA,1,1\nB,2"],
  ["limit of 1 MB", `title\n${"x".repeat(MAX_CSV_ROW_BYTES + 10)}\n`],
])("refuses a file, saying %j", async (cause, content) => {
  await expect(recordsIn(fileWith(content))).rejects.toThrow(cause);
});
