import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { locationObstacle } from "../../device/location";
import { useDemo } from "../../hooks/useDemo";
import { useHome } from "../../hooks/useHome";
import { useOnResume } from "../../hooks/useOnResume";
import { isPlaced } from "./bearing";

type DeskReason = "self_checkout_off" | "not_verified";

/** Why the library does not offer this patron self-checkout, if it does not. */
export function useDeskOnly(): DeskReason | undefined {
  const { settings, user } = useHome();
  const placed = isPlaced(settings);
  // A new demo has no position either, but Borrow offers to give it one.
  const demo = useDemo({ skip: placed });
  if (!placed && !demo) return "self_checkout_off";
  if (settings.verifiedOnly && !user.verified) return "not_verified";
}

/** Whether the patron has refused us their location. It never asks. */
export function useLocationDenied(): boolean {
  const [denied, setDenied] = useState(false);
  const look = useCallback(() => {
    void locationObstacle({ ask: false }).then((obstacle) => setDenied(obstacle === "denied"));
  }, []);
  useFocusEffect(look);
  useOnResume(look);
  return denied;
}
