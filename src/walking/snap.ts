import type { Network } from '@region';
import type { GridPoint } from '@shared/geo';

export const SNAP_RADIUS_M = 150;

/** The planner cannot do what was asked. The message is written for the walker. */
export class PlanRefusal extends Error {}

/** The node that a long-press takes. */
export function snapToNetwork(network: Network, point: GridPoint): number {
  const node = network.nearestNode(point, SNAP_RADIUS_M);
  if (node === null) throw new PlanRefusal('Too far from a mapped path');
  return node;
}
