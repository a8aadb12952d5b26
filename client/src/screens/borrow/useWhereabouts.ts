import type { Position } from "@library-patron/contract";
import { useCallback, useEffect, useRef, useState } from "react";
import { locationObstacle, takeFix, type Fix, type LocationProblem } from "../../device/location";
import { useOnResume } from "../../hooks/useOnResume";

export type Whereabouts =
  | { state: "asking" | "locating" | LocationProblem; fix?: undefined }
  | { state: "located"; fix: Fix };

/** Where the phone is. It asks for permission when mounted, and looks again when the app resumes. */
export function useWhereabouts() {
  const [whereabouts, setWhereabouts] = useState<Whereabouts>({ state: "asking" });
  const underWay = useRef<Promise<Fix | undefined>>(undefined);
  const pretended = useRef<Fix>(undefined);

  const locate = useCallback((ask = true) => {
    async function look() {
      const obstacle = await locationObstacle({ ask: ask && !pretended.current });
      if (pretended.current) return pretended.current;
      setWhereabouts({ state: obstacle ?? "locating" });
      if (obstacle) return undefined;
      const fix = await takeFix();
      setWhereabouts(fix ? { state: "located", fix } : { state: "noFix" });
      return fix;
    }
    // Sharing a reading spares a quick scanner a second wait, and the system's own dialog resumes the app.
    return (underWay.current ??= look().finally(() => (underWay.current = undefined)));
  }, []);

  /** For the demo: from now on, this is where the phone is. */
  function pretend({ latitude, longitude }: Position) {
    pretended.current = { latitude, longitude, accuracy: 0 };
    setWhereabouts({ state: "located", fix: pretended.current });
  }

  useEffect(() => void locate(), [locate]);
  useOnResume(() => void locate(false));
  return { whereabouts, locate, pretend };
}
