import type { Region } from '@region';
import { toGrid, type LatLon } from '@shared/geo';
import { courseOfPlan, planRoute, waypointNear, type Course } from '@walking';

/** Plans as the Planner does when each point is long-pressed in turn. */
export function planFromPoints(region: Region, points: readonly LatLon[]): Course {
  const waypoints = points.map((point) => waypointNear(region.network, toGrid(point)));
  return courseOfPlan(planRoute(region, waypoints));
}
