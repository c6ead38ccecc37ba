import type { Network, RecommendedWaypoint } from '@region';
import { gridDistance, toGrid } from '@shared/geo';
import type { Plan } from '@walking';

export interface Suggestion {
  place: RecommendedWaypoint;
  /** In a straight line from the end of the route. */
  distanceM: number;
  isScramble: boolean;
}

/** Choosing such a place takes the route onto its scramble, so every offer of it must say so. */
export function isOnScramble(network: Network, { nodeId }: { nodeId: string }): boolean {
  const node = network.findNode(nodeId);
  return node !== null && network.scramblesAt(node).length > 0;
}

// Far enough to reach the head of a valley from its car park.
const REACH_M = 7000;

/**
 * The recommended waypoints to offer next, best first: a Wainwright 3 km off ranks with a minor
 * feature 1 km off. Those that the route already stops at are left out.
 */
export function suggestWaypoints({ region, waypoints }: Plan, most: number): Suggestion[] {
  if (waypoints.length === 0) return [];
  const end = toGrid(waypoints[waypoints.length - 1]);
  const visited = new Set(waypoints.map(({ nodeId }) => nodeId));
  const near: Omit<Suggestion, 'isScramble'>[] = [];
  for (const place of region.waypoints) {
    const distanceM = gridDistance(end, place);
    if (distanceM <= REACH_M && !visited.has(place.nodeId)) near.push({ place, distanceM });
  }
  return near
    .sort((a, b) => a.distanceM * a.place.rank - b.distanceM * b.place.rank)
    .slice(0, most)
    .map((next) => ({ ...next, isScramble: isOnScramble(region.network, next.place) }));
}
