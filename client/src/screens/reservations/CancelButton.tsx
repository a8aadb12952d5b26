import type { Reservation } from "@library-patron/contract";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/buttons/Button";
import { confirm } from "../../components/overlays/confirm";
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

  async function askThenCancel() {
    const sure = await confirm({
      title: t("reservations.cancelQuestion"),
      message: t(status === "ready" ? "reservations.cancelReady" : "reservations.cancelWaiting", {
        title,
      }),
      confirmLabel: t("reservations.cancel"),
      cancelLabel: t("reservations.keep"),
    });
    if (sure) await cancel.run({ params: { id } });
  }

  return (
    <Button
      variant="outlined"
      label={t("reservations.cancel")}
      action={cancel}
      onPress={askThenCancel}
    />
  );
}
