import type { Network } from '@region';
import type { GridPoint } from '@shared/geo';

/** How far a place may be from its node. */
export const REACH_M = 150;

type NearestWalk = (point: GridPoint, withinM: number) => number | null;

/** What a place is attached to. */
export interface Ground {
  network: Network;
  nearestWalk: NearestWalk;
}

/** Every node that can be walked to from `first` without a scramble. Marks each as seen. */
function walkableFrom(network: Network, first: number, seen: Uint8Array): number[] {
  const nodes = [first];
  seen[first] = 1;
  for (const node of nodes) {
    for (const stride of network.stridesFrom(node)) {
      const next = network.strideEnd(stride);
      if (seen[next] || network.scrambleNumber(stride) > 0) continue;
      seen[next] = 1;
      nodes.push(next);
    }
  }
  return nodes;
}

/**
 * Finds nodes in the largest part of the network that walks alone hold together, so that any two
 * places attached this way have a leg between them that uses no scramble.
 */
export function mainWalkFinder(network: Network): NearestWalk {
  const seen = new Uint8Array(network.header.nodes);
  let largest: number[] = [];
  for (let node = 0; node < seen.length; node++) {
    if (seen[node]) continue;
    const part = walkableFrom(network, node, seen);
    if (part.length > largest.length) largest = part;
  }
  const main = new Set(largest);
  return (point, withinM) => network.nearestNode(point, withinM, (node) => main.has(node));
}

/** Places are stored to the metre, which keeps the package's JSON short. */
export function toMetre({ x, y }: GridPoint): GridPoint {
  return { x: Math.round(x), y: Math.round(y) };
}
