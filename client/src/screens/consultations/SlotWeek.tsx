import {
  DAY,
  MINUTE,
  shiftDate,
  SLOT,
  slotsOf,
  spanOf,
  toIso,
  wallMinutes,
  type ConsultSlot,
} from "@library-patron/contract";
import { useTranslation } from "react-i18next";
import { TimeGrid } from "../../components/calendar/TimeGrid";
import type { GridBlock, GridColumn } from "../../components/calendar/gridModel";
import { AppText } from "../../components/text/AppText";
import { useFormat } from "../../hooks/useFormat";
import { useSettings } from "../../hooks/useHome";
import { useNow } from "../../hooks/useNow";
import { groupSlots, type SlotGroup } from "./slotGroups";

const ROW_MINUTES = SLOT / MINUTE;
const TIMES = slotsOf({ start: 0, end: DAY }).map((at) => toIso(at).slice(11, 16));

interface Props {
  from: string;
  slots: ConsultSlot[];
  /** Receives the open slots of one block. */
  onChoose: (slots: ConsultSlot[]) => void;
}

export function SlotWeek({ from, slots, onChoose }: Props) {
  const { t } = useTranslation();
  const [format, now, { timeZone }] = [useFormat(), useNow(), useSettings()];
  const rowOf = (at: number) => wallMinutes(at, timeZone) / ROW_MINUTES;
  const today = format.isoDate(now);

  const blockOf = ({ start, end, slots }: SlotGroup): GridBlock => {
    const open = slots.filter(({ status }) => status === "open");
    const spoken = slots.map(
      (slot) =>
        `${format.span(slot.start, slot.end)}, ${t(slot.status === "open" ? "bookings.free" : "bookings.yours")}`,
    );
    return {
      row: rowOf(start),
      rows: (end - start) / SLOT,
      look: open.length > 0 ? "offered" : "own",
      text: format.time(start),
      spoken: [...new Set(spoken)].join("; "),
      onPress: open.length > 0 ? () => onChoose(open) : undefined,
    };
  };
  const columns = Array.from({ length: 7 }, (_, days): GridColumn => {
    const date = shiftDate(from, days);
    return {
      key: date,
      label: format.weekday(date),
      detail: format.custom(date, { day: "numeric" }),
      nowRow: date === today ? rowOf(now) : date < today ? TIMES.length : -1,
      blocks: () =>
        groupSlots(slots.filter(({ start }) => format.isoDate(start) === date)).map(blockOf),
    };
  });

  const rows = slots.length > 0 ? slots.map((slot) => rowOf(spanOf(slot).start)) : [rowOf(now)];
  return (
    <>
      <AppText variant="small" tone="muted" aria-live="polite">
        {t(slots.length > 0 ? "consultations.pickSlot" : "consultations.noneThisWeek")}
      </AppText>
      <TimeGrid
        times={TIMES}
        columns={columns}
        minColumnWidth={44}
        focusRow={Math.floor(Math.min(...rows))}
      />
    </>
  );
}
