import { clip } from "../cleaning";
import { MAX_NAME_LENGTH, MAX_TITLE_LENGTH } from "../limits";
import { type Field, subfields, values } from "./marcRecord";

const SEPARATORS = " /:;=,،؛／：；＝，。";
const ABBREVIATION = /(?:\.\.|\.\p{L}|\b(?:etc|Inc|Co|Ltd|Jr|Sr|Bros|Corp|Dept|al))\.$/u;
const INITIAL = /(?:^|[\s.-])\p{Lu}\p{M}*\.$/u;

function withoutSeparators(text: string): string {
  let end = text.length;
  while (end > 0 && SEPARATORS.includes(text.charAt(end - 1))) end--;
  return text.slice(0, end);
}

/** Without the mark that cataloguers put before the next element, or at the end of the field. */
function withoutClosingMark(text: string, keepStop?: RegExp): string {
  const bare = withoutSeparators(text);
  if (!bare.endsWith(".")) return bare;
  const ending = bare.slice(-8);
  const stopBelongs = ABBREVIATION.test(ending) || keepStop?.test(ending);
  return stopBelongs ? bare : withoutSeparators(bare.slice(0, -1));
}

/** "Title: subtitle. Part", from a 245 or a field like it. */
export function titleOf(field: Field): string {
  let title = "";
  let previous = "";
  for (const { code, value } of subfields(field, "abhknp")) {
    const text = withoutClosingMark(value.replace(/^[:=] /, ""));
    if (code !== "h" && text) {
      const mark =
        previous.at(-1) === "=" || value[0] === "=" ? " = " : previous.at(-1) === ";" ? "; " : ": ";
      const stop = /[.?!]$/.test(title) ? " " : ". ";
      title += (title && ("np".includes(code) ? stop : mark)) + text;
    }
    if (title.length > MAX_TITLE_LENGTH) break;
    previous = value;
  }
  return clip(title, MAX_TITLE_LENGTH)
    .replace(/<<(.{1,12}?)>>/g, "$1")
    .replace(/ ([:;]) /g, "$1 ");
}

/** A person, body or meeting, without dates and roles. */
export function nameOf(field: Field): string {
  const isPerson = field.tag.endsWith("00");
  const name = values(field, field.tag.endsWith("11") ? "a" : "ab").join(" ");
  return clip(withoutClosingMark(name, isPerson ? INITIAL : undefined), MAX_NAME_LENGTH);
}

export function subjectOf(field: Field): string {
  const parts = [nameOf(field), ...values(field, "tvxyz").map((part) => withoutClosingMark(part))];
  return clip(parts.filter(Boolean).join(" – "), MAX_NAME_LENGTH);
}
