import { useAction } from "../../hooks/useAction";
import { accountApi } from "../../services/account";
import { updateHome } from "../../services/home";
import { useAppDispatch } from "../../store/hooks";

/** Changes the profile, and shows the result everywhere at once. */
export function useChangeAccount({
  inline,
  onSaved,
}: { inline?: boolean; onSaved?: () => void } = {}) {
  const dispatch = useAppDispatch();
  return useAction(accountApi.endpoints.changeAccount, {
    inline,
    onSuccess(user) {
      dispatch(updateHome((home) => void (home.user = user)));
      onSaved?.();
    },
  });
}
