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
import { Message } from "../../components/status/Message";
import { useFormat } from "../../hooks/useFormat";
import { useSettings } from "../../hooks/useHome";
import { useNow } from "../../hooks/useNow";

const ROW_MINUTES = SLOT / MINUTE;
const TIMES = slotsOf({ start: 0, end: DAY }).map((at) => toIso(at).slice(11, 16));

interface Props {
  from: string;
  slots: ConsultSlot[];
  onChoose: (slot: ConsultSlot) => void;
}

export function SlotWeek({ from, slots, onChoose }: Props) {
  const { t } = useTranslation();
  const [format, now, { timeZone }] = [useFormat(), useNow(), useSettings()];
  const rowOf = (at: number) => wallMinutes(at, timeZone) / ROW_MINUTES;
  const today = format.isoDate(now);

  const blockOf = (slot: ConsultSlot): GridBlock => {
    const { start, end } = spanOf(slot);
    const open = slot.status === "open";
    return {
      row: rowOf(start),
      rows: (end - start) / SLOT,
      look: open ? "offered" : "own",
      text: format.time(start),
      spoken: `${format.span(start, end)}, ${t(open ? "bookings.free" : "bookings.yours")}`,
      onPress: open ? () => onChoose(slot) : undefined,
    };
  };
  const columns = Array.from({ length: 7 }, (_, days): GridColumn => {
    const date = shiftDate(from, days);
    return {
      key: date,
      label: format.weekday(date),
      detail: format.custom(date, { day: "numeric" }),
      nowRow: date === today ? rowOf(now) : date < today ? TIMES.length : -1,
      blocks: () => slots.filter(({ start }) => format.isoDate(start) === date).map(blockOf),
    };
  });

  const rows = slots.length > 0 ? slots.map((slot) => rowOf(spanOf(slot).start)) : [rowOf(now)];
  return (
    <>
      {slots.length === 0 && <Message text={t("consultations.noneThisWeek")} />}
      <TimeGrid
        times={TIMES}
        columns={columns}
        minColumnWidth={44}
        focusRow={Math.floor(Math.min(...rows))}
      />
    </>
  );
}
