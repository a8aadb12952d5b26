import type { Loan } from "@library-patron/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { confirm } from "../../components/overlays/confirm";
import type { Fix } from "../../device/location";
import { useAction } from "../../hooks/useAction";
import { keepLoan, loansApi } from "../../services/loans";
import { useAppDispatch } from "../../store/hooks";

interface Options {
  /** The title that the patron set out to borrow. */
  expectedItemId?: string;
  locate: () => Promise<Fix | undefined>;
  onBorrowed: (loan: Loan) => void;
}

/** Borrows a barcode from where the phone is at that moment. */
export function useCheckout({ expectedItemId, locate, onBorrowed }: Options) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [waiting, setWaiting] = useState(false);
  const action = useAction(loansApi.endpoints.borrow, {
    inline: true,
    onSuccess(loan) {
      dispatch(keepLoan(loan));
      onBorrowed(loan);
    },
    onFailure({ code, details }, { body }) {
      if (code === "different_title") void offerOther(body.barcode, details?.titles?.[0] ?? "");
    },
  });

  async function send(barcode: string, itemId?: string) {
    action.reset();
    setWaiting(true);
    const fix = await locate();
    setWaiting(false);
    if (!fix) return;
    const { latitude, longitude } = fix;
    await action.run({ body: { barcode, latitude, longitude, expectedItemId: itemId } });
  }

  async function offerOther(barcode: string, title: string) {
    action.reset();
    setWaiting(true);
    const wanted = await confirm({
      title: t("borrow.otherTitle"),
      message: t("borrow.otherTitleText", { title }),
      confirmLabel: t("borrow.borrowOther"),
    });
    setWaiting(false);
    if (wanted) await send(barcode);
  }

  return {
    ...action,
    busy: action.busy || waiting,
    disabled: action.disabled || waiting,
    borrow: (barcode: string) => void send(barcode, expectedItemId),
  };
}
