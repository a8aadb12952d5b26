import { MINUTE } from "@library-patron/contract";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { hideToast, showToast } from "../components/overlays/toast";
import { randomKey } from "../device/randomKey";
import type { Intent } from "../services/endpoints";
import { asFailure, isPassing, isUnanswered, type Failure } from "../services/failure";
import { useFailureText } from "./useFailureText";
import { useLatest } from "./useLatest";
import { useOffline } from "./useOffline";

/** For this long after a lost reply, pressing the same button again counts as Retry. */
const SAME_INTENT_MS = 2 * MINUTE;

interface Endpoint<Given, Result> {
  useMutation: () => readonly [(intent: Intent<Given>) => { unwrap(): Promise<Result> }, unknown];
}

export type Outcome<Result> =
  | { ok: true; answer: Result }
  | { ok: false; failure: Failure; message: string; retry?: () => Promise<Outcome<Result>> };

interface Options<Given, Result> {
  /** Also called when a Retry succeeds, so follow-up work belongs here. */
  onSuccess?: (answer: Result, input: Given) => void;
  onFailure?: (failure: Failure, input: Given) => void;
  /** The screen shows the failure itself, as `ActionMessage` does; otherwise a toast shows it. */
  inline?: boolean;
}

export interface ActionState {
  busy: boolean;
  /** Busy or offline. */
  disabled: boolean;
  failure?: Failure;
  /** The failure in the user's words. */
  message?: string;
  /** Sends the same intent again; present only where that can help. */
  retry?: () => void;
  /** Forgets the failure. */
  reset: () => void;
}

export interface Action<Given, Result> extends ActionState {
  run: (input: Given) => Promise<Outcome<Result>>;
}

/** Runs a mutation so that it takes effect once, however often it is tapped or retried. */
export function useAction<Given, Result>(
  { useMutation }: Endpoint<Given, Result>,
  options: Options<NoInfer<Given>, NoInfer<Result>> = {},
): Action<Given, Result> {
  const { t } = useTranslation();
  const [mutate] = useMutation();
  const offline = useOffline();
  const latest = useLatest({ ...options, textOf: useFailureText() });
  const [running, setRunning] = useState(0);
  const [problem, setProblem] = useState<Pick<ActionState, "failure" | "message" | "retry">>();
  const inFlight = useRef(new Map<string, Promise<Outcome<Result>>>()).current;
  const unconfirmed = useRef(new Map<string, { key: string; until: number }>()).current;
  const toast = useRef<number>(undefined);

  function reset() {
    setProblem(undefined);
    hideToast(toast.current);
  }

  function fail(failure: Failure, intent: Intent<Given>): Outcome<Result> {
    const { textOf, inline, onFailure } = latest.current;
    const message = isUnanswered(failure) ? t("common.unconfirmed") : textOf(failure);
    const retry = isPassing(failure) ? () => attempt(intent) : undefined;
    setProblem({ failure, message, retry });
    if (!inline) toast.current = showToast(message, { tone: "bad", retry });
    onFailure?.(failure, intent.input);
    return { ok: false, failure, message, retry };
  }

  function attempt(intent: Intent<Given>): Promise<Outcome<Result>> {
    const signature = JSON.stringify([intent.input]);
    const pending = inFlight.get(signature);
    if (pending) return pending;

    reset();
    unconfirmed.delete(signature);
    setRunning((count) => count + 1);
    const outcome = mutate(intent)
      .unwrap()
      .finally(() => {
        inFlight.delete(signature);
        setRunning((count) => count - 1);
      })
      .then(
        (answer): Outcome<Result> => {
          latest.current.onSuccess?.(answer, intent.input);
          return { ok: true, answer };
        },
        (error: object) => {
          const failure = asFailure(error);
          if (isPassing(failure))
            unconfirmed.set(signature, {
              key: intent.idempotencyKey,
              until: Date.now() + SAME_INTENT_MS,
            });
          return fail(failure, intent);
        },
      );
    inFlight.set(signature, outcome);
    return outcome;
  }

  function run(input: Given) {
    const earlier = unconfirmed.get(JSON.stringify([input]));
    const idempotencyKey = earlier && Date.now() < earlier.until ? earlier.key : randomKey();
    return attempt({ input, idempotencyKey });
  }

  return { run, reset, busy: running > 0, disabled: running > 0 || offline, ...problem };
}
