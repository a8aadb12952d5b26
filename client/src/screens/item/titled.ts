import { joined } from "../../components/text/wording";

/** What a loan, a reservation and a search result all say about their title. */
export interface Titled {
  itemId: string;
  title: string;
  authors: string[];
  volume?: string | null;
}

/** Catalogue names hold commas, as in "Austen, Jane", so authors are parted by semicolons. */
export const bylineOf = ({ authors, volume }: Titled): string => joined(volume, authors.join("; "));
