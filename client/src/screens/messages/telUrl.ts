/** A number as it is written, made ready to dial. */
export function telUrl(written: string): string {
  // The "(0)" of "+49 (0)30" is dialled only without the country code.
  const [number = ""] =
    /\+?[\d(][\d\s()./\p{Pd}]*/u.exec(written.replace(/(\+\d+\s*)\(0\)/, "$1")) ?? [];
  return `tel:${number.replace(/[^\d+]/g, "")}`;
}
