import { sql } from "kysely";
import type { Db } from "../store";
import { type Match, prefixesIn, writeMatch } from "./match";

/** Prefixes with an index of their own. The lengths count the letter that marks a token's place. */
export const PREFIX_LENGTHS = [2, 3, 4, 5];
const MOST_COMPLETIONS = 24;

const hasIndex = (prefix: string) => PREFIX_LENGTHS.includes([...prefix].length);

/**
 * The longer tokens that begin with a prefix, unless they are many. FTS5 gathers every title of
 * such a prefix before it gives the first, whereas it reads plain tokens only as far as needed.
 */
async function completionsOf(db: Db, prefix: string): Promise<string[] | undefined> {
  if (hasIndex(prefix)) return undefined;
  // Each step seeks the next token; "!" sorts before any character that a token has.
  const { rows } = await sql<{ token: string }>`
    with recursive found(token) as (
      select ${prefix}
      union all
      select (
        select term from vocabulary
        where term >= token || '!' and term <= ${`${prefix}\u{10ffff}`} limit 1
      ) from found where token is not null
    )
    select token from found where token is not null limit ${MOST_COMPLETIONS + 1} offset 1`.execute(
    db,
  );
  return rows.length > MOST_COMPLETIONS ? undefined : rows.map(({ token }) => token);
}

/** No title has this token, since every real one begins with a letter. */
const NOTHING = "0";

export async function fts5Query(db: Db, match: Match): Promise<string> {
  const completions = new Map<string, string[] | undefined>();
  for (const prefix of new Set(prefixesIn(match)))
    completions.set(prefix, await completionsOf(db, prefix));
  return writeMatch(match, {
    token(token, prefix) {
      const tokens = prefix ? completions.get(token) : [token];
      return tokens ? `("${tokens.join('" OR "') || NOTHING}")` : `"${token}"*`;
    },
    and: " AND ",
    or: " OR ",
    except: " NOT ",
  });
}

/** Whether FTS5 has to gather every title of a prefix, anew for each statement with this query. */
export const isGathered = (query: string) =>
  [...query.matchAll(/"([^"]+)"\*/g)].some(([, prefix = ""]) => !hasIndex(prefix));
