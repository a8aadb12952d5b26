import { showToast } from "../../../components/overlays/toast";
import { joined } from "../../../components/text/wording";
import { useAction } from "../../../hooks/useAction";
import { deskApi } from "../../../services/desk";
import { useCheckInVerdict } from "./useCheckInVerdict";

/** A check-in by a button. Its row leaves the list, so a toast says where the copy goes. */
export function useCheckIn() {
  const verdictOf = useCheckInVerdict();
  return useAction(deskApi.endpoints.checkInCopy, {
    onSuccess(answer) {
      const { tone, headline, code, subject } = verdictOf(answer);
      showToast(joined(headline, code, subject), { tone });
    },
  });
}
