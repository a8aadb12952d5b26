import type { ConsultSlot } from "@library-patron/contract";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/buttons/Button";
import { ListCard } from "../../components/cards/ListCard";
import { Icon } from "../../components/icons/Icon";
import { confirm } from "../../components/overlays/confirm";
import { showToast } from "../../components/overlays/toast";
import { AppText } from "../../components/text/AppText";
import { useAction } from "../../hooks/useAction";
import { useFormat } from "../../hooks/useFormat";
import { consultationsApi } from "../../services/consultations";

export function OwnConsultation({ slot }: { slot: ConsultSlot }) {
  const { t } = useTranslation();
  const format = useFormat();
  const cancel = useAction(consultationsApi.endpoints.cancelConsultation, {
    onSuccess: () => showToast(t("consultations.cancelled")),
  });

  async function askToCancel() {
    const labels = {
      confirmLabel: t("consultations.cancel"),
      cancelLabel: t("consultations.keep"),
    };
    if (await confirm({ title: t("consultations.cancelTitle"), ...labels }))
      await cancel.run({ params: { id: slot.id } });
  }
  return (
    <ListCard
      title={slot.topic}
      subtitle={[format.span(slot.start, slot.end), slot.staffName].filter(Boolean).join(" · ")}
      leading={<Icon name="support-agent" />}
      footer={
        <Button
          variant="outlined"
          label={t("consultations.cancel")}
          action={cancel}
          onPress={askToCancel}
        />
      }
    >
      {slot.notes ? <AppText variant="small">{slot.notes}</AppText> : null}
      <AppText variant="small">
        {t("consultations.cancelBy", { time: format.dateTime(slot.cancelBy) })}
      </AppText>
    </ListCard>
  );
}
