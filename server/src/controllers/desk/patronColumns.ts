import type { PatronBrief } from "@library-patron/contract";

/** Select these from a join with `users`, to show staff whose record it is. */
export const PATRON_COLUMNS = [
  "users.id as patronId",
  "users.name as patronName",
  "users.email as patronEmail",
] as const;

export interface PatronColumns {
  patronId: string;
  patronName: string;
  patronEmail: string;
}

export const patronOf = (row: PatronColumns): PatronBrief => ({
  id: row.patronId,
  name: row.patronName,
  email: row.patronEmail,
});
