import { useTranslation } from "react-i18next";
import { showToast } from "../../components/overlays/toast";
import { useAction } from "../../hooks/useAction";
import { keepReservation, loansApi } from "../../services/loans";
import { useAppDispatch } from "../../store/hooks";

export function useReserve() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return useAction(loansApi.endpoints.reserve, {
    onSuccess(reservation) {
      dispatch(keepReservation(reservation));
      showToast(t("reservations.placed", { position: reservation.queuePosition }));
    },
  });
}
