import { useTranslation } from "react-i18next";
import { useFailureText } from "../../hooks/useFailureText";
import { useOffline } from "../../hooks/useOffline";
import { asFailure, isUnanswered } from "../../services/failure";
import { EmptyState } from "../status/EmptyState";
import { Message } from "../status/Message";
import { Spinner } from "../status/Spinner";
import { shownData, type Query } from "./query";

/** What stands in for missing data, or above data that could not be reloaded. */
export function QueryStatus({ query }: { query: Query<unknown> }) {
  const { t } = useTranslation();
  const textOf = useFailureText();
  const offline = useOffline();
  const failure = query.error && !query.isFetching ? asFailure(query.error) : undefined;
  const retry = () => void query.refetch();

  if (shownData(query) !== undefined) {
    if (!failure || (offline && isUnanswered(failure))) return null;
    return <Message tone="caution" text={textOf(failure)} onRetry={retry} />;
  }
  if (query.isUninitialized) return null;
  if (!failure) return <Spinner />;
  return (
    <EmptyState
      icon={isUnanswered(failure) ? "cloud-off" : "error-outline"}
      title={t("common.loadFailed")}
      text={textOf(failure)}
      action={{ label: t("common.retry"), onPress: retry }}
    />
  );
}
