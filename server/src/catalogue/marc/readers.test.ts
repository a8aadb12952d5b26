import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { MAX_RECORD_BYTES } from "../limits";
import { ImportRefusal } from "../problems";
import { fileWith, recordsIn, titlesIn } from "../testing/files";
import { iso2709Of } from "../testing/marcWriter";

const marc = (title: string, options?: Parameters<typeof iso2709Of>[1]) =>
  iso2709Of(["001 1", `245 00 $a ${title}`, "952    $p 1"], options);
const xml = (title: string) =>
  `<m:record><m:leader>00000nam a2200000 a 4500</m:leader><m:datafield tag="245" ind1="0" ind2="0">
  <m:subfield code="a">${title}</m:subfield></m:datafield></m:record>`;
const collection = (...records: string[]) =>
  `<?xml version="1.0"?>\n<m:collection xmlns:m="http://www.loc.gov/MARC21/slim">${records.join("")}</m:collection>\n`;

describe("ISO 2709", () => {
  it.each([
    ["l\xe2egendes \xa2 \xc7", "légendes Ø ß"],
    ["ubi\xebt\xecsa Qur\xaean", "ubit\u0361sa Qur\u02bcan"],
    ["\x1b(NwOR I\x1b(B x", "Вор и x"],
    ["\x1b)N\xf7\xcf\xd2\x1b)!E \xe2e", "Вор é"],
    ["\x1b$1!0! !0!\x1b(B", "一 一"],
    ["H\x1bb2\x1bsO &#x20AC;", "H₂O €"],
  ])("decodes the MARC-8 in %j", async (bytes, title) => {
    expect(await titlesIn(fileWith(marc(bytes, { bytes: "marc8" })))).toEqual([title]);
  });

  it("never garbles a mislabelled record", async () => {
    const file = fileWith(marc("caf\xe2e", { bytes: "marc8", label: "utf8" }));
    expect((await recordsIn(file))[0]!.problems[0]!.message).toContain("--encoding");
    expect(await titlesIn(file, { encoding: "MARC-8" })).toEqual(["café"]);
    expect(await titlesIn(fileWith(marc("café", { label: "marc8" })))).toEqual(["café"]);
  });

  it("loses only the record that is damaged or too large", async () => {
    const file = fileWith(
      marc("A"),
      "\r\nrubbish\x1d",
      marc("x".repeat(MAX_RECORD_BYTES)),
      marc("B"),
      "\n",
    );
    expect(await titlesIn(file)).toEqual(["A", "damaged_record", "damaged_record", "B"]);
  });

  it("leaves out authority and holdings records, and says what they are", async () => {
    const file = fileWith(
      iso2709Of(["130  0 $a Bible"], { type: "z " }),
      iso2709Of(["004 1", "852    $p A"], { type: "x " }),
    );
    expect(await recordsIn(file)).toEqual(
      ["authority", "holdings"].map((kind) => ({
        copies: [],
        problems: [{ code: "no_title", message: expect.stringContaining(kind) }],
      })),
    );
  });

  it("reads a record that has outgrown the format's 99,999 bytes", async () => {
    const items = Array.from({ length: 9000 }, (_, i) => `952    $p B${i} $o 050 NAT`);
    const [record] = await recordsIn(fileWith(iso2709Of(["245 00 $a Nature", ...items])));
    expect(record!.copies.at(-1)!.barcode).toBe("B8999");
  });
});

describe("MARCXML", () => {
  it("loses only the record that is malformed or too large", async () => {
    const file = collection(
      xml("A &amp; <![CDATA[<B>]]>\x0b"),
      xml("AT&T"),
      xml("x".repeat(MAX_RECORD_BYTES)),
      xml("C"),
    );
    expect(await titlesIn(fileWith(file))).toEqual([
      "A & <B>",
      "damaged_record",
      "damaged_record",
      "C",
    ]);
  });

  it("splits no character and no tag at the edge of a chunk", async () => {
    const titles = Array.from({ length: 1500 }, (_, i) => "書".repeat(1 + (i % 97)));
    expect(await titlesIn(fileWith(collection(...titles.map(xml))))).toEqual(titles);
  });

  it("reads records in an OAI-PMH answer", async () => {
    const file = `<OAI-PMH><record><header/><metadata>${xml("A")}</metadata></record></OAI-PMH>`;
    expect(await titlesIn(fileWith(file))).toEqual(["A"]);
  });

  it("expands no entity that the file declares", async () => {
    const file = `<!DOCTYPE c [<!ENTITY e "boom">]><c>${xml("&e;")}</c>`;
    expect(await titlesIn(fileWith(file))).toEqual(["damaged_record"]);
  });
});

it.each([
  ["truncated", Buffer.concat([marc("A"), marc("B").subarray(0, 40)])],
  ["truncated", collection(xml("A"), xml("B")).slice(0, -20)],
  ["empty", ""],
  ["no catalogue", "<html><body>Sign in</body></html>"],
  ["no catalogue", "Dear librarian,\nplease find attached"],
  ["no catalogue", Buffer.from([0x89, 0x50, 0x4e, 0x47, 0, 0, 0, 1])],
  ["save it as CSV", "PK\x03\x04"],
])("refuses a file, saying %j", async (cause, content) => {
  await expect(recordsIn(fileWith(content))).rejects.toThrow(cause);
});

it.each([
  ["UTF-8", Buffer.concat([marc("Café 書"), marc("B")])],
  ["MARC-8", marc("\x1b(NwOR\x1b$1!0!\x1b(B \xe2e &#x20AC;", { bytes: "marc8" })],
  ["MARCXML", Buffer.from(collection(xml("Café"), xml("B")))],
  ["CSV", Buffer.from('title,isbn,year,barcode\n"A, ""b""",0306406152,1999,1\nB,,,2\n')],
])(
  "reads or refuses %s with random bytes changed, and never crashes",
  async (_, sample) => {
    const byte = fc.oneof(fc.nat(255), fc.constantFrom(0x1b, 0x1d, 0x1e, 0x1f, 0x22, 0x3c, 0x26));
    const changes = fc.array(fc.tuple(fc.nat(sample.length - 1), byte), {
      minLength: 1,
      maxLength: 5,
    });
    const survives = fc.asyncProperty(changes, async (edits) => {
      const bytes = Buffer.from(sample);
      for (const [at, value] of edits) bytes[at] = value;
      const records = await recordsIn(fileWith(bytes)).catch((error: unknown) => {
        expect(error).toBeInstanceOf(ImportRefusal);
        return [];
      });
      for (const { description, problems } of records) {
        if (description) expect(description.title).toMatch(/^\P{Cc}+$/u);
        else expect(problems).not.toEqual([]);
      }
    });
    await fc.assert(survives, { seed: 6, numRuns: 300 });
  },
  60_000,
);
