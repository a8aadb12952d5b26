import { useTranslation } from "react-i18next";
import { Button } from "../../components/buttons/Button";
import { ConfirmButton } from "../../components/buttons/ConfirmButton";
import { ListCard } from "../../components/cards/ListCard";
import { QueryList } from "../../components/frames/QueryList";
import { resultsOf } from "../../components/frames/query";
import { Fact } from "../../components/text/Fact";
import { joined, nameAndEmail } from "../../components/text/wording";
import { useAction } from "../../hooks/useAction";
import { useFormat } from "../../hooks/useFormat";
import { useAppNavigation } from "../../routes/navigation";
import { consultationsApi } from "../../services/consultations";

export function ManageSlotsScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const { navigate } = useAppNavigation();
  const withdraw = useAction(consultationsApi.endpoints.withdrawSlot);

  return (
    <QueryList
      query={consultationsApi.useConsultScheduleInfiniteQuery()}
      rowsOf={resultsOf}
      keyOf={({ id }) => id}
      header={
        <Button label={t("consultations.offer")} icon="add" onPress={() => navigate("OfferSlot")} />
      }
      renderRow={(slot) => (
        <ListCard
          title={slot.topic}
          subtitle={joined(format.span(slot.start, slot.end), slot.staffName)}
          chips={[
            slot.attendee
              ? { label: t("bookings.status.booked"), tone: "booked" }
              : { label: t("bookings.free") },
          ]}
          footer={
            <ConfirmButton
              label={t("common.delete")}
              className="self-start"
              disabled={withdraw.disabled}
              question={{
                title: t("consultations.withdrawTitle"),
                message: slot.attendee ? t("events.deleteTells") : undefined,
              }}
              onConfirm={() => withdraw.run({ params: { id: slot.id } })}
            />
          }
        >
          <Fact
            label={t("events.whoIsComing")}
            value={slot.attendee && nameAndEmail(slot.attendee)}
          />
          <Fact label={t("consultations.notes")} value={slot.notes} />
        </ListCard>
      )}
      empty={{ icon: "support-agent", title: t("consultations.none") }}
    />
  );
}
