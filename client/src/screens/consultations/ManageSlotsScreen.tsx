import type { ScheduledSlot } from "@library-patron/contract";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/buttons/Button";
import { ListCard } from "../../components/cards/ListCard";
import { QueryList } from "../../components/frames/QueryList";
import { resultsOf } from "../../components/frames/query";
import { confirm } from "../../components/overlays/confirm";
import { Fact } from "../../components/text/Fact";
import { useAction } from "../../hooks/useAction";
import { useFormat } from "../../hooks/useFormat";
import { useAppNavigation } from "../../routes/navigation";
import { consultationsApi } from "../../services/consultations";

export function ManageSlotsScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const { navigate } = useAppNavigation();
  const withdraw = useAction(consultationsApi.endpoints.withdrawSlot);

  async function askToWithdraw({ id, attendee }: ScheduledSlot) {
    const question = {
      title: t("consultations.withdrawTitle"),
      message: attendee ? t("events.deleteTells") : undefined,
    };
    if (await confirm({ ...question, confirmLabel: t("common.delete") }))
      await withdraw.run({ params: { id } });
  }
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
          subtitle={format.span(slot.start, slot.end)}
          chips={[
            slot.attendee
              ? { label: t("bookings.status.booked"), tone: "booked" }
              : { label: t("bookings.free") },
          ]}
          footer={
            <Button
              variant="outlined"
              label={t("common.delete")}
              disabled={withdraw.disabled}
              onPress={() => askToWithdraw(slot)}
            />
          }
        >
          <Fact label={t("consultations.adviser")} value={slot.staffName} />
          <Fact
            label={t("events.whoIsComing")}
            value={slot.attendee && `${slot.attendee.name} (${slot.attendee.email})`}
          />
          <Fact label={t("consultations.notes")} value={slot.notes} />
        </ListCard>
      )}
      empty={{ icon: "support-agent", title: t("consultations.none") }}
    />
  );
}
