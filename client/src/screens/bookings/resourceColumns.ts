import {
  overlapOf,
  SLOT,
  slotsOf,
  spanOf,
  type Availability,
  type Span,
} from "@library-patron/contract";
import type { TFunction } from "i18next";
import type { GridBlock, GridColumn } from "../../components/calendar/gridModel";
import type { Formats } from "../../translations/formats";

export type ListedResource = Availability["resources"][number];

export const isFreeAt = ({ taken }: ListedResource, start: number): boolean =>
  taken.every((time) => overlapOf(spanOf(time), { start, end: start + SLOT }) === 0);

interface Setting {
  day: Span;
  now: number;
  t: TFunction;
  format: Formats;
  onChoose(resource: ListedResource, start: number): void;
  onOpen(bookingId: string): void;
}

/** One room's or PC's day. A slot that has begun can still be chosen, until it ends. */
export function resourceColumn(
  resource: ListedResource,
  { day, now, t, format, onChoose, onOpen }: Setting,
): GridColumn {
  const { id, name, kind, capacity, taken } = resource;
  const rowOf = (at: number) => (at - day.start) / SLOT;

  const takenBlock = ({ bookingId, ...time }: ListedResource["taken"][number]): GridBlock => {
    const text = t(bookingId ? "bookings.yours" : "bookings.taken");
    return {
      row: Math.max(0, rowOf(spanOf(time).start)),
      rows: overlapOf(spanOf(time), day) / SLOT,
      look: bookingId ? "own" : "taken",
      text,
      spoken: `${name}, ${format.time(time.start)}–${format.time(time.end)}, ${text}`,
      onPress: bookingId ? () => onOpen(bookingId) : undefined,
    };
  };
  const freeBlock = (start: number): GridBlock => ({
    row: rowOf(start),
    rows: 1,
    look: "free",
    spoken: `${name}, ${format.time(start)}, ${t("bookings.free")}`,
    onPress: () => onChoose(resource, start),
  });

  return {
    key: id,
    label: name,
    detail: kind === "room" ? t("bookings.seats", { count: capacity }) : undefined,
    nowRow: rowOf(now),
    blocks() {
      const free = slotsOf(day).filter((start) => start + SLOT > now && isFreeAt(resource, start));
      return [...taken.map(takenBlock), ...free.map(freeBlock)].sort((a, b) => a.row - b.row);
    },
  };
}
