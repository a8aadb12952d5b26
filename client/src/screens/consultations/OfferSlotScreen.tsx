import { newConsultSlot } from "@library-patron/contract";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/buttons/Button";
import { FormText } from "../../components/forms/FormText";
import { PeriodFields } from "../../components/forms/PeriodFields";
import { EMPTY_PERIOD, withPeriod } from "../../components/forms/period";
import { Screen } from "../../components/frames/Screen";
import { showToast } from "../../components/overlays/toast";
import { ActionMessage } from "../../components/status/ActionMessage";
import { useAction } from "../../hooks/useAction";
import { useFormat } from "../../hooks/useFormat";
import { useLeaveGuard } from "../../hooks/useLeaveGuard";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { consultationsApi } from "../../services/consultations";

export function OfferSlotScreen() {
  const { t } = useTranslation();
  const schema = withPeriod(newConsultSlot.pick({ topic: true }), useFormat());
  const form = useSchemaForm(schema, { topic: "", ...EMPTY_PERIOD });
  useLeaveGuard(form.formState.isDirty);
  const offer = useAction(consultationsApi.endpoints.offerSlot, {
    inline: true,
    onSuccess() {
      showToast(t("common.saved"));
      // Slots come in runs, so the next one starts where this one ended.
      form.reset({ ...form.getValues(), from: form.getValues("to"), to: "" });
    },
  });
  return (
    <Screen>
      <FormText form={form} name="topic" label={t("consultations.topic")} />
      <PeriodFields form={form} />
      <ActionMessage action={offer} />
      <Button
        label={t("common.save")}
        action={offer}
        onPress={form.handleSubmit((body) => offer.run({ body }))}
      />
    </Screen>
  );
}
