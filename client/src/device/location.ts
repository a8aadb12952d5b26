import * as Location from "expo-location";

export type LocationProblem = "denied" | "servicesOff" | "approximate" | "noFix";

export interface Fix {
  latitude: number;
  longitude: number;
  /** In metres. */
  accuracy: number;
}

export const FIX_TIMEOUT_MS = 15_000;

// Without `maximumAge` a browser answers with any position that it remembers.
const FRESH_AND_EXACT = { accuracy: Location.Accuracy.High, maximumAge: 0 };

/** What stands in the way of a fix. With `ask`, the system may put its question to the user. */
export async function locationObstacle({
  ask,
}: {
  ask: boolean;
}): Promise<LocationProblem | undefined> {
  try {
    // First, because iOS reports the permission as denied while the services are off.
    if (!(await Location.hasServicesEnabledAsync())) return "servicesOff";
    const { status, ios, android } = await (ask
      ? Location.requestForegroundPermissionsAsync()
      : Location.getForegroundPermissionsAsync());
    if (status === Location.PermissionStatus.DENIED) return "denied";
    if (ios?.accuracy === "reduced" || android?.accuracy === "coarse") return "approximate";
  } catch {
    return "noFix";
  }
}

/** A fresh, high-accuracy position, or undefined if none comes in time. */
export function takeFix(): Promise<Fix | undefined> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(undefined), FIX_TIMEOUT_MS);
    void Location.getCurrentPositionAsync(FRESH_AND_EXACT)
      .then(
        ({ coords: { latitude, longitude, accuracy } }) =>
          resolve({ latitude, longitude, accuracy: accuracy ?? 0 }),
        () => resolve(undefined),
      )
      .finally(() => clearTimeout(timer));
  });
}
