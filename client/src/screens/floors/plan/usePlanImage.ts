import { useEffect, useState } from "react";
import { useOffline } from "../../../hooks/useOffline";
import { openPlanImage } from "../../../services/planImages";

/** A plan's image from the phone's own copy. A failed download is repeated once back online. */
export function usePlanImage(planImageUrl: string | null) {
  const offline = useOffline();
  const [attempt, setAttempt] = useState(0);
  const [result, setResult] = useState<{ planImageUrl: string; uri?: string }>();

  useEffect(() => {
    if (!planImageUrl) return;
    let wanted = true;
    const settle = (uri?: string) => wanted && setResult({ planImageUrl, uri });
    openPlanImage(planImageUrl).then(settle, () => settle());
    return () => void (wanted = false);
  }, [planImageUrl, offline, attempt]);

  const settled = result?.planImageUrl === planImageUrl;
  return {
    uri: settled ? result.uri : undefined,
    loading: planImageUrl !== null && !settled,
    failed: settled && !result.uri,
    retry: () => setAttempt(attempt + 1),
  };
}
