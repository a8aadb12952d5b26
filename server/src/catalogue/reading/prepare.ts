import type { ItemRow } from "../../models/tables/catalogue";
import { fingerprint } from "../fingerprint";
import { descriptionKeyOf, identityOf } from "../mirror/resemblance";
import type { Description, Entry, ExportedRecord } from "../records";
import { type IndexEntry, indexEntryOf } from "../search/tokens";

export interface PreparedTitle extends IndexEntry {
  item: Omit<ItemRow, "id">;
  sourceId: string | null;
  descriptionKey: number;
  contentKey: number;
  identity: string | null;
}

/** A record with all the work done that needs neither the database nor the other records. */
export interface PreparedRecord extends Omit<ExportedRecord, "description"> {
  position: number;
  title?: PreparedTitle;
}

/** What a record costs to hold and to write: a very long description counts as several rows. */
export const rowsOf = ({ title, copies }: Pick<PreparedRecord, "title" | "copies">) =>
  1 + copies.length + Math.floor((title?.tokens.length ?? 0) / 500);

function prepareTitle(description: Description, isRow: boolean): PreparedTitle {
  const { sourceId, title, originalTitle, isbn, format, year, onlineUrl } = description;
  const authors = JSON.stringify(description.authors);
  const subjects = JSON.stringify(description.subjects);
  const item = { title, originalTitle, authors, subjects, isbn, format, year, onlineUrl };
  const { tokens, titleWordCount } = indexEntryOf(description);
  const descriptionKey = descriptionKeyOf(description);
  return {
    item,
    tokens,
    titleWordCount,
    sourceId,
    descriptionKey,
    // With the tokens in it, the next import brings the index in line with a changed normaliser.
    contentKey: fingerprint([sourceId, tokens, ...Object.values(item)].join("\n")),
    identity: identityOf(description, descriptionKey, isRow),
  };
}

export function prepare(entry: Entry, isRow: boolean): PreparedRecord {
  const { description, copies, problems } = entry.read();
  return {
    position: entry.position,
    title: description && prepareTitle(description, isRow),
    copies,
    problems,
  };
}
