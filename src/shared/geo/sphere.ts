import { bearing } from '@turf/bearing';
import { distance } from '@turf/distance';
import type { LatLon } from './types';

export function greatCircleMetres(from: LatLon, to: LatLon): number {
  return distance([from.lon, from.lat], [to.lon, to.lat], { units: 'meters' });
}

/** The great-circle initial bearing, in degrees clockwise from true north, in [0, 360). */
export function initialBearing(from: LatLon, to: LatLon): number {
  return (bearing([from.lon, from.lat], [to.lon, to.lat]) + 360) % 360;
}

const COMPASS_POINTS = [
  'north',
  'north-east',
  'east',
  'south-east',
  'south',
  'south-west',
  'west',
  'north-west',
];

export function compassPoint(degrees: number): string {
  return COMPASS_POINTS[Math.round(degrees / 45) % 8];
}
