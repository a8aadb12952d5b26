export interface Position {
  latitude: number;
  longitude: number;
}

export const EARTH_RADIUS_METRES = 6_371_000;

const radians = (degrees: number) => (degrees * Math.PI) / 180;

/** Great-circle distance by the haversine formula, to the millimetre. */
export function metresBetween(a: Position, b: Position): number {
  const haversine =
    Math.sin(radians(b.latitude - a.latitude) / 2) ** 2 +
    Math.cos(radians(a.latitude)) *
      Math.cos(radians(b.latitude)) *
      Math.sin(radians(b.longitude - a.longitude) / 2) ** 2;
  const metres = 2 * EARTH_RADIUS_METRES * Math.asin(Math.min(1, Math.sqrt(haversine)));
  // Rounding keeps a point on the very edge of the radius from failing on floating-point noise.
  return Math.round(metres * 1000) / 1000;
}
