import { skipToken } from "@reduxjs/toolkit/query";
import { useTranslation } from "react-i18next";
import { Section } from "../../../components/cards/Section";
import { QueryView } from "../../../components/frames/QueryView";
import { Screen } from "../../../components/frames/Screen";
import { EmptyState } from "../../../components/status/EmptyState";
import { AppText } from "../../../components/text/AppText";
import { useAppNavigation, useParams } from "../../../routes/navigation";
import { deskApi } from "../../../services/desk";
import { Columns } from "../Columns";
import { ActivityCard } from "../lists/ActivityCard";
import { DeskLoanCard } from "../lists/DeskLoanCard";
import { HoldCard } from "../lists/HoldCard";
import { ScanField } from "../scanning/ScanField";
import { CopyCard } from "./CopyCard";

export function CopyScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const barcode = useParams<"Copy">()?.barcode;
  const query = deskApi.useCopyFileQuery(barcode ? { params: { barcode } } : skipToken);
  return (
    <Screen width="wide">
      <ScanField
        label={t("desk.copy.lookUp")}
        onScan={(barcode) => navigation.setParams({ barcode })}
      />
      {!barcode && (
        <EmptyState icon="manage-search" title={t("desk.copy.ready")} text={t("desk.copy.help")} />
      )}
      <QueryView query={query}>
        {({ copy, loan, hold, history }) => (
          <Columns
            key={copy.barcode}
            main={
              <>
                <CopyCard copy={copy} lentHere={loan !== null} />
                {loan && (
                  <Section title={t("desk.copy.loan")}>
                    <DeskLoanCard loan={loan} />
                  </Section>
                )}
                {hold && (
                  <Section title={t("desk.copy.hold")}>
                    <HoldCard hold={hold} />
                  </Section>
                )}
              </>
            }
            side={
              <Section title={t("desk.copy.history")}>
                {history.length === 0 && <AppText tone="muted">{t("desk.copy.noHistory")}</AppText>}
                {history.map((activity) => (
                  <ActivityCard key={activity.id} activity={{ ...activity, barcode: null }} />
                ))}
              </Section>
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
