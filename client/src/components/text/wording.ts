import type { PatronBrief } from "@library-patron/contract";

type Named = Pick<PatronBrief, "name" | "email">;

/** The parts that are present, on one line. */
export const joined = (...parts: (string | number | false | null | undefined)[]): string =>
  parts.filter(Boolean).join(" · ");

/** An account has no name until its profile is completed. */
export const nameOf = ({ name, email }: Named): string => name || email;

export const nameAndEmail = ({ name, email }: Named): string => joined(name, email);
