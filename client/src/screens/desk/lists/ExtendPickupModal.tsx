import { deskCalls, type Reservation } from "@library-patron/contract";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/buttons/Button";
import { FormNumber } from "../../../components/forms/FormNumber";
import { ModalCard } from "../../../components/overlays/ModalCard";
import { showToast } from "../../../components/overlays/toast";
import { ActionMessage } from "../../../components/status/ActionMessage";
import { AppText } from "../../../components/text/AppText";
import { useAction } from "../../../hooks/useAction";
import { useFormat } from "../../../hooks/useFormat";
import { useSettings } from "../../../hooks/useHome";
import { useSchemaForm } from "../../../hooks/useSchemaForm";
import { deskApi } from "../../../services/desk";

export function ExtendPickupModal({ hold, onClose }: { hold: Reservation; onClose: () => void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const form = useSchemaForm(deskCalls.extendPickup.body, { days: useSettings().holdPickupDays });
  const extend = useAction(deskApi.endpoints.extendPickup, {
    inline: true,
    onSuccess({ readyUntil }) {
      if (readyUntil) showToast(t("desk.holds.until", { time: format.dateTime(readyUntil) }));
      onClose();
    },
  });
  const submit = form.handleSubmit((body) => extend.run({ params: { id: hold.id }, body }));
  return (
    <ModalCard title={t("desk.holds.extendTitle")} onClose={onClose}>
      <AppText>{hold.title}</AppText>
      <FormNumber
        autoFocus
        selectTextOnFocus
        form={form}
        name="days"
        label={t("desk.holds.days")}
        onSubmitEditing={() => submit()}
      />
      <ActionMessage action={extend} />
      <Button label={t("desk.holds.extend")} action={extend} onPress={submit} />
    </ModalCard>
  );
}
