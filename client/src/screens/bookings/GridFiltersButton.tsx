import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/buttons/Button";
import { IconButton } from "../../components/buttons/IconButton";
import { ModalCard } from "../../components/overlays/ModalCard";
import { joined } from "../../components/text/wording";
import { GridFilters, type GridFiltersProps } from "./GridFilters";

/** The filters in a modal, for when they would leave the grid no room. */
export function GridFiltersButton(filters: GridFiltersProps) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const { time, people } = filters.wishes;
  const count = Number(time !== "") + Number(people > 1);
  const close = () => setOpen(false);
  return (
    <>
      <IconButton
        icon="tune"
        label={joined(t("bookings.filters"), count)}
        badge={count}
        onPress={() => setOpen(true)}
      />
      {open && (
        <ModalCard title={t("bookings.filters")} onClose={close}>
          <GridFilters {...filters} />
          <Button label={t("common.done")} onPress={close} />
        </ModalCard>
      )}
    </>
  );
}
