import { consultationNotes, type ConsultSlot } from "@library-patron/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/buttons/Button";
import { RadioGroup } from "../../components/fields/RadioGroup";
import { FormText } from "../../components/forms/FormText";
import { ModalCard } from "../../components/overlays/ModalCard";
import { showToast } from "../../components/overlays/toast";
import { ActionMessage } from "../../components/status/ActionMessage";
import { AppText } from "../../components/text/AppText";
import { Fact } from "../../components/text/Fact";
import { useAction } from "../../hooks/useAction";
import { useFormat } from "../../hooks/useFormat";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { useAppNavigation } from "../../routes/navigation";
import { consultationsApi } from "../../services/consultations";

/** Books a slot, or one of several that are on offer at about the same time. */
export function ConsultModal({ slots, onClose }: { slots: ConsultSlot[]; onClose: () => void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  const [slot, setSlot] = useState(slots[0]);
  const form = useSchemaForm(consultationNotes, { notes: "" });
  const book = useAction(consultationsApi.endpoints.bookConsultation, {
    inline: true,
    onSuccess() {
      showToast(t("consultations.booked"));
      onClose();
      navigation.popTo("Consultations");
    },
  });
  if (!slot) return null;
  return (
    <ModalCard title={slot.topic} onClose={onClose}>
      {slots.length > 1 ? (
        <RadioGroup
          label={t("consultations.adviser")}
          options={slots.map((each) => ({
            value: each.id,
            label: each.staffName,
            detail: format.span(each.start, each.end),
          }))}
          value={slot.id}
          onChange={(id) => setSlot(slots.find((each) => each.id === id))}
        />
      ) : (
        <>
          <AppText bold>{format.span(slot.start, slot.end)}</AppText>
          <Fact label={t("consultations.adviser")} value={slot.staffName} />
        </>
      )}
      <FormText form={form} name="notes" label={t("consultations.notes")} multiline />
      <ActionMessage action={book} />
      <Button
        label={t("consultations.confirm")}
        action={book}
        onPress={form.handleSubmit((body) => book.run({ params: { id: slot.id }, body }))}
      />
    </ModalCard>
  );
}
