import * as z from "zod";
import { call } from "../call";
import { pageOf, pageQuery, text } from "../primitives";

export const ITEM_FORMATS = ["book", "ebook", "journal", "media"] as const;
export type ItemFormat = (typeof ITEM_FORMATS)[number];

export const itemSummarySchema = z.object({
  id: z.string(),
  title: z.string(),
  originalTitle: z.string().nullable().describe("The title in its own script"),
  authors: z.array(z.string()),
  isbn: z.string().nullable(),
  format: z.enum(ITEM_FORMATS),
  year: z.number().nullable(),
  subjects: z.array(z.string()),
  onlineUrl: z.string().nullable(),
  copyCount: z.number(),
  availableCount: z.number().describe("Loanable copies on the shelf"),
});
export type ItemSummary = z.output<typeof itemSummarySchema>;

/** Counting stops here; more matches are shown as "1,000+". */
export const MAX_COUNTED_MATCHES = 1000;
export const MAX_QUERY_LENGTH = 1000;

const year = z.coerce.number<number>().int().min(-9999).max(9999);

const searchQuery = pageQuery.extend({
  q: text(0, MAX_QUERY_LENGTH).default(""),
  format: z.enum(ITEM_FORMATS).optional(),
  yearFrom: year.optional(),
  yearTo: year.optional(),
  available: z.enum(["true", "false"]).optional(),
  limit: pageQuery.shape.limit.unwrap().default(20),
});
export type SearchQuery = z.output<typeof searchQuery>;

const searchAnswer = pageOf(itemSummarySchema).extend({
  total: z.number().describe(`How many match, up to ${MAX_COUNTED_MATCHES}`),
  totalCapped: z.boolean().describe("More than `total` match"),
});
export type SearchAnswer = z.output<typeof searchAnswer>;

export const searchCalls = {
  search: call({
    method: "GET",
    path: "/items",
    summary: "Search the catalogue by words or ISBN",
    access: "signed_in",
    query: searchQuery,
    answer: searchAnswer,
  }),
};
