import type { Session } from "@library-patron/contract";
import { useAppDispatch } from "../../store/hooks";
import { signedIn } from "../../store/session";

/** The options of any action whose answer is a session. */
export function useEnter() {
  const dispatch = useAppDispatch();
  return {
    inline: true,
    onSuccess: ({ token, user }: Session) => void dispatch(signedIn({ token, userId: user.id })),
  };
}
