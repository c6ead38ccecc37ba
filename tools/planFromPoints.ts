import type { Network } from '@region';
import { toGrid, type LatLon } from '@shared/geo';
import { joinLegs, PlanRefusal, routeLeg, snapToNetwork, type Course } from '@walking';

/** Plans as the Planner does when each point is long-pressed in turn. */
export function planFromPoints(network: Network, points: readonly LatLon[]): Course {
  const nodes = points.map((point) => snapToNetwork(network, toGrid(point)));
  const legs = nodes.slice(1).map((node, i) => {
    const leg = routeLeg(network, nodes[i], node);
    if (!leg) throw new PlanRefusal('No path joins these waypoints');
    return leg;
  });
  return joinLegs(
    legs,
    nodes.map((_, i) => `Waypoint ${i + 1}`),
  );
}
