import { useTranslation } from "react-i18next";
import { RowGroup } from "../../components/cards/RowGroup";
import { Section } from "../../components/cards/Section";
import { QueryView } from "../../components/frames/QueryView";
import { AppText } from "../../components/text/AppText";
import { nameOf } from "../../components/text/wording";
import { useFormat } from "../../hooks/useFormat";
import { bookingsApi } from "../../services/bookings";

export function ResourceBookings({ id }: { id: string }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Section title={t("events.whoIsComing")}>
      <QueryView query={bookingsApi.useResourceBookingsQuery({ params: { id } })}>
        {({ results }) =>
          results.length === 0 ? (
            <AppText tone="muted">{t("events.nobody")}</AppText>
          ) : (
            <RowGroup
              rows={results.map(({ attendee, start, end }) => ({
                label: nameOf(attendee),
                detail: format.span(start, end),
              }))}
            />
          )
        }
      </QueryView>
    </Section>
  );
}
