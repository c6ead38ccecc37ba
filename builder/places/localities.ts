import polylabel from 'polylabel';
import type { Locality } from '@region';
import { isWithin, type GridPoint } from '@shared/geo';
import type { Sources } from '../types';
import type { ListedWaypoint } from './lists';
import { toMetre } from './walkNodes';
import { isOnWater, type Water } from './waters';

const SETTLEMENTS = ['town', 'village', 'hamlet'] as const;

/** Rydal Water, the least of the lakes, just passes. A river is long but not wide. */
const LAKE = { leastLengthM: 1100, leastWidthM: 200 };
const FLOWING = /^River |\b(Beck|Pool|Canal|Channel|Estuary|Docks?)$/;
const STILL = /^Tarn | (Tarn|Water|Reservoir)$/;

function locality(kind: Locality['kind'], name: string, point: GridPoint): Locality {
  const { x, y } = toMetre(point);
  return { id: `${x}:${y}`, name, x, y, kind };
}

function settlements({ points }: Sources): Locality[] {
  return SETTLEMENTS.flatMap((kind) =>
    points.flatMap((point) => {
      const { place, name } = point.tags;
      return place === kind && name ? [locality(kind, name, point)] : [];
    }),
  );
}

/** A listed tarn takes the list's name, which tells the three Blea Tarns apart. */
function namedWater(water: Water, tarns: readonly ListedWaypoint[]): Locality[] {
  const listed = tarns.find((tarn) => isOnWater(tarn, water));
  const name = listed?.name ?? water.name;
  if (!name || FLOWING.test(name)) return [];
  const widest = polylabel(water.rings, 5);
  const { minX, minY, maxX, maxY } = water.bounds;
  const isLong = Math.hypot(maxX - minX, maxY - minY) >= LAKE.leastLengthM;
  const isLake = isLong && widest.distance * 2 >= LAKE.leastWidthM && !name.includes('Tarn');
  if (!isLake && !listed && !STILL.test(name)) return [];
  const [x, y] = widest;
  return [locality(isLake ? 'lake' : 'tarn', name, { x, y })];
}

export function findLocalities(
  sources: Sources,
  waters: readonly Water[],
  listed: readonly ListedWaypoint[],
): Locality[] {
  const tarns = listed.filter(({ kind }) => kind === 'tarn');
  const all = [
    ...settlements(sources),
    ...waters.flatMap((water) => namedWater(water, tarns)),
    ...listed.filter(({ kind }) => kind === 'pass').map((row) => locality('pass', row.name, row)),
  ].filter((place) => isWithin(place, sources.bounds));
  // Some places are mapped twice, one on top of the other.
  return [...new Map(all.map((place) => [place.id, place])).values()];
}
