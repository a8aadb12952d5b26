import type { PatronBrief } from "@library-patron/contract";

/** Names the patron behind a record in a staff queue. */
export const senderOf = ({ patron }: { patron: PatronBrief }): string =>
  patron.name ? `${patron.name} (${patron.email})` : patron.email;
