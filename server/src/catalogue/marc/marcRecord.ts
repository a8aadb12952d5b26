import { tidy } from "../cleaning";

export const SUBFIELD_MARK = "\x1f";

export interface Field {
  tag: string;
  /** As in ISO 2709: two indicators, then each subfield as its mark, its code and its value. */
  text: string;
}

export interface MarcRecord {
  leader: string;
  fields: Field[];
}

export interface Subfield {
  code: string;
  value: string;
}

/** The subfields with any of these codes that are not blank, in the field's order. */
export function subfields({ text }: Field, codes: string): Subfield[] {
  const found: Subfield[] = [];
  for (let start = text.indexOf(SUBFIELD_MARK); start >= 0;) {
    const end = text.indexOf(SUBFIELD_MARK, start + 1);
    const code = text.charAt(start + 1);
    if (codes.includes(code)) {
      const value = tidy(text.slice(start + 2, end < 0 ? undefined : end));
      if (value) found.push({ code, value });
    }
    start = end;
  }
  return found;
}

export const values = (field: Field, codes: string) =>
  subfields(field, codes).map(({ value }) => value);

export function valuesInAll(fields: Field[], codes: string): string[] {
  const found: string[] = [];
  for (const field of fields) for (const { value } of subfields(field, codes)) found.push(value);
  return found;
}

export const firstValue = (field: Field | undefined, code: string) =>
  (field && subfields(field, code)[0]?.value) ?? "";

export const fieldsOf = ({ fields }: MarcRecord, tag: string) =>
  fields.filter((field) => field.tag === tag);

export const fieldsAmong = ({ fields }: MarcRecord, tags: Set<string>) =>
  fields.filter(({ tag }) => tags.has(tag));

export const fieldOf = ({ fields }: MarcRecord, tag: string) =>
  fields.find((field) => field.tag === tag);

export const secondIndicator = ({ text }: Field) => text.charAt(1);
