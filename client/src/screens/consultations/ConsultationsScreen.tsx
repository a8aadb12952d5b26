import { useTranslation } from "react-i18next";
import { RowGroup } from "../../components/cards/RowGroup";
import { Section } from "../../components/cards/Section";
import { Screen } from "../../components/frames/Screen";
import { EmptyState } from "../../components/status/EmptyState";
import { useFormat } from "../../hooks/useFormat";
import { useHome } from "../../hooks/useHome";
import { useAppNavigation } from "../../routes/navigation";
import { consultationsApi } from "../../services/consultations";
import { OwnConsultation } from "./OwnConsultation";

export function ConsultationsScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const { navigate } = useAppNavigation();
  const { consultations } = useHome();
  return (
    <Screen query={consultationsApi.useConsultTopicsQuery()}>
      {({ results }) => (
        <>
          {consultations.length > 0 && (
            <Section title={t("consultations.yours")}>
              {consultations.map((slot) => (
                <OwnConsultation key={slot.id} slot={slot} />
              ))}
            </Section>
          )}
          <RowGroup
            title={t("consultations.pickTopic")}
            rows={results.map(({ topic, nextStart }) => ({
              label: topic,
              detail: t("consultations.next", { time: format.dateTime(nextStart) }),
              onPress: () => navigate("ConsultWeek", { topic, from: format.isoDate(nextStart) }),
            }))}
          />
          {results.length === 0 && (
            <EmptyState
              icon="event-busy"
              title={t("consultations.none")}
              text={t("consultations.noneText")}
            />
          )}
        </>
      )}
    </Screen>
  );
}
