import { readFile } from "node:fs/promises";
import * as z from "zod";
import { ImportRefusal } from "../problems";

const tag = z.string().regex(/^\w{3}$/, "Expected a tag, such as 952");
const code = z.string().length(1);
const codes = z.string().regex(/^\w*$/, "Expected subfield codes, such as kjm").default("");

/** Holds if one of the subfields has one of the words or, with no words given, is set and not 0. */
const sign = z.strictObject({
  subfields: codes,
  words: z.array(z.string().min(1).toLowerCase()).optional(),
});
const signs = z.array(sign).default([]);

const layoutSchema = z.strictObject({
  field: tag,
  barcode: code,
  shelfMark: codes,
  volume: codes,
  location: codes,
  /** The system writes a copy's volume at the end of its shelf mark. */
  volumeInShelfMark: z.boolean().default(false),
  missing: signs,
  onLoan: signs,
  notForLoan: signs,
  /** Another field has the shelf mark and location, and shares one of the subfields in `link`. */
  shelvedBy: z
    .strictObject({ field: tag, link: codes, shelfMark: codes, location: codes })
    .optional(),
  /** Where the system keeps its own record id, if not in 001. */
  recordId: z.strictObject({ field: tag, subfield: code }).optional(),
});
export type HoldingsLayout = z.output<typeof layoutSchema>;
export type Sign = z.output<typeof sign>;
type Preset = z.input<typeof layoutSchema>;

const MISSING = ["lost", "missing", "claim"];
const ON_LOAN = ["checkedout", "checked out", "on loan", "loaned", "overdue", "transit", "holds"];
const OUT_OF_STOCK = ["withdrawn", "discard", "order", "cancl", "bindery", "repair", "damaged"];
const READ_HERE = ["reference", "noncirc", "non-circ", "library use", "supervised", "internet"];

const statusIn = (subfields: string) => ({
  missing: [{ subfields, words: MISSING }],
  onLoan: [{ subfields, words: ON_LOAN }],
});

const sirsi = (field: string): Preset => ({
  field,
  barcode: "i",
  shelfMark: "a",
  volume: "v",
  location: "ml",
  volumeInShelfMark: true,
  ...statusIn("kl"),
  notForLoan: [
    { subfields: "klt", words: [...OUT_OF_STOCK, ...READ_HERE] },
    { subfields: "r", words: ["n"] },
  ],
});

const PRESET_DATA = {
  koha: {
    field: "952",
    barcode: "p",
    shelfMark: "o",
    volume: "h",
    location: "bc",
    missing: [{ subfields: "1" }],
    onLoan: [{ subfields: "q" }],
    notForLoan: [{ subfields: "07" }],
    recordId: { field: "999", subfield: "c" },
  },
  evergreen: {
    field: "852",
    barcode: "p",
    shelfMark: "kjhim",
    location: "bc",
    volumeInShelfMark: true,
    // Not $z, which has notes such as "replaces a lost copy".
    ...statusIn("s"),
    notForLoan: [
      { subfields: "s", words: OUT_OF_STOCK },
      { subfields: "x", words: READ_HERE },
    ],
    recordId: { field: "901", subfield: "c" },
  },
  marc: {
    field: "876",
    barcode: "p",
    volume: "3",
    location: "l",
    missing: [{ subfields: "j", words: MISSING }],
    onLoan: [{ subfields: "j", words: [...ON_LOAN, "not available", "unavailable"] }],
    notForLoan: [{ subfields: "hj", words: [...OUT_OF_STOCK, ...READ_HERE] }],
    shelvedBy: { field: "852", link: "08", shelfMark: "khijm", location: "bc" },
  },
  sirsi: sirsi("999"),
  "sirsi-949": sirsi("949"),
} satisfies Record<string, Preset>;

export const HOLDINGS_PRESETS = new Map(
  Object.entries(PRESET_DATA).map(([name, preset]) => [name, layoutSchema.parse(preset)]),
);
export const DEFAULT_HOLDINGS = "koha";

export async function loadHoldingsLayout(presetOrPath: string): Promise<HoldingsLayout> {
  const preset = HOLDINGS_PRESETS.get(presetOrPath.toLowerCase());
  if (preset) return preset;
  const json = await readFile(presetOrPath, "utf8").catch(() => {
    const presets = [...HOLDINGS_PRESETS.keys()].join(", ");
    throw new ImportRefusal(
      `--holdings ${presetOrPath} is neither a preset (${presets}) nor a file that can be read.`,
    );
  });
  try {
    return layoutSchema.parse(JSON.parse(json.trim()));
  } catch (error) {
    const cause = error instanceof z.ZodError ? z.prettifyError(error) : "It is not JSON.";
    throw new ImportRefusal(`The mapping file ${presetOrPath} cannot be used.\n${cause}`);
  }
}
