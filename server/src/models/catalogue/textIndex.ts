import { type RawBuilder, sql } from "kysely";
import type { Db } from "../store";
import type { Company } from "./bulkWriting";
import type { Match } from "./match";
import { SERIALS, YEAR_SLOTS, yearSlot } from "./rank";

export interface IndexedTitle {
  rank: number;
  tokens: string;
}

export interface Narrowing {
  yearFrom?: number;
  yearTo?: number;
  availableOnly: boolean;
}

export interface Selection {
  match: Match;
  narrowing: Narrowing;
}

/** The one part of the catalogue that each database engine does in its own way. */
export interface TextIndex {
  create(db: Db): Promise<void>;
  /** Suits the writing that follows to who else needs the database. */
  tune(db: Db, company: Company): Promise<void>;
  /** Indexes the listings with a higher serial number, in the transaction that added them. */
  addAfter(db: Db, serial: number): Promise<void>;
  /** Called in the transaction that makes the same change to `listings`. */
  replace(db: Db, removed: IndexedTitle[], added: IndexedTitle[]): Promise<void>;
  /** One short step of tidying after an import; false when nothing is left to do. */
  compact(db: Db, company: Company, isFirstStep: boolean): Promise<boolean>;
  /** The lowest ranks above `after`, in order. */
  ranks(db: Db, selection: Selection, after: number, limit: number): Promise<number[]>;
  count(db: Db, selection: Selection, upTo: number): Promise<number>;
}

export const hasYears = ({ yearFrom, yearTo }: Narrowing) =>
  yearFrom !== undefined || yearTo !== undefined;

export const isNarrowed = (narrowing: Narrowing) => hasYears(narrowing) || narrowing.availableOnly;

/** The filters, as a condition on a rank. */
export function narrowedBy(rank: RawBuilder<unknown>, narrowing: Narrowing) {
  const { yearFrom, yearTo, availableOnly } = narrowing;
  const conditions = [sql`true`];
  if (hasYears(narrowing)) {
    const slot = sql`${rank} / ${sql.lit(SERIALS)} % ${sql.lit(YEAR_SLOTS)}`;
    conditions.push(
      sql`${slot} between ${yearSlot(yearTo ?? 9999)} and ${yearSlot(yearFrom ?? -9999)}`,
    );
  }
  if (availableOnly) {
    conditions.push(sql`exists (
      select 1 from copies
      where ${sql.ref("itemId")} = cast(${rank} % ${sql.lit(SERIALS)} as text)
        and status = 'available' and loanable = 1)`);
  }
  return sql.join(conditions, sql` and `);
}
