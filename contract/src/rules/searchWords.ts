/** Accents, and the optional vowel points of Hebrew and Arabic. Other scripts spell with marks. */
const OPTIONAL_MARKS =
  /[\u0300-\u036f]|[\u0483-\u0489]|[\u0591-\u05bd]|[\u05bf\u05c1\u05c2]|[\u05c4\u05c5\u05c7]|[\u0610-\u061a]|\u0640|[\u064b-\u065f]|\u0670|[\u1ab0-\u1aff]|[\u1dc0-\u1dff]|[\u20d0-\u20ff]|[\ufe00-\ufe0f]|[\ufe20-\ufe2f]|\p{Cf}/gu;

/** Unicode counts the ayn, alif and soft sign of romanised text as letters; nobody types them. */
const APOSTROPHE_LETTERS = /[\u02b9-\u02c1\u02c8-\u02cc\u00b4]/g;

/** Letters that Unicode does not take apart into a plain letter and an accent. */
const PLAIN_LETTERS: Record<string, string> = {
  ø: "o",
  ł: "l",
  ß: "ss",
  æ: "ae",
  œ: "oe",
  đ: "d",
  ð: "d",
  þ: "th",
  ħ: "h",
  ı: "i",
  ς: "σ",
  ی: "ي",
  ى: "ي",
  ک: "ك",
};
const SPECIAL_LETTERS = new RegExp(`[${Object.keys(PLAIN_LETTERS).join("")}]`, "g");

/** Thai, Lao, Burmese, Khmer, kana, Han and Hangul. */
const UNSPACED =
  "\\u0e01-\\u0eff\\u1000-\\u109f\\u1780-\\u17d3\\u3005-\\u3007\\u3041-\\u30fa\\u30fc-\\u30ff" +
  "\\u3400-\\u9fff\\uac00-\\ud7a3\\u{20000}-\\u{323af}";
const UNSPACED_RUN = new RegExp(`[${UNSPACED}]+`, "gu");
const STARTS_UNSPACED = new RegExp(`^[${UNSPACED}]`, "u");

const NOT_ASCII = /[^ -~]/;
const PLAIN_WORD = /^[a-z\d]+$/;

/** Whether a word is in a script that does not put spaces between words. */
export const isUnspaced = (word: string) =>
  word.charCodeAt(0) > 0xe00 && STARTS_UNSPACED.test(word);

function fold(text: string): string {
  if (!NOT_ASCII.test(text)) return text.toLowerCase();
  return text
    .replace(APOSTROPHE_LETTERS, "'")
    .replace(/[™®\u200b]/g, " ")
    .normalize("NFKD")
    .toLowerCase()
    .replace(OPTIONAL_MARKS, "")
    .replace(SPECIAL_LETTERS, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .normalize("NFC")
    .replace(UNSPACED_RUN, " $& ")
    .replace(/[\s–—]/g, " ");
}

/** In a university library, C, C++ and C# are three subjects. */
const spellLanguages = (folded: string) =>
  folded.replace(/\b([a-z])(\+\+|#)/g, (_, letter: string, sign: string) =>
    sign === "#" ? `${letter}-sharp-` : `${letter}-plusplus-`,
  );

/**
 * The words of a text, folded so that case and accents do not matter. Each is given as its parts:
 * "l'été" is `["l", "ete"]`, since people type such words both joined and apart.
 */
export function wordGroups(text: string): string[][] {
  const groups: string[][] = [];
  for (const chunk of spellLanguages(fold(text)).split(" ")) {
    const parts = PLAIN_WORD.test(chunk) ? [chunk] : chunk.match(/[\p{L}\p{N}\p{M}]+/gu);
    if (parts) groups.push(parts);
  }
  return groups;
}

/** The folded words of a text. An apostrophe joins; each Chinese, Japanese or Korean sign is a word. */
export function searchWords(text: string): string[] {
  const joined = text.replace(APOSTROPHE_LETTERS, "").replace(/['’‘`]/g, "");
  return wordGroups(joined)
    .flat()
    .flatMap((word) => (isUnspaced(word) ? [...word] : word));
}
