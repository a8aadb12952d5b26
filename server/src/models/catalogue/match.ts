/**
 * A condition on a title's tokens, which hold only letters, digits and marks.
 * A `prefix` is there to find longer tokens; whether it also finds itself is left to the engine.
 */
export type Match =
  | { token: string; prefix?: boolean }
  | { all: Match[] }
  | { any: Match[] }
  | { match: Match; except: Match };

export interface MatchSyntax {
  token(token: string, prefix: boolean): string;
  and: string;
  or: string;
  except: string;
}

export function prefixesIn(match: Match): string[] {
  if ("token" in match) return match.prefix ? [match.token] : [];
  const parts =
    "all" in match ? match.all : "any" in match ? match.any : [match.match, match.except];
  return parts.flatMap(prefixesIn);
}

export function writeMatch(match: Match, syntax: MatchSyntax): string {
  if ("token" in match) return syntax.token(match.token, match.prefix ?? false);
  const [parts, operator] =
    "all" in match
      ? [match.all, syntax.and]
      : "any" in match
        ? [match.any, syntax.or]
        : [[match.match, match.except], syntax.except];
  return `(${parts.map((part) => writeMatch(part, syntax)).join(operator)})`;
}
