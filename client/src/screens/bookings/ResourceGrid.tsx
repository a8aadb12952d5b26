import { atWallTime, daySpan, SLOT, slotsOf, type Availability } from "@library-patron/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { TimeGrid } from "../../components/calendar/TimeGrid";
import { EmptyState } from "../../components/status/EmptyState";
import { AppText } from "../../components/text/AppText";
import { useCramped } from "../../hooks/useCramped";
import { useFormat } from "../../hooks/useFormat";
import { useSettings } from "../../hooks/useHome";
import { useNow } from "../../hooks/useNow";
import { useAppNavigation } from "../../routes/navigation";
import { BookModal } from "./BookModal";
import { isFreeAt, resourceColumn, type ListedResource } from "./resourceColumns";

interface Props {
  availability: Availability;
  /** Shows only what is free at this wall time, given as HH:mm. */
  time: string;
}

export function ResourceGrid({ availability: { date, resources, minutesLeft }, time }: Props) {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const [format, now, { timeZone }] = [useFormat(), useNow(), useSettings()];
  const cramped = useCramped();
  const [choice, setChoice] = useState<{ resource: ListedResource; start: number }>();

  const day = daySpan(date, timeZone);
  const slots = slotsOf(day);
  const wanted = time ? Date.parse(format.instant(date, time)) : undefined;
  const morning = atWallTime(date, 8 * 60, timeZone);
  const focusRow = Math.floor(((wanted ?? (now >= day.start ? now : morning)) - day.start) / SLOT);
  const shown = resources.filter(
    (resource) => !wanted || isFreeAt(resource, day.start + focusRow * SLOT),
  );
  if (shown.length === 0)
    return (
      <EmptyState
        icon="event-busy"
        title={t("bookings.noneFree")}
        text={t("bookings.noneFreeText")}
      />
    );

  const columns = shown.map((listed) =>
    resourceColumn(listed, {
      day,
      now,
      t,
      format,
      onChoose: (resource, start) => setChoice({ resource, start }),
      onOpen: (id) => navigate("Booking", { id }),
    }),
  );
  return (
    <>
      <AppText variant="small" tone="muted">
        {t(cramped ? "bookings.minutesLeftShort" : "bookings.minutesLeft", {
          minutes: minutesLeft,
        })}
      </AppText>
      <TimeGrid
        times={slots.map(format.time)}
        columns={columns}
        minColumnWidth={shown[0]?.kind === "room" ? 116 : 88}
        focusRow={focusRow}
      />
      {choice && <BookModal {...choice} onClose={() => setChoice(undefined)} />}
    </>
  );
}
