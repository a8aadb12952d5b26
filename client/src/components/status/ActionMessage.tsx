import type { ActionState } from "../../hooks/useAction";
import { Message } from "./Message";

/** The failure of an `inline` action, with Retry where that can help. */
export function ActionMessage({ action }: { action: Pick<ActionState, "message" | "retry"> }) {
  return action.message ? (
    <Message tone="bad" text={action.message} onRetry={action.retry} />
  ) : null;
}
