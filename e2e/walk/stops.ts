import type { Page } from "playwright-core";
import type { TOPICS } from "../../client/src/translations/topics";
import type { Person } from "../support";

/** The app's texts in the walk's language: `texts.loans.renew`. */
export type Texts = { [Name in keyof typeof TOPICS]: (typeof TOPICS)[Name]["en"] };

/** The demo's people, nobody, and someone who has just registered or has done nothing yet. */
export type Visitor = "alex" | "sam" | "lena" | "staff" | "nobody" | "unnamed" | "newcomer";

export interface Stop {
  /** Tells a screen's pictures apart. */
  name?: string;
  as?: Visitor;
  /** The address, or how to find it out through the API. */
  path: string | ((visitor: Person) => Promise<string>);
  /** What to do there first, such as opening a dialog. All stops share one library, so change little. */
  act?: (page: Page, texts: Texts) => Promise<unknown>;
}

/** Under each route's name, its address or the states in which to look at it. */
export type Stops = Record<string, Stop["path"] | Stop[]>;

/** The first of a list that the demo must have filled. */
export function first<Row>(list: Row[] | { results: Row[] }): Row {
  const [row] = Array.isArray(list) ? list : list.results;
  if (!row) throw new Error("The demo has no record for this screen");
  return row;
}
