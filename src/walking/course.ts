import type { GridLine } from '@shared/geo';
import type { Profile } from './estimate';
import type { Leg } from './leg';

/**
 * A whole route as it is walked. It is plain data that needs no package, so a walk in progress
 * keeps its own copy. The line's horizontal length and the profile's agree to about 1 in 10,000.
 */
export interface Course {
  line: GridLine;
  profile: Profile;
  /** The waypoints in order, the first and last included. */
  stops: { label: string; alongM: number }[];
  /** The names of the scrambles on it. */
  scrambles: string[];
}

/** Joins legs end to end. There is one more waypoint than there are legs. */
export function joinLegs(legs: readonly Leg[], waypoints: readonly { label: string }[]): Course {
  const line = legs[0].line.slice(0, 2);
  const alongM = [0];
  const heightM = [legs[0].profile.heightM[0]];
  const stops = [{ label: waypoints[0].label, alongM: 0 }];
  legs.forEach((leg, index) => {
    const startM = alongM[alongM.length - 1];
    for (let i = 2; i < leg.line.length; i++) line.push(leg.line[i]);
    for (let i = 1; i < leg.profile.alongM.length; i++) {
      alongM.push(startM + leg.profile.alongM[i]);
      heightM.push(leg.profile.heightM[i]);
    }
    stops.push({ label: waypoints[index + 1].label, alongM: alongM[alongM.length - 1] });
  });
  return { line, profile: { alongM, heightM }, stops, scrambles: scrambleNames(legs) };
}

export function scrambleNames(legs: readonly Leg[]): string[] {
  return [...new Set(legs.flatMap((leg) => leg.scrambles.map(({ name }) => name)))];
}
