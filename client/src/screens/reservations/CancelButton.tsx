import type { Reservation } from "@library-patron/contract";
import { useTranslation } from "react-i18next";
import { ConfirmButton } from "../../components/buttons/ConfirmButton";
import { showToast } from "../../components/overlays/toast";
import { useAction } from "../../hooks/useAction";
import { keepReservation, loansApi } from "../../services/loans";
import { useAppDispatch } from "../../store/hooks";

export function CancelButton({ reservation: { id, title, status } }: { reservation: Reservation }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const cancel = useAction(loansApi.endpoints.cancelReservation, {
    onSuccess(cancelled) {
      dispatch(keepReservation(cancelled));
      showToast(t("reservations.cancelled"));
    },
  });
  return (
    <ConfirmButton
      label={t("reservations.cancel")}
      action={cancel}
      question={{
        title: t("reservations.cancelQuestion"),
        message: t(status === "ready" ? "reservations.cancelReady" : "reservations.cancelWaiting", {
          title,
        }),
        cancelLabel: t("reservations.keep"),
      }}
      onConfirm={() => cancel.run({ params: { id } })}
    />
  );
}
