import type { Home } from "@library-patron/contract";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../components/buttons/Button";
import { QueryList } from "../../components/frames/QueryList";
import { AppText } from "../../components/text/AppText";
import { useHome, useHomeQuery } from "../../hooks/useHome";
import { useOffline } from "../../hooks/useOffline";
import { useAppNavigation } from "../../routes/navigation";
import { LoanCard } from "./LoanCard";
import { useSearchAction } from "./useSearchAction";

const loansOf = (home: Home) => home.loans;

export function OpenLoanList() {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const { loans, settings } = useHome();
  const offline = useOffline();
  return (
    <QueryList
      query={useHomeQuery()}
      rowsOf={loansOf}
      keyOf={({ id }) => id}
      renderRow={(loan) => <LoanCard loan={loan} />}
      empty={{ icon: "library-books", title: t("loans.empty"), action: useSearchAction() }}
      header={
        loans.length > 0 && (
          <View className="flex-row flex-wrap items-center gap-2">
            <AppText tone="muted" className="shrink grow-[99]">
              {t("loans.count", { number: loans.length, limit: settings.maxLoans })}
            </AppText>
            {loans.length > 1 && (
              <Button
                variant="outlined"
                icon="done-all"
                className="grow"
                label={t("loans.renewAll")}
                disabled={offline}
                onPress={() => navigate("RenewAll")}
              />
            )}
          </View>
        )
      }
    />
  );
}
