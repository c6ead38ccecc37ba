import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { isWithin, lineBounds, type GridBounds, type GridLine, type GridPoint } from '@shared/geo';
import type { Sources } from '../types';

type Position = [x: number, y: number];

/** A mapped area of water, which may be a stretch of river. */
export interface Water {
  name?: string;
  /** The shore, then any islands. */
  rings: Position[][];
  bounds: GridBounds;
}

const positions = (ring: GridLine): Position[] =>
  Array.from({ length: ring.length / 2 }, (_, i) => [ring[i * 2], ring[i * 2 + 1]]);

export function findWaters({ areas }: Sources): Water[] {
  return areas
    .filter(({ tags }) => tags.natural === 'water')
    .map(({ tags, rings }) => ({
      name: tags.name,
      rings: rings.map(positions),
      bounds: lineBounds(rings[0]),
    }));
}

export function isOnWater(point: GridPoint, { rings, bounds }: Water): boolean {
  return (
    isWithin(point, bounds) &&
    booleanPointInPolygon([point.x, point.y], { type: 'Polygon', coordinates: [rings[0]] })
  );
}
