import { lineBounds, lineThrough, toGrid, type GridBounds } from '@shared/geo';
import type { Plan } from '@walking';

// A lone start shows the fells around it, and a route a little ground beyond its line.
const AROUND_START_M = 2200;
const AROUND_ROUTE_M = 300;

/** The part of the map that shows a plan, or undefined for an empty one. */
export function planBounds(plan: Plan): GridBounds | undefined {
  if (plan.waypoints.length === 0) return undefined;
  const { minX, minY, maxX, maxY } = lineBounds([
    ...lineThrough(plan.waypoints.map(toGrid)),
    ...plan.legs.flatMap((leg) => leg?.line ?? []),
  ]);
  const margin = plan.legs.length > 0 ? AROUND_ROUTE_M : AROUND_START_M;
  return { minX: minX - margin, minY: minY - margin, maxX: maxX + margin, maxY: maxY + margin };
}
