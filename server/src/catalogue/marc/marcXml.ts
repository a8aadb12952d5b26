import { SaxesParser } from "saxes";
import { MAX_RECORD_BYTES } from "../limits";
import { DamagedRecord } from "../problems";
import { recordTooLarge } from "./iso2709";
import { type Field, type MarcRecord, SUBFIELD_MARK } from "./marcRecord";

const RECORD_TAG = /<(\/?)(?:[\w.-]{1,40}:)?record(?:\s[^<>]{0,2000})?>/g;
const LONGEST_TAG = 2100;
const MARC_CONTENT = /<(?:[\w.-]{1,40}:)?(?:leader|controlfield|datafield)[\s>]/;
/** XML forbids these, yet exports are full of them. */
const CONTROL_CHARACTERS = /[^\P{Cc}\t\n\r\x7f-\x9f]|&#(?:x0*1?[\da-f]|0*(?:[12]?\d|3[01]));/giu;

/**
 * Yields what lies between record tags. Each piece is parsed alone, so that a malformed record
 * costs only itself, and the wrappers of OAI-PMH and SRU need no code.
 */
export async function* splitMarcXml(chunks: AsyncIterable<string>): AsyncGenerator<string> {
  let piece = "";
  let unscanned = "";
  const keep = (text: string) => {
    if (piece.length <= MAX_RECORD_BYTES) piece += text;
  };
  for await (const chunk of chunks) {
    const text = unscanned + chunk;
    let start = 0;
    for (const tag of text.matchAll(RECORD_TAG)) {
      keep(text.slice(start, tag.index));
      if (MARC_CONTENT.test(piece)) yield piece;
      piece = "";
      start = tag.index + tag[0].length;
    }
    const scanned = Math.max(start, text.length - LONGEST_TAG);
    keep(text.slice(start, scanned));
    unscanned = text.slice(scanned);
  }
  if (MARC_CONTENT.test(piece + unscanned)) yield piece + unscanned;
}

const localName = (name: string) => name.slice(name.indexOf(":") + 1);

export function parseMarcXml(xml: string): MarcRecord {
  if (xml.length > MAX_RECORD_BYTES) throw recordTooLarge();
  const fields: Field[] = [];
  let leader = "";
  let text = "";
  let field: Field = { tag: "", text: "" };
  const parser = new SaxesParser({ fragment: true, position: false, xmlns: false });
  parser.on("error", ({ message }) => {
    throw new DamagedRecord(`The record is not well-formed XML: ${message.slice(0, 100)}`);
  });
  parser.on("text", (more) => (text += more));
  parser.on("cdata", (more) => (text += more));
  parser.on("opentag", ({ name, attributes: { tag = "", ind1, ind2, code } }) => {
    const element = localName(name);
    if (element === "controlfield") fields.push((field = { tag, text: "" }));
    else if (element === "datafield") {
      fields.push((field = { tag, text: (ind1?.[0] ?? " ") + (ind2?.[0] ?? " ") }));
    } else if (element === "subfield") field.text += SUBFIELD_MARK + (code?.[0] ?? " ");
    else if (element !== "leader") return;
    text = "";
  });
  parser.on("closetag", ({ name }) => {
    const element = localName(name);
    if (element === "leader") leader = text;
    else if (element === "controlfield" || element === "subfield") field.text += text;
  });
  parser.write(xml.replace(CONTROL_CHARACTERS, " ")).close();
  return { leader, fields };
}
