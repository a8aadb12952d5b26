import { useTranslation } from "react-i18next";
import { EmptyState } from "../status/EmptyState";
import { Spinner } from "../status/Spinner";

/** Stands in for a record that its list lacks: it is just being added, or has been deleted. */
export function MissingRecord({ loading }: { loading: boolean }) {
  const { t } = useTranslation();
  return loading ? <Spinner /> : <EmptyState icon="search-off" title={t("refusals.not_found")} />;
}
