import { TextDecoder } from "node:util";
import { ImportRefusal } from "./problems";

export const isMarc8 = (encoding: string) => /^marc[-_]?8$/i.test(encoding);

export const ENCODING_ADVICE =
  "name the file's encoding with --encoding, such as --encoding windows-1252";

/** A decoder that throws on text that it cannot decode, rather than garble it. */
export function strictDecoder(encoding: string): TextDecoder {
  try {
    const decoder = new TextDecoder(encoding, { fatal: true });
    // Until it has been used for a stream, Node 20 reads windows-1252 as ISO 8859-1: no € or “ ”.
    decoder.decode(new Uint8Array(), { stream: true });
    return decoder;
  } catch {
    throw new ImportRefusal(`--encoding ${encoding} is not an encoding that this file can have.`);
  }
}

export async function* decodeText(bytes: AsyncIterable<Buffer>, encoding: string) {
  const decoder = strictDecoder(encoding);
  const decode = (chunk?: Buffer) => {
    try {
      return decoder.decode(chunk, { stream: chunk !== undefined });
    } catch {
      throw new ImportRefusal(`The file is not ${encoding} text: ${ENCODING_ADVICE}.`);
    }
  };
  for await (const chunk of bytes) yield decode(chunk);
  yield decode();
}
