import { useTranslation } from "react-i18next";
import { Card } from "../../components/cards/Card";
import { Section } from "../../components/cards/Section";
import { resultsOf } from "../../components/frames/query";
import { QueryList } from "../../components/frames/QueryList";
import { AppText } from "../../components/text/AppText";
import { Figure } from "../../components/text/Figure";
import { useFormat } from "../../hooks/useFormat";
import { useHome } from "../../hooks/useHome";
import { OwnPrintJob } from "./OwnPrintJob";
import { PrintForm } from "./PrintForm";
import { useWatchedJobs } from "./useWatchedJobs";

export function PrintScreen() {
  const { t } = useTranslation();
  const { money } = useFormat();
  const { user, settings } = useHome();
  const rates = { mono: money(settings.printCentsMono), colour: money(settings.printCentsColour) };
  return (
    <QueryList
      query={useWatchedJobs()}
      rowsOf={resultsOf}
      keyOf={({ id }) => id}
      renderRow={(job) => <OwnPrintJob key={job.id} job={job} />}
      header={
        <>
          <Card role="group" aria-label={t("printing.balance")}>
            <Figure value={money(user.printBalance)} label={t("printing.balance")} />
            <AppText variant="small">
              {t("printing.rates", rates)} {t("printing.topUpAtDesk")}
            </AppText>
          </Card>
          <PrintForm />
          <Section title={t("printing.jobs")}>{null}</Section>
        </>
      }
      empty={{ icon: "print", title: t("printing.noJobs"), text: t("printing.noJobsText") }}
    />
  );
}
