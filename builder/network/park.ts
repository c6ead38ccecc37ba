import { centreOf, isWithin, type GridPoint } from '@shared/geo';
import type { Sources } from '../types';
import { LineIndex } from './lines';

/** How far the network runs on outside the park, to take in the villages where walks start. */
const EDGE_M = 1500;

export interface Park {
  holds(point: GridPoint): boolean;
  holdsWithEdge(point: GridPoint): boolean;
}

/** The national park at the region's centre. Where the source has none, the region is the park. */
export function findPark({ areas, bounds }: Pick<Sources, 'areas' | 'bounds'>): Park {
  const outline = areas
    .filter(({ tags }) => tags.boundary === 'national_park' || tags.designation === 'national_park')
    .map(({ rings }) => new LineIndex([{ line: rings[0] }]))
    .find((ring) => ring.encloses(centreOf(bounds)));
  const holds = (point: GridPoint): boolean => outline?.encloses(point) ?? true;
  return {
    holds,
    holdsWithEdge: (point) =>
      isWithin(point, bounds) && (holds(point) || Boolean(outline?.isNear(point, EDGE_M))),
  };
}
