import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import { useColours } from "../../theme/useColours";

export function Spinner() {
  const { t } = useTranslation();
  return (
    <ActivityIndicator
      size="large"
      aria-label={t("common.loading")}
      color={useColours().accent}
      className="py-10"
    />
  );
}
