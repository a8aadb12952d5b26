import { useTranslation } from "react-i18next";
import { useSettings } from "../../hooks/useHome";

export function usePickupPlace(): string {
  const { t } = useTranslation();
  return useSettings().pickupPlace || t("reservations.holdShelf");
}
