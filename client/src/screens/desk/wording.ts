import type { PatronBrief } from "@library-patron/contract";

/** An account has no name until its profile is completed. */
export const nameOf = ({ name, email }: PatronBrief): string => name || email;

export const joined = (...parts: (string | false | null | undefined)[]): string =>
  parts.filter(Boolean).join(" · ");
