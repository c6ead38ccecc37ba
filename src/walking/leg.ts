import type { Network, Scramble, Stride } from '@region';
import { profileTotals, type Profile, type Totals } from './estimate';
import { shortestPath } from './shortestPath';

/** The way from one waypoint to the next. */
export interface Leg {
  from: number;
  to: number;
  strides: readonly Stride[];
  line: readonly number[];
  profile: Profile;
  totals: Totals;
  scrambles: Scramble[];
}

export function describeLeg(network: Network, from: number, strides: readonly Stride[]): Leg {
  const { x, y } = network.nodePoint(from);
  const line = [x, y];
  const alongM = [0];
  const heightM = [network.nodeHeight(from)];
  const scrambleNumbers = new Set<number>();
  for (const stride of strides) {
    network.appendShape(stride, line);
    network.appendHeights(stride, alongM, heightM);
    const scramble = network.scrambleNumber(stride);
    if (scramble !== 0) scrambleNumbers.add(scramble);
  }
  const profile = { alongM, heightM };
  return {
    from,
    to: strides.length > 0 ? network.strideEnd(strides[strides.length - 1]) : from,
    strides,
    line,
    profile,
    totals: profileTotals(profile),
    scrambles: [...scrambleNumbers].map((number) => network.scramble(number)),
  };
}

/** A scramble is open to a leg only when the leg starts or ends in it, so the walker chose it. */
export function legStrides(network: Network, from: number, to: number): Stride[] | null {
  const chosen = [...network.scramblesAt(from), ...network.scramblesAt(to)];
  return shortestPath(network, from, to, (scramble) => chosen.includes(scramble));
}

/** The shortest leg between two nodes, or null where no path joins them. */
export function routeLeg(network: Network, from: number, to: number): Leg | null {
  const strides = legStrides(network, from, to);
  return strides && describeLeg(network, from, strides);
}
