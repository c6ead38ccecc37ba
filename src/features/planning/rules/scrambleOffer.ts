import type { Network, Scramble, Stride } from '@region';
import { lengthCmOf, shortestPath, waypointAtNode, type Leg, type Waypoint } from '@walking';

// A smaller saving is a corner cut, not a different way up.
const LEAST_SAVING_M = 50;

export interface ScrambleOffer {
  scramble: Scramble;
  /** Put between the leg's ends, this takes the leg over the scramble. */
  waypoint: Waypoint;
}

function findOffer(network: Network, leg: Leg): ScrambleOffer | null {
  const limitCm = lengthCmOf(network, leg.strides) - LEAST_SAVING_M * 100;
  const shorter = shortestPath(network, leg.from, leg.to, () => true, limitCm) ?? [];
  const inside = new Map<number, Stride[]>();
  for (const stride of shorter) {
    const number = network.scrambleNumber(stride);
    if (number === 0 || leg.scrambles.includes(network.scramble(number))) continue;
    if (!network.scramblesAt(network.strideEnd(stride)).includes(number)) continue;
    inside.set(number, [...(inside.get(number) ?? []), stride]);
  }
  const [longest] = [...inside].sort(
    (a, b) => lengthCmOf(network, b[1]) - lengthCmOf(network, a[1]),
  );
  if (!longest) return null;
  const [number, strides] = longest;
  const scramble = network.scramble(number);
  const middle = network.strideEnd(strides[strides.length >> 1]);
  return {
    scramble,
    waypoint: waypointAtNode(network, middle, { source: 'user', label: scramble.name }),
  };
}

const offers = new WeakMap<Leg, ScrambleOffer | null>();

/** The main scramble that a leg goes round, if the way over it would be shorter. */
export function scrambleOffer(network: Network, leg: Leg): ScrambleOffer | null {
  if (!offers.has(leg)) offers.set(leg, findOffer(network, leg));
  return offers.get(leg) ?? null;
}
