import { Camera } from "expo-camera";
import { useCallback, useEffect, useState } from "react";
import { useOnResume } from "../../hooks/useOnResume";
import { loadDecoder } from "./decoder";

type CameraState = "starting" | "ready" | "denied" | "failed";

async function start(permission: Promise<{ granted: boolean }>): Promise<CameraState> {
  try {
    if (!(await permission).granted) return "denied";
    await loadDecoder();
    return "ready";
  } catch {
    return "failed";
  }
}

/** Asks for the camera when mounted, and looks again on return from the system's settings. */
export function useCamera() {
  const [state, setState] = useState<CameraState>("starting");
  const ask = useCallback(() => {
    void start(Camera.requestCameraPermissionsAsync()).then(setState);
  }, []);
  const fail = useCallback(() => setState("failed"), []);

  useEffect(ask, [ask]);
  useOnResume(() => {
    if (state === "denied") void start(Camera.getCameraPermissionsAsync()).then(setState);
  });
  return { state, ask, fail };
}
