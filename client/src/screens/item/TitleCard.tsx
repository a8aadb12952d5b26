import type { ComponentProps } from "react";
import { ListCard } from "../../components/cards/ListCard";
import { Cover } from "../../components/covers/Cover";
import { bylineOf, type Titled } from "./titled";

type Props = { of: Titled } & Omit<
  ComponentProps<typeof ListCard>,
  "title" | "subtitle" | "leading"
>;

/** A list card headed by a title's cover, name and authors. */
export function TitleCard({ of, ...card }: Props) {
  return (
    <ListCard
      title={of.title}
      subtitle={bylineOf(of)}
      leading={<Cover itemId={of.itemId} title={of.title} />}
      {...card}
    />
  );
}
