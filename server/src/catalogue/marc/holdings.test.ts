import { expect, it } from "vitest";
import { fileWith, recordsIn } from "../testing/files";
import { iso2709Of } from "../testing/marcWriter";

const read = async (holdings: string, ...fields: string[]) =>
  (await recordsIn(fileWith(iso2709Of(["001 one", "245 00 $a T", ...fields])), { holdings }))[0]!;

it("reads Koha's items and its own record id", async () => {
  const { copies, description, problems } = await read(
    "koha",
    "999    $c 7",
    "952    $p 001 $c GEN $b MAIN $o 341 Les $h v. 2 $0 0 $1 0 $7 0",
    "952    $p 002 $1 1",
    "952    $p 003 $q 2027-01-01",
    "952    $p 004 $0 1",
    "952    $p 005 $7 -1",
    "952    $o no barcode",
  );
  expect(description!.sourceId).toBe("7");
  expect(copies).toMatchObject([
    {
      barcode: "001",
      location: "MAIN, GEN",
      shelfMark: "341 Les",
      volume: "v. 2",
      status: "available",
      loanable: true,
    },
    { status: "missing" },
    { status: "on_loan" },
    { loanable: false },
    { loanable: false },
  ]);
  expect(problems).toMatchObject([{ code: "no_barcode" }]);
});

it("reads Sirsi's states, and volumes out of shelf marks that differ in them", async () => {
  const { copies } = await read(
    "sirsi",
    "999    $a QA76 .J7 v.1 $i A $l STACKS $k CHECKEDOUT",
    "999    $a QA76 .J7 v.2 $i B $l LOST-NRO",
    "999    $a QA76 .J7 v.2 c.2 $i C $l WITHDRAWN",
    "999    $a QA76 .J7 $i D $l CLOSTER $r Y",
    "999    $a QA76 .J7 $i E $l CLOSTER-LOST",
  );
  expect(copies).toMatchObject([
    { volume: "v.1", status: "on_loan" },
    { volume: "v.2", status: "missing" },
    { volume: "v.2", loanable: false },
    { volume: "", status: "available", loanable: true },
    { status: "missing" },
  ]);
});

it("takes a number that every copy shares for no volume", async () => {
  expect((await read("sirsi", "999    $a QE346 no.5 $i A")).copies[0]!.volume).toBe("");
});

it("does not take Sirsi's copy number for Koha's record id", async () => {
  expect((await read("koha", "999    $c 1 $i A")).description!.sourceId).toBe("one");
});

it("reads Evergreen's copies", async () => {
  const { copies } = await read(
    "evergreen",
    "852 4  $b BR1 $b BR1 $c Stacks $j 780 B $p 1 $x noncirculating $s Checked out",
    "852 4  $p 2 $s Available $x nonreference $z Note: ordered to replace a lost copy",
    "852 4  $p 3 $s Long Overdue",
    "852 4  $p 4 $s Available $x reference",
  );
  expect(copies).toMatchObject([
    { location: "BR1, Stacks", shelfMark: "780 B", status: "on_loan", loanable: false },
    { status: "available", loanable: true },
    { status: "on_loan", loanable: true },
    { status: "available", loanable: false },
  ]);
});

it("finds an 876's shelf mark in the 852 that it is linked to", async () => {
  const { copies } = await read(
    "marc",
    "852    $0 1 $h A $i 1",
    "852    $0 2 $h B $i 2 $b Annex",
    "876    $0 2 $p X $3 v.4",
  );
  expect(copies).toMatchObject([{ shelfMark: "B 2", location: "Annex", volume: "v.4" }]);
});

it("follows a mapping file, and names what is wrong with one", async () => {
  const mapping = { field: "945", barcode: "i", missing: [{ subfields: "s", words: ["M"] }] };
  const { copies } = await read(fileWith(JSON.stringify(mapping)), "945    $i 9 $s m");
  expect(copies).toMatchObject([{ barcode: "9", status: "missing" }]);
  await expect(read(fileWith('{"field":"945"}'))).rejects.toThrow("barcode");
  await expect(read("kohha")).rejects.toThrow("koha, evergreen");
});
