import { useAction } from "../../hooks/useAction";
import { useOffline } from "../../hooks/useOffline";
import { accountApi } from "../../services/account";
import { useAppDispatch } from "../../store/hooks";
import { signedOut } from "../../store/session";

/** Revokes the token if the server can be reached, and forgets it either way. */
export function useSignOut() {
  const dispatch = useAppDispatch();
  const offline = useOffline();
  const revoke = useAction(accountApi.endpoints.signOut, { inline: true });
  return {
    busy: revoke.busy,
    async onPress() {
      if (!offline) await revoke.run();
      dispatch(signedOut());
    },
  };
}
