import { useTranslation } from "react-i18next";
import { Card } from "../../../components/cards/Card";
import { Section } from "../../../components/cards/Section";
import { Screen } from "../../../components/frames/Screen";
import { Message } from "../../../components/status/Message";
import { AppText } from "../../../components/text/AppText";
import { deskApi } from "../../../services/desk";

const COMMANDS = {
  trial: "library-patron import FILE --data DIR --dry-run",
  run: "library-patron import FILE --data DIR",
};

/** The import runs on the server's command line. This explains it, and notices when it has run. */
export function CatalogueImportScreen() {
  const { t } = useTranslation();
  const query = deskApi.useDeskCountsQuery(undefined, { pollingInterval: 5000 });
  return (
    <Screen query={query}>
      {({ hasCatalogue }) => (
        <>
          <Message
            tone={hasCatalogue ? "good" : "neutral"}
            text={t(hasCatalogue ? "desk.import.present" : "desk.import.absent")}
          />
          {(["export", "trial", "run"] as const).map((step) => (
            <Section key={step} title={t(`desk.import.${step}.title`)}>
              <AppText>{t(`desk.import.${step}.text`)}</AppText>
              {step !== "export" && (
                <Card>
                  <AppText selectable bold>
                    {COMMANDS[step]}
                  </AppText>
                </Card>
              )}
            </Section>
          ))}
        </>
      )}
    </Screen>
  );
}
