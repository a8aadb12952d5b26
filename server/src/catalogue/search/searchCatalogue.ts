import { MAX_COUNTED_MATCHES, type SearchAnswer, type SearchQuery } from "@library-patron/contract";
import type { Scope } from "../../controllers/library";
import { textIndexOf } from "../../models/catalogue/engines";
import type { Match } from "../../models/catalogue/match";
import { serialOf } from "../../models/catalogue/rank";
import { readCursor, writeCursor } from "./cursor";
import { summariesOf } from "./summaries";
import { tiersOf } from "./tiers";
import { formatToken } from "./tokens";

export async function searchCatalogue(
  { db, engine }: Scope,
  query: SearchQuery,
): Promise<SearchAnswer> {
  const { format, yearFrom, yearTo, limit } = query;
  const index = textIndexOf(engine);
  const narrowing = { yearFrom, yearTo, availableOnly: query.available === "true" };
  const cursor = query.cursor ? readCursor(query.cursor) : undefined;
  const tiers = tiersOf(query.q);
  const better = tiers.slice(0, cursor?.tier ?? 0);
  const hits: { tier: number; rank: number }[] = [];
  let counted = cursor?.counted ?? 0;

  for (const [tier, words] of [...tiers.entries()].slice(better.length)) {
    // One more than is shown, to know whether there are more.
    const take = limit + 1 - hits.length;
    const countUpTo = cursor ? take : Math.max(take, MAX_COUNTED_MATCHES + 1 - counted);
    if (countUpTo <= 0) break;
    let match: Match = format ? { all: [words, { token: formatToken(format) }] } : words;
    if (better.length) match = { match, except: { any: [...better] } };
    const after = tier === cursor?.tier ? cursor.rank : 0;
    const { ranks, count } = await index.find(db, { match, narrowing, after, take, countUpTo });
    hits.push(...ranks.map((rank) => ({ tier, rank })));
    if (!cursor) counted += count;
    if (count > 0 || after > 0) better.push(words);
  }

  const page = hits.slice(0, limit);
  const last = hits.length > limit ? page.at(-1) : undefined;
  return {
    results: await summariesOf(
      db,
      page.map(({ rank }) => String(serialOf(rank))),
    ),
    total: Math.min(counted, MAX_COUNTED_MATCHES),
    totalCapped: counted > MAX_COUNTED_MATCHES,
    next: last && writeCursor({ ...last, counted }),
  };
}
