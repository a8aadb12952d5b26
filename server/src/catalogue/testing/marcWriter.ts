/** A field as yaz-marcdump prints it: "245 10 $a Title : $b subtitle", or "001 id". */
export type FieldLine = string;

interface Options {
  /** Leader/06-07. */
  type?: string;
  /** With "marc8", each character of a line stands for one byte. */
  bytes?: "utf8" | "marc8";
  /** What the leader claims. */
  label?: "utf8" | "marc8";
}

const digits = (value: number, count: number) => String(value).padStart(count, "0").slice(-count);

export function iso2709Of(
  lines: FieldLine[],
  { type = "am", bytes = "utf8", label = bytes }: Options = {},
): Buffer {
  const encoding = bytes === "utf8" ? "utf8" : "latin1";
  let [directory, data, offset] = ["", "", 0];
  for (const line of lines) {
    const text = `${line.slice(4).replace(/ \$(\w) /g, "\x1f$1")}\x1e`;
    const length = Buffer.byteLength(text, encoding);
    directory += line.slice(0, 3) + digits(length, 4) + digits(offset, 5);
    data += text;
    offset += length;
  }
  const base = 25 + directory.length;
  const leader = `${digits(base + offset + 1, 5)}n${type} ${label === "utf8" ? "a" : " "}22${digits(base, 5)} a 4500`;
  return Buffer.from(`${leader}${directory}\x1e${data}\x1d`, encoding);
}
