import type { Copy } from "@library-patron/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/buttons/Button";
import { Section } from "../../components/cards/Section";
import { ShelfCard } from "./ShelfCard";

const AT_FIRST = 6;
const AT_A_TIME = 50;

const onShelf = ({ status, loanable }: Copy) => Number(status === "available" && loanable);

/** Copies by the shelf that they stand on, those that can be had first. */
export function CopyList({ copies }: { copies: Copy[] }) {
  const { t } = useTranslation();
  const [limit, setLimit] = useState(AT_FIRST);
  const shelves = new Map<string, [Copy, ...Copy[]]>();
  for (const copy of [...copies].sort((a, b) => onShelf(b) - onShelf(a)).slice(0, limit)) {
    const place = `${copy.location}\n${copy.shelfMark}`;
    const shelf = shelves.get(place);
    if (shelf) shelf.push(copy);
    else shelves.set(place, [copy]);
  }
  return (
    <Section title={t("item.copies")}>
      {[...shelves].map(([place, standing]) => (
        <ShelfCard key={place} copies={standing} />
      ))}
      {copies.length > limit && (
        <Button
          variant="outlined"
          label={t("item.showMore", { number: copies.length - limit })}
          onPress={() => setLimit(limit + AT_A_TIME)}
        />
      )}
    </Section>
  );
}
