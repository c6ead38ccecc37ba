import type { RecommendedWaypoint, StartPoint } from '@region';
import { gridDistance, type GridPoint } from '@shared/geo';
import { foldName } from '@shared/search';

export interface ListedStart {
  start: StartPoint;
  /** In a straight line from the walker, where there is a fix. */
  distanceM: number | null;
}

/** Nearest first where the walker's position is known, and otherwise by name. */
export function orderStarts(
  starts: readonly StartPoint[],
  walker: GridPoint | null,
): ListedStart[] {
  return starts
    .map((start) => ({
      start,
      distanceM: walker && gridDistance(walker, start),
      name: foldName(start.name),
    }))
    .sort((a, b) => (a.distanceM ?? 0) - (b.distanceM ?? 0) || (a.name < b.name ? -1 : 1));
}

const NEARBY_M = 6000;
const MOST_NEARBY = 8;

/** The waypoints most worth a walk from a start, nearest first. A lower rank counts as nearer. */
export function waypointsNear(start: StartPoint, waypoints: readonly RecommendedWaypoint[]) {
  return waypoints
    .map((waypoint) => ({ waypoint, distanceM: gridDistance(start, waypoint) }))
    .filter(({ waypoint, distanceM }) => distanceM <= NEARBY_M && waypoint.nodeId !== start.nodeId)
    .sort((a, b) => a.distanceM * a.waypoint.rank - b.distanceM * b.waypoint.rank)
    .slice(0, MOST_NEARBY)
    .sort((a, b) => a.distanceM - b.distanceM);
}
