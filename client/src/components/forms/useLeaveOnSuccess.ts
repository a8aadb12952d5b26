import { useLeaveGuard } from "../../hooks/useLeaveGuard";
import { useAppNavigation } from "../../routes/navigation";
import { showToast } from "../overlays/toast";

/** Guards unsaved input. Gives `useAction` options that announce a success and go back. */
export function useLeaveOnSuccess(unsaved: boolean) {
  const navigation = useAppNavigation();
  const allowLeaving = useLeaveGuard(unsaved);
  return (news: string) => ({
    inline: true,
    onSuccess() {
      showToast(news);
      allowLeaving();
      navigation.goBack();
    },
  });
}
