import { useTranslation } from "react-i18next";
import { useFailureText } from "../../hooks/useFailureText";
import { isUnanswered, type Failure } from "../../services/failure";

/** Words a failed action for staff, where the usual text would speak to the patron. */
export function useDeskFailureText(): (failure: Failure) => string {
  const { t } = useTranslation();
  const textOf = useFailureText();
  return (failure) =>
    isUnanswered(failure)
      ? t("common.unconfirmed")
      : t(`desk.refused.${failure.code}`, { defaultValue: textOf(failure) });
}
