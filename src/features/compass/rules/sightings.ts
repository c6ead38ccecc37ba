import type { Summit } from '@region';
import { compassPoint, greatCircleMetres, initialBearing, type LatLon } from '@shared/geo';

export const RADIUS_KM = { least: 2, usual: 5, most: 15 } as const;

export interface Sighting {
  summit: Summit;
  distanceM: number;
  /** The great-circle initial bearing, clockwise from true north. */
  bearing: number;
}

/** Every summit within the radius, clockwise from north. */
export function sightSummits(
  summits: readonly Summit[],
  from: LatLon,
  radiusM: number,
): Sighting[] {
  return summits
    .map((summit) => ({ summit, distanceM: greatCircleMetres(from, summit) }))
    .filter(({ distanceM }) => distanceM <= radiusM)
    .map((near) => ({ ...near, bearing: initialBearing(from, near.summit) }))
    .sort((a, b) => a.bearing - b.bearing);
}

/** Three figures, as a bearing is written and spoken: "045°". */
export const formatBearing = (degrees: number): string =>
  `${String(Math.round(degrees) % 360).padStart(3, '0')}°`;

export const describeBearing = (degrees: number): string =>
  `${formatBearing(degrees)} ${compassPoint(degrees)}`;
