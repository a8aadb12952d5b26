import { DAILY_ALLOWANCE, MINUTE, SLOT, spanOf, toIso } from "@library-patron/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/buttons/Button";
import { Stepper } from "../../components/fields/Stepper";
import { ModalCard } from "../../components/overlays/ModalCard";
import { ActionMessage } from "../../components/status/ActionMessage";
import { AppText } from "../../components/text/AppText";
import { useAction } from "../../hooks/useAction";
import { useFormat } from "../../hooks/useFormat";
import { useAppNavigation } from "../../routes/navigation";
import { bookingsApi } from "../../services/bookings";
import type { ListedResource } from "./resourceColumns";

const SLOT_MINUTES = SLOT / MINUTE;

interface Props {
  resource: ListedResource;
  start: number;
  onClose: () => void;
}

export function BookModal({ resource, start, onClose }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const { navigate } = useAppNavigation();
  const [minutes, setMinutes] = useState(SLOT_MINUTES);
  const book = useAction(bookingsApi.endpoints.book, {
    inline: true,
    onSuccess({ id }) {
      onClose();
      navigate("Booking", { id });
    },
  });

  const end = start + minutes * MINUTE;
  const nextStarts = resource.taken.map((time) => spanOf(time).start).filter((at) => at > start);
  const longest =
    (Math.min(start + DAILY_ALLOWANCE[resource.kind], ...nextStarts) - start) / MINUTE;
  const body = { resourceId: resource.id, start: toIso(start), end: toIso(end) };
  return (
    <ModalCard title={resource.name} onClose={onClose}>
      <AppText bold>{format.span(start, end)}</AppText>
      <Stepper
        label={t("bookings.length")}
        value={minutes}
        onChange={setMinutes}
        min={SLOT_MINUTES}
        max={longest}
        step={SLOT_MINUTES}
        text={t("bookings.minutes", { minutes })}
      />
      <ActionMessage action={book} />
      <Button label={t("bookings.book")} action={book} onPress={() => book.run({ body })} />
    </ModalCard>
  );
}
