import type { ConsultSlot } from "@library-patron/contract";
import { useTranslation } from "react-i18next";
import { ConfirmButton } from "../../components/buttons/ConfirmButton";
import { ListCard } from "../../components/cards/ListCard";
import { Icon } from "../../components/icons/Icon";
import { showToast } from "../../components/overlays/toast";
import { AppText } from "../../components/text/AppText";
import { joined } from "../../components/text/wording";
import { useAction } from "../../hooks/useAction";
import { useFormat } from "../../hooks/useFormat";
import { consultationsApi } from "../../services/consultations";

export function OwnConsultation({ slot }: { slot: ConsultSlot }) {
  const { t } = useTranslation();
  const format = useFormat();
  const cancel = useAction(consultationsApi.endpoints.cancelConsultation, {
    onSuccess: () => showToast(t("consultations.cancelled")),
  });

  return (
    <ListCard
      title={slot.topic}
      subtitle={joined(format.span(slot.start, slot.end), slot.staffName)}
      leading={<Icon name="support-agent" />}
      footer={
        <ConfirmButton
          label={t("consultations.cancel")}
          action={cancel}
          question={{ title: t("consultations.cancelTitle"), cancelLabel: t("consultations.keep") }}
          onConfirm={() => cancel.run({ params: { id: slot.id } })}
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
