import type { Position } from "@library-patron/contract";
import { useAction } from "../../hooks/useAction";
import { updateHome } from "../../services/home";
import { loansApi } from "../../services/loans";
import { useAppDispatch } from "../../store/hooks";

/** Gives the demo library another position. */
export function useMoveLibrary(onMoved: (position: Position) => void) {
  const dispatch = useAppDispatch();
  return useAction(loansApi.endpoints.moveLibrary, {
    onSuccess(settings, { body }) {
      dispatch(updateHome((home) => void (home.settings = settings)));
      onMoved(body);
    },
  });
}
