import type { Loan } from "@library-patron/contract";
import { showToast } from "../../components/overlays/toast";
import { useAction } from "../../hooks/useAction";
import { keepLoan, loansApi } from "../../services/loans";
import { useAppDispatch } from "../../store/hooks";

/** An action on one loan, whose result is shown at once and announced. */
export function useLoanAction(
  name: "renew" | "requestReturn" | "withdrawReturn",
  announce: (loan: Loan) => string,
) {
  const dispatch = useAppDispatch();
  return useAction(loansApi.endpoints[name], {
    onSuccess(loan) {
      dispatch(keepLoan(loan));
      showToast(announce(loan));
    },
  });
}
