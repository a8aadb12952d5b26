import { MAX_COUNTED_MATCHES, type SearchAnswer, type SearchQuery } from "@library-patron/contract";
import type { Scope } from "../../controllers/library";
import { textIndexOf } from "../../models/catalogue/engines";
import type { Match } from "../../models/catalogue/match";
import { serialOf } from "../../models/catalogue/rank";
import type { Selection } from "../../models/catalogue/textIndex";
import { type Cursor, readCursor, writeCursor } from "./cursor";
import { summariesOf } from "./summaries";
import { matchesOf } from "./tiers";
import { formatToken } from "./tokens";

/** The titles that match `words` and none of `better`, within the query's filters. */
type Selector = (words: Match, better: Match[]) => Selection;

function selectorFor({ format, yearFrom, yearTo, available }: SearchQuery): Selector {
  const narrowing = { yearFrom, yearTo, availableOnly: available === "true" };
  return (words, better) => {
    const match: Match = format ? { all: [words, { token: formatToken(format) }] } : words;
    return { match: better.length ? { match, except: { any: better } } : match, narrowing };
  };
}

async function firstHits(
  { db, engine }: Scope,
  select: Selector,
  tiers: Match[],
  wanted: number,
  cursor?: Cursor,
) {
  const firstTier = cursor?.tier ?? 0;
  const better = tiers.slice(0, firstTier);
  const hits: Pick<Cursor, "tier" | "rank">[] = [];
  for (const [tier, words] of [...tiers.entries()].slice(firstTier)) {
    const take = wanted - hits.length;
    if (take === 0) break;
    const after = tier === cursor?.tier ? cursor.rank : 0;
    const ranks = await textIndexOf(engine).ranks(db, select(words, better), after, take);
    hits.push(...ranks.map((rank) => ({ tier, rank })));
    if (ranks.length > 0 || after > 0) better.push(words);
  }
  return hits;
}

async function countMatches(
  { db, engine }: Scope,
  select: Selector,
  parts: Match[],
): Promise<number> {
  let counted = 0;
  for (const [i, words] of parts.entries()) {
    const upTo = MAX_COUNTED_MATCHES + 1 - counted;
    if (upTo === 0) break;
    counted += await textIndexOf(engine).count(db, select(words, parts.slice(0, i)), upTo);
  }
  return counted;
}

export async function searchCatalogue(scope: Scope, query: SearchQuery): Promise<SearchAnswer> {
  const select = selectorFor(query);
  const cursor = query.cursor ? readCursor(query.cursor) : undefined;
  const { tiers, everyMatch } = matchesOf(query.q);
  // One more than is shown, to know whether there are more.
  const hits = await firstHits(scope, select, tiers, query.limit + 1, cursor);
  const page = hits.slice(0, query.limit);
  const last = hits.length > query.limit ? page.at(-1) : undefined;
  const counted =
    cursor?.counted ?? (last ? await countMatches(scope, select, everyMatch) : hits.length);
  return {
    results: await summariesOf(
      scope.db,
      page.map(({ rank }) => String(serialOf(rank))),
    ),
    total: Math.min(counted, MAX_COUNTED_MATCHES),
    totalCapped: counted > MAX_COUNTED_MATCHES,
    next: last && writeCursor({ ...last, counted }),
  };
}
